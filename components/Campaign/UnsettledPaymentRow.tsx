import {faWonSign} from '@fortawesome/free-solid-svg-icons/faWonSign';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {isPaymentLate} from '../../lib/Domain/payments';
import type {PaymentEntry} from '../../lib/Domain/payments';
import {describeExpectedDate, joinLabels} from '../../lib/Helpers/labels';
import {useToday} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {AppText} from '../Common/AppText';
import {Badge} from '../Common/Badge';
import {ListRow} from '../Common/ListRow';
import {SettleCheckbox} from './SettleCheckbox';

// Below this width, the title needs the icon's space beside the amount and the checkbox.
const MIN_WIDTH_WITH_ICON = 360;

/** Opens the campaign; its checkbox settles the payment in one tap. */
export const UnsettledPaymentRow = memo(function MemoizedUnsettledPaymentRow({
  campaign,
  payment,
}: PaymentEntry): ReactElement {
  const navigation = useNavigation();
  const localizer = useLocalizer();
  const {t, formatAmount} = localizer;
  const today = useToday();
  const isLate = isPaymentLate(payment, today);
  const {width, fontScale} = useWindowDimensions();
  return (
    <ListRow
      icon={width / fontScale < MIN_WIDTH_WITH_ICON ? undefined : faWonSign}
      tone={isLate ? 'danger' : 'neutral'}
      title={campaign.title}
      subtitle={joinLabels([
        t(`campaign.paymentType.${payment.type}`),
        describeExpectedDate(payment, localizer),
      ])}
      trailing={
        <>
          <AppText variant="label" maxFontSizeMultiplier={1.4}>
            {formatAmount(payment.amountKrw)}
          </AppText>
          {isLate && (
            <Badge label={t('campaign.paymentState.late')} tone="danger" />
          )}
        </>
      }
      action={<SettleCheckbox payment={payment} title={campaign.title} />}
      onPress={() =>
        navigation.navigate('CampaignDetail', {campaignId: campaign.id})
      }
    />
  );
});
