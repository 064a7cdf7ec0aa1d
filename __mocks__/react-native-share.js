const fs = require('node:fs');
const { fileURLToPath } = require('node:url');
const { Dirs } = require('react-native-file-access');

// The library's Android file provider serves the cache folder and Downloads alone.
const open = jest.fn(async ({ url }) => {
  const file = fileURLToPath(url);
  if (!file.startsWith(Dirs.CacheDir)) {
    throw new Error('Failed to find configured root');
  }
  fs.accessSync(file);
});

export default { open };
