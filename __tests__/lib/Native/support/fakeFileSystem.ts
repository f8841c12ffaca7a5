import type * as FileSystem from '@dr.pogodin/react-native-fs';
import {existsSync, mkdtempSync, promises as fs} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

// react-native-fs over a temporary directory, which is removed after each test.
export const rootDirectory = mkdtempSync(join(tmpdir(), 'magamkok-fs-'));
afterEach(() => fs.rm(rootDirectory, {force: true, recursive: true}));

export const fakeFileSystem = {
  CachesDirectoryPath: `${rootDirectory}/cache`,
  DocumentDirectoryPath: `${rootDirectory}/files`,
  exists: async path => existsSync(path),
  async mkdir(path) {
    await fs.mkdir(path, {recursive: true});
  },
  pathForGroup: async group => `${rootDirectory}/${group}`,
  readdir: async path => (await fs.readdir(path)).reverse(),
  readFile: path => fs.readFile(path, 'utf8'),
  unlink: path => fs.rm(path, {recursive: true}),
  writeFile: (path, content, encoding) =>
    fs.writeFile(path, content, encoding as BufferEncoding),
} satisfies Partial<typeof FileSystem>;
