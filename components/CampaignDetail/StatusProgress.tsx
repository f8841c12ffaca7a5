import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CAMPAIGN_STATUSES} from '../../lib/Domain/campaign';
import type {Campaign} from '../../lib/Domain/campaign';
import {getFulfillment} from '../../lib/Domain/status';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {createThemedStyles} from '../../lib/Hooks/useTheme';
import {layout} from '../../styles/layout';
import {AppText} from '../Common/AppText';

interface StatusProgressProps {
  campaign: Campaign;
}

const FULFILLMENT_STAGES = {
  visit: ['scheduled', 'visited'],
  delivery: ['received'],
  none: [],
} as const;

/** Hidden from screen readers, because the status badge says the same. */
export function StatusProgress({campaign}: StatusProgressProps): ReactElement {
  const {t} = useLocalizer();
  const styles = useStyles();
  const stages = [
    'selected',
    ...FULFILLMENT_STAGES[getFulfillment(campaign)],
    'drafting',
    'posted',
    ...(campaign.payments.length > 0 ? (['settled'] as const) : []),
  ] as const;
  const currentIndex = CAMPAIGN_STATUSES.indexOf(campaign.status);

  return (
    <View aria-hidden style={styles.stages}>
      {stages.map(stage => {
        const status = stage === 'received' ? 'visited' : stage;
        const isReached = CAMPAIGN_STATUSES.indexOf(status) <= currentIndex;
        return (
          <View key={stage} style={styles.stage}>
            <View style={[styles.bar, isReached && styles.reachedBar]} />
            <AppText
              variant="badge"
              color={isReached ? 'primary' : 'secondaryText'}
              allowFontScaling={false}
              numberOfLines={1}
              style={layout.centeredText}>
              {t(`campaignDetail.stage.${stage}`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    stages: {flexDirection: 'row', gap: 4, marginTop: 8},
    stage: {flex: 1, gap: 6},
    bar: {backgroundColor: colors.border, borderRadius: 3, height: 5},
    reachedBar: {backgroundColor: colors.primary},
  }),
);
