import {arktypeResolver} from '@hookform/resolvers/arktype';
import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {Screen} from '../components/Common/Screen';
import {StackHeader} from '../components/Common/ScreenHeader';
import {ScrollBody} from '../components/Common/ScrollBody';
import {ExportActions} from '../components/Export/ExportActions';
import {createExportSchema} from '../components/Export/exportSchema';
import {RangeField} from '../components/Export/RangeField';
import {SheetsField} from '../components/Export/SheetsField';
import {getPresetRange, SHEET_TYPES} from '../lib/Domain/Export/exportRequest';
import type {ExportRequest} from '../lib/Domain/Export/exportRequest';
import {useToday} from '../lib/Hooks/useAppServices';
import {useExport} from '../lib/Hooks/useExport';
import {useLocalizer} from '../lib/Hooks/useLocalizer';

export function ExportScreen(): ReactElement {
  const {t} = useLocalizer();
  const today = useToday();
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

  return (
    <Screen
      header={<StackHeader title={t('exporting.title')} />}
      footer={
        <ExportActions
          state={state}
          onGenerate={form.handleSubmit(startExport)}
          onCancel={cancelExport}
        />
      }>
      <FormProvider {...form}>
        <ScrollBody gap={16}>
          <RangeField />
          <SheetsField />
        </ScrollBody>
      </FormProvider>
    </Screen>
  );
}
