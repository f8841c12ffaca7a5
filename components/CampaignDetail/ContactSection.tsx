import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {faLocationDot} from '@fortawesome/free-solid-svg-icons/faLocationDot';
import {faPhone} from '@fortawesome/free-solid-svg-icons/faPhone';
import type {ReactElement} from 'react';
import {useExternalActions} from '../../lib/Hooks/useExternalActions';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {Card} from '../Common/Card';
import {ListRow} from '../Common/ListRow';
import {SectionHeader} from '../Common/SectionHeader';
import type {CampaignProps} from './CampaignSummary';

export function ContactSection({campaign}: CampaignProps): ReactElement | null {
  const {t} = useLocalizer();
  const {copyText, dialNumber, openWebUrl} = useExternalActions();
  const {address, contactPhone, sourceUrl} = campaign;
  if ((address ?? contactPhone ?? sourceUrl) === null) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('campaignDetail.section.contact')} />
      <Card>
        {address !== null && (
          <ListRow
            icon={faLocationDot}
            title={address}
            subtitle={t('campaignDetail.copyAddress')}
            onPress={() => copyText(address)}
          />
        )}
        {contactPhone !== null && (
          <ListRow
            icon={faPhone}
            title={contactPhone}
            subtitle={t('campaignDetail.call')}
            onPress={() => dialNumber(contactPhone)}
          />
        )}
        {sourceUrl !== null && (
          <ListRow
            icon={faLink}
            title={t('campaignDetail.openNotice')}
            subtitle={sourceUrl}
            onPress={() => openWebUrl(sourceUrl)}
          />
        )}
      </Card>
    </>
  );
}
