import type {Style, Workbook, Worksheet} from 'exceljs';
import {toCellValue} from './cellValues';
import type {ColumnFormat} from './cellValues';
import type {SheetTable} from './sheetTable';

const DEFAULT_COLUMN_WIDTH = 20;
const FIRST_DATA_ROW_NUMBER = 2;

const HIGHLIGHT_STYLE: Partial<Style> = {
  fill: {type: 'pattern', pattern: 'solid', fgColor: {argb: 'FFDBEAFE'}},
  font: {name: 'Calibri', size: 11, bold: true, color: {argb: 'FF1E3A8A'}},
};

// exceljs caches styles by object identity, so cells share these objects.
const CELL_STYLES: Record<ColumnFormat, Partial<Style>> = {
  // The text format keeps a value such as `=1+1` text when its cell is edited.
  text: {numFmt: '@'},
  date: {numFmt: 'yyyy-mm-dd', alignment: {horizontal: 'left'}},
  time: {numFmt: 'hh:mm', alignment: {horizontal: 'left'}},
  amount: {numFmt: '#,##0', alignment: {horizontal: 'right', indent: 2}},
};

/** Adds a worksheet with a frozen, filterable header row. */
export function addWorksheet(workbook: Workbook, table: SheetTable): Worksheet {
  const {name, columns, rowCount} = table;
  const worksheet = workbook.addWorksheet(name, {
    pageSetup: {
      fitToHeight: 0,
      fitToPage: true,
      orientation: 'landscape',
      printTitlesRow: '1:1',
    },
    views: [{state: 'frozen', ySplit: 1}],
  });
  worksheet.columns = columns.map(({header, width}) => ({
    header,
    width: width ?? DEFAULT_COLUMN_WIDTH,
  }));
  worksheet.autoFilter = {
    from: {row: 1, column: 1},
    to: {row: rowCount + 1, column: columns.length},
  };
  highlightRow(worksheet, table, 1);
  return worksheet;
}

function highlightRow(
  worksheet: Worksheet,
  {columns}: SheetTable,
  rowNumber: number,
): void {
  columns.forEach(({format}, columnIndex) => {
    const cell = worksheet.getCell(rowNumber, columnIndex + 1);
    cell.style = {...CELL_STYLES[format], ...HIGHLIGHT_STYLE};
  });
}

export function writeDataRow(
  worksheet: Worksheet,
  table: SheetTable,
  rowIndex: number,
): void {
  const row = worksheet.getRow(FIRST_DATA_ROW_NUMBER + rowIndex);
  table.getRowValues(rowIndex).forEach((value, columnIndex) => {
    if (value !== null) {
      const {format} = table.columns[columnIndex];
      const cell = row.getCell(columnIndex + 1);
      cell.value = toCellValue(value, format);
      cell.style = CELL_STYLES[format];
    }
  });
}

/** Does nothing for a table with no rows or no `totalLabel`. */
export function writeTotalRow(worksheet: Worksheet, table: SheetTable): void {
  const {columns, rowCount, totalLabel} = table;
  if (totalLabel === undefined || rowCount === 0) {
    return;
  }
  const lastDataRowNumber = FIRST_DATA_ROW_NUMBER + rowCount - 1;
  // A blank row keeps the total out of sorting and filtering.
  const totalRow = worksheet.getRow(lastDataRowNumber + 2);
  totalRow.getCell(1).value = totalLabel;
  columns.forEach(({format}, columnIndex) => {
    if (format === 'amount') {
      const {letter, values} = worksheet.getColumn(columnIndex + 1);
      totalRow.getCell(letter).value = {
        // Function 9 sums the rows that the filter leaves visible.
        formula: `SUBTOTAL(9,${letter}${FIRST_DATA_ROW_NUMBER}:${letter}${lastDataRowNumber})`,
        // File previews show the stored result and evaluate no formula.
        result: values
          .filter(value => typeof value === 'number')
          .reduce((totalKrw, amountKrw) => totalKrw + amountKrw, 0),
      };
    }
  });
  highlightRow(worksheet, table, totalRow.number);
}
