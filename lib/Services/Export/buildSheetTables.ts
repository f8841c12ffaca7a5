import type {ParseKeys} from 'i18next';
import {getTranslator} from '../../../locales';
import type {Translator} from '../../../locales';
import type {ExportRecords} from '../../Domain/Export/exportRecords';
import {SHEET_TYPES} from '../../Domain/Export/exportRequest';
import type {SheetType} from '../../Domain/Export/exportRequest';
import type {Language, Profile} from '../../Domain/profile';
import {
  listCampaignColumns,
  listProgressColumns,
  listSettlementColumns,
} from './sheetColumns';
import {createSheetTable} from './sheetTable';
import type {SheetTable} from './sheetTable';

/** A translation costs more than writing a cell, and no message here takes options. */
function createCachedTranslator(language: Language): Translator {
  const t = getTranslator(language);
  const messages: Partial<Record<ParseKeys, string>> = {};
  return ((key: ParseKeys) => (messages[key] ??= t(key))) as Translator;
}

/** Returns the tables of `sheetTypes`, in the order of `SHEET_TYPES`. */
export function buildSheetTables(
  records: ExportRecords,
  sheetTypes: readonly SheetType[],
  {language, timezone}: Pick<Profile, 'language' | 'timezone'>,
): SheetTable[] {
  const t = createCachedTranslator(language);
  const tables: Record<SheetType, SheetTable> = {
    campaigns: createSheetTable(
      t('exporting.sheet.campaigns'),
      listCampaignColumns(t),
      records.campaigns,
    ),
    progress: createSheetTable(
      t('exporting.sheet.progress'),
      listProgressColumns(t, timezone),
      records.progress,
    ),
    settlements: {
      ...createSheetTable(
        t('exporting.sheet.settlements'),
        listSettlementColumns(t),
        records.settlements,
      ),
      totalLabel: t('exporting.total'),
    },
  };
  return SHEET_TYPES.filter(type => sheetTypes.includes(type)).map(
    type => tables[type],
  );
}
