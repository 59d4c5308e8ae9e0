/* eslint-env jest */
// Stands in for @dr.pogodin/react-native-fs on a real temporary directory. Where the platforms
// differ, it takes the stricter behaviour.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

// The space makes a missing URI encoding or decoding step fail.
const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'faxroom test-'));

function rejectIfPresent(destinationPath) {
  if (fs.existsSync(destinationPath)) {
    throw new Error(`"${destinationPath}" already exists`);
  }
}

module.exports = {
  rootDirectory,
  CachesDirectoryPath: `${rootDirectory}/caches`,
  DocumentDirectoryPath: `${rootDirectory}/documents`,
  downloadFile: jest.fn(),
  exists: async filePath => fs.existsSync(filePath),
  mkdir: jest.fn(async directory => fs.mkdirSync(directory, { recursive: true })),
  readFile: async (filePath, encoding = 'utf8') => fs.readFileSync(filePath, encoding),
  writeFile: async (filePath, text) => fs.writeFileSync(filePath, text),
  stat: async filePath => fs.statSync(filePath),
  unlink: async filePath => fs.rmSync(filePath, { recursive: true }),
  async copyFile(sourcePath, destinationPath) {
    rejectIfPresent(destinationPath);
    fs.copyFileSync(sourcePath, destinationPath);
  },
  async moveFile(sourcePath, destinationPath) {
    rejectIfPresent(destinationPath);
    fs.renameSync(sourcePath, destinationPath);
  },
  readDir: async directory =>
    fs.readdirSync(directory).map(name => {
      const stats = fs.statSync(path.join(directory, name));
      return { name, size: stats.size, mtime: stats.mtime, isDirectory: () => stats.isDirectory() };
    }),
};
