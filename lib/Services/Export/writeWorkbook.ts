import {createWorkbook} from './createWorkbook';
import type {SheetTable} from './sheetTable';
import {addWorksheet, writeDataRow, writeTotalRow} from './worksheet';

export interface WriteOptions {
  signal: {readonly aborted: boolean};
  /** Receives a fraction between 0 and 1. */
  onProgress(progress: number): void;
}

/** The `Buffer` polyfill inside exceljs, whose types declare only an `ArrayBuffer`. */
interface EncodableBuffer {
  toString(encoding: 'base64'): string;
}

// Level 1 serialises about a third faster than the default, for a file a third larger.
export const XLSX_OPTIONS = {zip: {compressionOptions: {level: 1}}};

const BATCH_ROW_COUNT = 250;

// The remainder is the serialisation, for which exceljs reports no progress.
const ROW_PROGRESS_FRACTION = 0.5;

/** React Native runs `setImmediate` as a microtask, so only a timer lets it render. */
function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Resolves with the .xlsx file as base64, or with `null` when `signal` aborts. */
export async function writeWorkbook(
  tables: SheetTable[],
  {signal, onProgress}: WriteOptions,
): Promise<string | null> {
  const totalRowCount = tables.reduce((sum, table) => sum + table.rowCount, 0);
  let writtenRowCount = 0;
  await yieldToEventLoop();
  const workbook = await createWorkbook();
  workbook.creator = 'Magamkok';

  for (const table of tables) {
    const worksheet = addWorksheet(workbook, table);
    for (let rowIndex = 0; rowIndex < table.rowCount; rowIndex += 1) {
      if (signal.aborted) {
        return null;
      }
      writeDataRow(worksheet, table, rowIndex);
      writtenRowCount += 1;
      if (writtenRowCount % BATCH_ROW_COUNT === 0) {
        onProgress((ROW_PROGRESS_FRACTION * writtenRowCount) / totalRowCount);
        await yieldToEventLoop();
      }
    }
    writeTotalRow(worksheet, table);
  }

  onProgress(ROW_PROGRESS_FRACTION);
  await yieldToEventLoop();
  const buffer: EncodableBuffer = await workbook.xlsx.writeBuffer(XLSX_OPTIONS);
  // Delivers a cancellation that was queued during the serialisation.
  await yieldToEventLoop();
  return signal.aborted ? null : buffer.toString('base64');
}
