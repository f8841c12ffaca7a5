import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Campaign} from '../../lib/Domain/campaign';
import {isOpen} from '../../lib/Domain/status';
import {joinLabels} from '../../lib/Helpers/labels';
import {layout} from '../../styles/layout';
import {KindBadge} from '../Campaign/KindBadge';
import {StatusBadge} from '../Campaign/StatusBadge';
import {VisitConflictWarning} from '../Campaign/VisitConflictWarning';
import {AppText} from '../Common/AppText';
import {StatusProgress} from './StatusProgress';

export interface CampaignProps {
  campaign: Campaign;
}

export function CampaignSummary({campaign}: CampaignProps): ReactElement {
  const subtitle = joinLabels([campaign.brand, campaign.siteName]);
  return (
    <View style={styles.summary}>
      <View style={layout.badgeRow}>
        <KindBadge kind={campaign.kind} />
        <StatusBadge campaign={campaign} />
      </View>
      <View>
        <AppText selectable role="heading" variant="title">
          {campaign.title}
        </AppText>
        {subtitle !== '' && <AppText color="secondaryText">{subtitle}</AppText>}
      </View>
      {campaign.status !== 'cancelled' && (
        <StatusProgress campaign={campaign} />
      )}
      {isOpen(campaign) && (
        <VisitConflictWarning
          visitAt={campaign.visitAt}
          campaignId={campaign.id}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 8},
});
