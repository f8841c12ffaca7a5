import {existsSync, readFileSync} from 'node:fs';
import {fileGateway} from '../../../lib/Native/fileGateway';
import {rootDirectory} from './support/fakeFileSystem';

jest.mock(
  '@dr.pogodin/react-native-fs',
  () => require('./support/fakeFileSystem').fakeFileSystem,
);

test('writes the decoded bytes into the cache', async () => {
  const filePath = await fileGateway.writeExportFile('정산.xlsx', 'UEsD/w==');

  expect(filePath).toBe(`${rootDirectory}/cache/exports/정산.xlsx`);
  expect([...readFileSync(filePath)]).toEqual([0x50, 0x4b, 0x03, 0xff]);
});

test('removes earlier export files', async () => {
  const filePath = await fileGateway.writeExportFile('old.xlsx', 'UEs=');

  await fileGateway.removeExportFiles();

  expect(existsSync(filePath)).toBe(false);
});

test('resolves when there is no export file to remove', async () => {
  await expect(fileGateway.removeExportFiles()).resolves.toBeUndefined();
});
