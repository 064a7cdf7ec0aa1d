export const en = {};

export const zhHant = {};
