// A temporary folder behind the library's interface. Where its Kotlin and Swift
// sources differ, this takes the stricter side.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const root = fs.mkdtempSync(path.join(os.tmpdir(), 'phone-'));
const Dirs = { DocumentDir: `${root}/Documents`, CacheDir: `${root}/Caches` };
Object.values(Dirs).forEach(folder => fs.mkdirSync(folder));
afterAll(() => fs.rmSync(root, { recursive: true }));

const FileSystem = {
  exists: async file => fs.existsSync(file),
  stat: async file => ({ size: fs.statSync(file).size }),
  ls: async folder => fs.readdirSync(folder),
  async mkdir(folder) {
    if (fs.existsSync(folder)) {
      throw new Error(`'${folder}' already exists.`);
    }
    fs.mkdirSync(folder, { recursive: true });
  },
  unlink: async file => fs.rmSync(file, { recursive: true }),
  mv: async (from, to) => fs.renameSync(from, to),
  cp: async (from, to) => fs.copyFileSync(from, to, fs.constants.COPYFILE_EXCL),
  writeFile: async (file, data, encoding) =>
    fs.writeFileSync(file, data, encoding),
  async appendFile(file, data, encoding) {
    fs.accessSync(file);
    fs.appendFileSync(file, data, encoding);
  },
  readFile: async (file, encoding = 'utf8') => fs.readFileSync(file, encoding),
  async readFileChunk(file, offset, length, encoding = 'utf8') {
    const padded = Buffer.alloc(length);
    fs.readFileSync(file).subarray(offset).copy(padded);
    return padded.toString(encoding);
  },
  fetchManaged: jest.fn(),
};

module.exports = { Dirs, FileSystem, Util: { dirname: path.dirname } };
