import type {ReactElement} from 'react';
import {listDateFacts} from '../../lib/Helpers/campaignFacts';
import {useToday} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useUpdateCampaign} from '../../lib/Hooks/useUpdateCampaign';
import {FactRows} from '../Campaign/FactRows';
import {Card} from '../Common/Card';
import {SectionHeader} from '../Common/SectionHeader';
import {Checkbox} from '../Form/Checkbox';
import type {CampaignProps} from './CampaignSummary';

export function ScheduleSection({
  campaign,
}: CampaignProps): ReactElement | null {
  const localizer = useLocalizer();
  const {t} = localizer;
  const today = useToday();
  const updateCampaign = useUpdateCampaign(campaign.id);
  const facts = listDateFacts(campaign, localizer);
  if (facts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('campaignDetail.section.schedule')} />
      <Card>
        <FactRows facts={facts} hasLeadingDivider={false} />
        {campaign.draftDeadline !== null && (
          <Checkbox
            label={t('campaignDetail.draftSubmitted')}
            isChecked={campaign.draftSubmittedAt !== null}
            onChange={isChecked =>
              updateCampaign(current => ({
                ...current,
                draftSubmittedAt: isChecked ? today : null,
              }))
            }
          />
        )}
      </Card>
    </>
  );
}
