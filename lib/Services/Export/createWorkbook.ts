import type {Workbook} from 'exceljs';

/**
 * Loads exceljs on first use, because it is about 1 MB. The bare build is used
 * because the default entry replaces the global `Promise`.
 */
export async function createWorkbook(): Promise<Workbook> {
  const {default: exceljs} = await import('exceljs/dist/exceljs.bare.min.js');
  return new exceljs.Workbook();
}
