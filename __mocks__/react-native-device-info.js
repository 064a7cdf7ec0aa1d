export const getFreeDiskStorage = jest.fn(async () => 1e10);
