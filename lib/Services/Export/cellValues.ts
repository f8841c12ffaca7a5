import {DAY_MS} from '../../Domain/dates';

export type ColumnFormat = 'text' | 'date' | 'time' | 'amount';

/** Text, a `LocalDate`, a `LocalTime` or won, according to the column's format. */
export type ColumnValue = string | number | null;

// XML 1.0 cannot represent these characters.
// eslint-disable-next-line no-control-regex
const NON_XML_PATTERN = /[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\ufffe\uffff]/g;

// Spreadsheet readers decode `_x0041_` as a character unless its underscore is escaped.
const ESCAPE_PREFIX_PATTERN = /_(?=x[0-9a-f]{4}_)/gi;

export function toCellValue(
  value: ColumnValue,
  format: ColumnFormat,
): string | number | Date | null {
  if (typeof value !== 'string') {
    return value;
  }
  switch (format) {
    case 'date':
      // exceljs writes the UTC fields of a Date.
      return new Date(`${value}T00:00:00Z`);
    case 'time':
      return Date.parse(`1970-01-01T${value}:00Z`) / DAY_MS;
    default:
      return value
        .replace(NON_XML_PATTERN, '')
        .replace(ESCAPE_PREFIX_PATTERN, '_x005F_');
  }
}
