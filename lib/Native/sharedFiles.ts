import {
  DocumentDirectoryPath,
  mkdir,
  pathForGroup,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

const IOS_APP_GROUP = 'group.com.magamkok.app';

/** SharedFiles.kt and SharedFiles.swift resolve the same paths. */
interface SharedFiles {
  widgetSnapshot: string;
  incomingSharesDirectory: string;
}

/** Creates the directory that the app shares with the widget and the share target. */
export async function prepareSharedFiles(): Promise<SharedFiles> {
  const container =
    Platform.OS === 'ios'
      ? await pathForGroup(IOS_APP_GROUP)
      : DocumentDirectoryPath;
  const directory = `${container}/shared`;
  await mkdir(directory, {NSURLIsExcludedFromBackupKey: true});
  return {
    widgetSnapshot: `${directory}/widget-snapshot.json`,
    incomingSharesDirectory: `${directory}/incoming-shares`,
  };
}
