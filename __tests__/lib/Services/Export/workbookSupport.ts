import {Buffer} from 'node:buffer';
import exceljs from 'exceljs/dist/exceljs.bare.min.js';

/** Replaces the app's `createWorkbook`, whose `import()` Jest cannot evaluate. */
export async function createWorkbook() {
  return new exceljs.Workbook();
}

export function readWorkbook(base64Content) {
  return new exceljs.Workbook().xlsx.load(Buffer.from(base64Content, 'base64'));
}

/** Returns the non-blank rows under the header, keyed by header. A formula yields its result. */
export function readRows(workbook, sheetName) {
  const [headers, ...rows] = workbook
    .getWorksheet(sheetName)
    .getSheetValues()
    .filter(Boolean);
  return rows.map(row =>
    Object.fromEntries(
      row.flatMap((value, index) => [
        [headers[index], value?.formula ? (value.result ?? 0) : value],
      ]),
    ),
  );
}

export function listSheetNames(workbook) {
  return workbook.worksheets.map(worksheet => worksheet.name);
}
