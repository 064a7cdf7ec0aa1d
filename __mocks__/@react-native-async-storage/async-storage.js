const values = new Map();

export default {
  getItem: async key => values.get(key) ?? null,
  async setItem(key, value) {
    if (typeof value !== 'string') {
      throw new Error(`${key} is not a string`);
    }
    values.set(key, value);
  },
};
