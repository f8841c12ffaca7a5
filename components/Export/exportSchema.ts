import {type} from 'arktype';
import type {Type} from 'arktype';
import {isRangeValid, SHEET_TYPES} from '../../lib/Domain/Export/exportRequest';
import type {ExportRequest} from '../../lib/Domain/Export/exportRequest';
import type {Translator} from '../../locales';

export function createExportSchema(t: Translator): Type<ExportRequest> {
  return type({
    range: type({start: 'string', end: 'string'})
      .or("'all'")
      .narrow(
        (range, context) =>
          isRangeValid(range) ||
          context.reject({message: t('exporting.fieldError.reversedRange')}),
      ),
    sheetTypes: type
      .enumerated(...SHEET_TYPES)
      .array()
      .narrow(
        (sheetTypes, context) =>
          sheetTypes.length > 0 ||
          context.reject({message: t('exporting.fieldError.noSheet')}),
      ),
  });
}
