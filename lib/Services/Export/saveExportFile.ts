import type {FileGateway} from '../../../types/gateways';
import type {Campaign} from '../../Domain/campaign';
import {selectExportRecords} from '../../Domain/Export/exportRecords';
import {getExportFileName} from '../../Domain/Export/exportRequest';
import type {ExportRequest} from '../../Domain/Export/exportRequest';
import type {Profile} from '../../Domain/profile';
import {buildSheetTables} from './buildSheetTables';
import {writeWorkbook} from './writeWorkbook';
import type {WriteOptions} from './writeWorkbook';

export const XLSX_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

interface ExportOptions extends ExportRequest, WriteOptions {
  campaigns: readonly Campaign[];
  profile: Pick<Profile, 'language' | 'timezone'>;
  files: FileGateway;
}

/** Replaces earlier exports. Resolves with the file's path, or with `null` when `signal` aborts. */
export async function saveExportFile(
  options: ExportOptions,
): Promise<string | null> {
  const {campaigns, range, sheetTypes, profile, files} = options;
  const records = selectExportRecords(campaigns, range, profile.timezone);
  const tables = buildSheetTables(records, sheetTypes, profile);
  const base64Content = await writeWorkbook(tables, options);
  if (base64Content === null) {
    return null;
  }
  // A receiving app may read a file after the share sheet closes, so it is kept until now.
  await files.removeExportFiles();
  return files.writeExportFile(getExportFileName(range), base64Content);
}
