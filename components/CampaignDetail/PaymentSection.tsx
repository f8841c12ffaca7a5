import {faWonSign} from '@fortawesome/free-solid-svg-icons/faWonSign';
import type {ReactElement} from 'react';
import {isPaymentCounted, isPaymentLate} from '../../lib/Domain/payments';
import type {PaymentEntry} from '../../lib/Domain/payments';
import {describePayment, listValueFacts} from '../../lib/Helpers/campaignFacts';
import {useToday} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {FactRows} from '../Campaign/FactRows';
import {SettleCheckbox} from '../Campaign/SettleCheckbox';
import {Badge} from '../Common/Badge';
import {Card} from '../Common/Card';
import {ListRow} from '../Common/ListRow';
import {SectionHeader} from '../Common/SectionHeader';
import type {CampaignProps} from './CampaignSummary';

const STATE_TONES = {
  settled: 'success',
  unsettled: 'neutral',
  late: 'danger',
} as const;

function PaymentRow({campaign, payment}: PaymentEntry): ReactElement {
  const localizer = useLocalizer();
  const {t, formatAmount} = localizer;
  const isLate =
    isPaymentLate(payment, useToday()) && isPaymentCounted(campaign, payment);
  const unsettledState = isLate ? 'late' : 'unsettled';
  const state = payment.settled ? 'settled' : unsettledState;
  const title = `${t(`campaign.paymentType.${payment.type}`)} ${formatAmount(payment.amountKrw)}`;
  return (
    <ListRow
      icon={faWonSign}
      tone={STATE_TONES[state]}
      title={title}
      subtitle={describePayment(payment, localizer)}
      trailing={
        <Badge
          label={t(`campaign.paymentState.${state}`)}
          tone={STATE_TONES[state]}
        />
      }
      action={<SettleCheckbox payment={payment} title={title} />}
    />
  );
}

export function PaymentSection({campaign}: CampaignProps): ReactElement | null {
  const localizer = useLocalizer();
  const {payments} = campaign;
  const valueFacts = listValueFacts(campaign, localizer);
  if (payments.length + valueFacts.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={localizer.t('campaignDetail.section.payments')} />
      <Card>
        {payments.map(payment => (
          <PaymentRow key={payment.id} campaign={campaign} payment={payment} />
        ))}
        <FactRows facts={valueFacts} hasLeadingDivider={payments.length > 0} />
      </Card>
    </>
  );
}
