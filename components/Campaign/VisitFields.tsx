import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {joinDateTime} from '../../lib/Domain/dates';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {FormPickerField} from '../Form/PickerField';
import {VisitConflictWarning} from './VisitConflictWarning';

interface VisitFieldsProps {
  campaignId: string;
  hint?: string | null;
}

/** Edits `visitDate` and `visitTime` of the enclosing form. */
export function VisitFields({
  campaignId,
  hint,
}: VisitFieldsProps): ReactElement {
  const {t} = useLocalizer();
  const [visitDate, visitTime] = useWatch({name: ['visitDate', 'visitTime']});
  return (
    <>
      <FormPickerField
        name="visitDate"
        mode="date"
        label={t('campaign.field.visitDate')}
        hint={hint}
      />
      {visitDate !== null && (
        <>
          <FormPickerField
            name="visitTime"
            mode="time"
            label={t('campaign.field.visitTime')}
          />
          <VisitConflictWarning
            visitAt={joinDateTime(visitDate, visitTime)}
            campaignId={campaignId}
          />
        </>
      )}
    </>
  );
}
