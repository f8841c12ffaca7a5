import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {selectExportRecords} from '../../lib/Domain/Export/exportRecords';
import {isRangeValid, SHEET_TYPES} from '../../lib/Domain/Export/exportRequest';
import type {
  ExportRequest,
  SheetType,
} from '../../lib/Domain/Export/exportRequest';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useCampaigns, useProfile} from '../../lib/Hooks/useRecords';
import {Banner} from '../Common/Banner';
import {Card} from '../Common/Card';
import {Checkbox} from '../Form/Checkbox';
import {Field} from '../Form/Field';

/** Edits `sheetTypes` of the enclosing form, and shows each sheet's row count for its `range`. */
export function SheetsField(): ReactElement {
  const {t, formatNumber} = useLocalizer();
  const campaigns = useCampaigns();
  const {timezone} = useProfile();
  const range = useWatch<ExportRequest, 'range'>({name: 'range'});
  const {field, fieldState} = useController<ExportRequest, 'sheetTypes'>({
    name: 'sheetTypes',
  });
  const records = useMemo(
    () => selectExportRecords(campaigns, range, timezone),
    [campaigns, range, timezone],
  );
  const sheetTypes = field.value;
  const isEmpty =
    isRangeValid(range) &&
    sheetTypes.length > 0 &&
    sheetTypes.every(sheetType => records[sheetType].length === 0);

  function setSheetIncluded(sheetType: SheetType, isIncluded: boolean): void {
    const otherTypes = sheetTypes.filter(type => type !== sheetType);
    field.onChange(isIncluded ? [...otherTypes, sheetType] : otherTypes);
  }

  return (
    <>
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
      {isEmpty && (
        <Banner tone="neutral" message={t('exporting.emptyNotice')} />
      )}
    </>
  );
}
