import isEqual from 'fast-deep-equal';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {
  getPresetRange,
  RANGE_PRESETS,
} from '../../lib/Domain/Export/exportRequest';
import type {ExportRequest} from '../../lib/Domain/Export/exportRequest';
import {useToday} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {ChipGroup} from '../Common/ChipGroup';
import {Field} from '../Form/Field';
import {PickerField} from '../Form/PickerField';

/** Edits `range` of the enclosing form. */
export function RangeField(): ReactElement {
  const {t} = useLocalizer();
  const today = useToday();
  const {field, fieldState} = useController<ExportRequest, 'range'>({
    name: 'range',
  });
  const range = field.value;
  const selectedPreset = RANGE_PRESETS.find(preset =>
    isEqual(getPresetRange(preset, today), range),
  );

  return (
    <>
      <Field label={t('exporting.range')}>
        <ChipGroup
          label={t('exporting.range')}
          options={RANGE_PRESETS.map(value => ({
            value,
            label: t(`exporting.preset.${value}`),
          }))}
          value={selectedPreset ?? null}
          onChange={preset => field.onChange(getPresetRange(preset, today))}
        />
      </Field>
      {range !== 'all' && (
        <>
          <PickerField
            isRequired
            mode="date"
            label={t('exporting.start')}
            value={range.start}
            onChange={start => field.onChange({...range, start})}
          />
          <PickerField
            isRequired
            mode="date"
            label={t('exporting.end')}
            hint={t('exporting.rangeHint')}
            errorMessage={fieldState.error?.message}
            value={range.end}
            onChange={end => field.onChange({...range, end})}
          />
        </>
      )}
    </>
  );
}
