import type {ColumnFormat, ColumnValue} from './cellValues';

export interface ColumnLayout {
  header: string;
  format: ColumnFormat;
  /** In characters of the default font. */
  width?: number;
}

export interface Column<Row> extends ColumnLayout {
  getValue(row: Row): ColumnValue;
}

/** The content of one worksheet. Rows are computed on demand, so they can be written in batches. */
export interface SheetTable {
  name: string;
  columns: ColumnLayout[];
  rowCount: number;
  getRowValues(rowIndex: number): ColumnValue[];
  /** When set, a row with this label sums the amount columns. */
  totalLabel?: string;
}

export function defineColumn<Row>(
  header: string,
  format: ColumnFormat,
  getValue: (row: Row) => ColumnValue,
  width?: number,
): Column<Row> {
  return {header, format, getValue, width};
}

export function createSheetTable<Row>(
  name: string,
  columns: Column<Row>[],
  rows: readonly Row[],
): SheetTable {
  return {
    name,
    columns,
    rowCount: rows.length,
    getRowValues: rowIndex =>
      columns.map(column => column.getValue(rows[rowIndex])),
  };
}
