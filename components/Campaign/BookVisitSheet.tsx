import {arktypeResolver} from '@hookform/resolvers/arktype';
import {type} from 'arktype';
import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import type {Campaign} from '../../lib/Domain/campaign';
import {hasDeadlineBeforeVisit} from '../../lib/Domain/campaignDates';
import {joinDateTime} from '../../lib/Domain/dates';
import {describeVisitWindow} from '../../lib/Helpers/labels';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useSession} from '../../lib/Hooks/useSession';
import {EditSheet} from '../Modals/EditSheet';
import {VisitFields} from './VisitFields';

interface BookVisitSheetProps {
  campaign: Campaign;
  onClose(): void;
}

export function BookVisitSheet({
  campaign,
  onClose,
}: BookVisitSheetProps): ReactElement {
  const {editor} = useSession();
  const localizer = useLocalizer();
  const {t} = localizer;
  const schema = useMemo(
    () =>
      type({visitDate: 'string | null', visitTime: 'string | null'}).pipe(
        ({visitDate, visitTime}, context) => {
          const path = ['visitDate'];
          if (visitDate === null) {
            return context.error({
              path,
              message: t('common.fieldError.required'),
            });
          }
          const visitAt = joinDateTime(visitDate, visitTime);
          return hasDeadlineBeforeVisit({...campaign, visitAt})
            ? context.error({path, message: t('campaign.visitAfterDeadline')})
            : {visitAt};
        },
      ),
    [campaign, t],
  );
  const form = useForm({
    defaultValues: {visitDate: null, visitTime: null},
    resolver: arktypeResolver(schema),
  });
  const visitWindow = describeVisitWindow(campaign, localizer);

  return (
    <EditSheet
      title={t('campaign.bookVisit')}
      form={form}
      writeValues={({visitAt}) =>
        editor.updateCampaign(campaign.id, current => ({...current, visitAt}))
      }
      onClose={onClose}>
      <VisitFields
        campaignId={campaign.id}
        hint={
          visitWindow && `${t('campaign.field.visitWindow')} ${visitWindow}`
        }
      />
    </EditSheet>
  );
}
