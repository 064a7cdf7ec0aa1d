// Real SQLite behind the library's interface, in the phone's Document folder.
const { Dirs } = require('react-native-file-access');

const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

const isScalar = value =>
  value === null || ['string', 'number'].includes(typeof value);

exports.openAsync = async ({ name }) => {
  const database = new DatabaseSync(`${Dirs.DocumentDir}/${name}`, {
    enableForeignKeyConstraints: false,
  });
  database.exec('PRAGMA synchronous = OFF; PRAGMA journal_mode = MEMORY');
  return {
    async execute(sql, values = []) {
      if (!values.every(isScalar)) {
        throw new Error(`Cannot bind a value of ${sql}`);
      }
      const rows = database.prepare(sql).all(...values);
      return { rows: Array.from(rows, row => ({ ...row })) };
    },
    closeAsync: async () => database.close(),
  };
};
