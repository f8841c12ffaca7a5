import {arktypeResolver} from '@hookform/resolvers/arktype';
import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {FormProvider, useForm, useWatch} from 'react-hook-form';
import {Banner} from '../components/Common/Banner';
import {Screen} from '../components/Common/Screen';
import {StackHeader} from '../components/Common/ScreenHeader';
import {ScrollBody} from '../components/Common/ScrollBody';
import {ExportActions} from '../components/Export/ExportActions';
import {createExportSchema} from '../components/Export/exportSchema';
import {RangeField} from '../components/Export/RangeField';
import {SheetsField} from '../components/Export/SheetsField';
import {selectExportRecords} from '../lib/Domain/Export/exportRecords';
import {
  getPresetRange,
  isRangeValid,
  SHEET_TYPES,
} from '../lib/Domain/Export/exportRequest';
import type {ExportRequest} from '../lib/Domain/Export/exportRequest';
import {useToday} from '../lib/Hooks/useAppServices';
import {useExport} from '../lib/Hooks/useExport';
import {useLocalizer} from '../lib/Hooks/useLocalizer';
import {useCampaigns, useProfile} from '../lib/Hooks/useRecords';

export function ExportScreen(): ReactElement {
  const {t} = useLocalizer();
  const today = useToday();
  const campaigns = useCampaigns();
  const {timezone} = useProfile();
  const {state, startExport, cancelExport} = useExport();
  const schema = useMemo(() => createExportSchema(t), [t]);
  const form = useForm<ExportRequest>({
    defaultValues: {
      range: getPresetRange('thisMonth', today),
      sheetTypes: SHEET_TYPES,
    },
    mode: 'onChange',
    resolver: arktypeResolver(schema),
  });
  const [range, sheetTypes] = useWatch({
    control: form.control,
    name: ['range', 'sheetTypes'],
  });
  const records = useMemo(
    () => selectExportRecords(campaigns, range, timezone),
    [campaigns, range, timezone],
  );
  const isEmpty =
    isRangeValid(range) &&
    sheetTypes.length > 0 &&
    sheetTypes.every(sheetType => records[sheetType].length === 0);

  return (
    <Screen
      header={<StackHeader title={t('exporting.title')} />}
      footer={
        <>
          {isEmpty && (
            <Banner tone="neutral" message={t('exporting.emptyNotice')} />
          )}
          <ExportActions
            state={state}
            onGenerate={form.handleSubmit(startExport)}
            onCancel={cancelExport}
          />
        </>
      }>
      <FormProvider {...form}>
        <ScrollBody gap={16}>
          <RangeField />
          <SheetsField records={records} />
        </ScrollBody>
      </FormProvider>
    </Screen>
  );
}
