import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type {FileGateway} from '../../types/gateways';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

export const fileGateway: FileGateway = {
  async writeExportFile(fileName, base64Content) {
    const filePath = `${EXPORT_DIRECTORY}/${fileName}`;
    await mkdir(EXPORT_DIRECTORY);
    await writeFile(filePath, base64Content, 'base64');
    return filePath;
  },
  async removeExportFiles() {
    if (await exists(EXPORT_DIRECTORY)) {
      await unlink(EXPORT_DIRECTORY);
    }
  },
};
