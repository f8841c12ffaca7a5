import {SHEET_TYPES} from '../../../../lib/Domain/Export/exportRequest';
import {saveExportFile} from '../../../../lib/Services/Export/saveExportFile';
import {buildProfile} from '../../../support/builders';
import {readWorkbook} from './workbookSupport';

jest.mock('../../../../lib/Services/Export/createWorkbook', () =>
  require('./workbookSupport'),
);

/** Exports `campaigns` and parses the written file; resolves with `null` when none is written. */
export async function exportWorkbook(campaigns, options = {}) {
  let fileContent = null;
  await saveExportFile({
    campaigns,
    range: 'all',
    sheetTypes: SHEET_TYPES,
    profile: buildProfile(),
    files: {
      async writeExportFile(fileName, base64Content) {
        fileContent = base64Content;
        return fileName;
      },
      removeExportFiles: async () => {},
    },
    signal: new AbortController().signal,
    onProgress: () => {},
    ...options,
  });
  return fileContent && readWorkbook(fileContent);
}
