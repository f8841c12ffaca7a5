import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import type {ExportRecords} from '../../lib/Domain/Export/exportRecords';
import {SHEET_TYPES} from '../../lib/Domain/Export/exportRequest';
import type {
  ExportRequest,
  SheetType,
} from '../../lib/Domain/Export/exportRequest';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {Card} from '../Common/Card';
import {Checkbox} from '../Form/Checkbox';
import {Field} from '../Form/Field';

interface SheetsFieldProps {
  records: ExportRecords;
}

/** Edits `sheetTypes` of the enclosing form, and shows each sheet's row count. */
export function SheetsField({records}: SheetsFieldProps): ReactElement {
  const {t, formatNumber} = useLocalizer();
  const {field, fieldState} = useController<ExportRequest, 'sheetTypes'>({
    name: 'sheetTypes',
  });
  const sheetTypes = field.value;

  function setSheetIncluded(sheetType: SheetType, isIncluded: boolean): void {
    const otherTypes = sheetTypes.filter(type => type !== sheetType);
    field.onChange(isIncluded ? [...otherTypes, sheetType] : otherTypes);
  }

  return (
    <Field
      label={t('exporting.sheets')}
      errorMessage={fieldState.error?.message}>
      <Card>
        {SHEET_TYPES.map(sheetType => (
          <Checkbox
            key={sheetType}
            label={t('exporting.sheetOption', {
              name: t(`exporting.sheet.${sheetType}`),
              count: records[sheetType].length,
              rowCount: formatNumber(records[sheetType].length),
            })}
            isChecked={sheetTypes.includes(sheetType)}
            onChange={isChecked => setSheetIncluded(sheetType, isChecked)}
          />
        ))}
      </Card>
    </Field>
  );
}
