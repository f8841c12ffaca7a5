import type {Payment} from '../Domain/campaign';
import type {LocalDate} from '../Domain/dates';
import {setPaymentSettlement} from '../Domain/payments';
import {useLocalizer} from './useLocalizer';
import {useSession} from './useSession';
import {useUndoableSave} from './useUndoableSave';

/** A `settledAt` of `null` marks the payment unsettled. */
type SettlePayment = (
  payment: Payment,
  settledAt: LocalDate | null,
) => Promise<boolean>;

export function useSettlePayment(): SettlePayment {
  const {editor} = useSession();
  const {t, formatAmount} = useLocalizer();
  const saveUndoably = useUndoableSave();

  return (payment, settledAt) => {
    const writeSettlement = (date: LocalDate | null): Promise<void> =>
      editor.updateCampaign(payment.campaignId, campaign =>
        setPaymentSettlement(campaign, payment.id, date),
      );
    const messageKey = settledAt ? 'settledToast' : 'unsettledToast';
    return saveUndoably({
      write: writeSettlement(settledAt),
      message: t(`campaign.${messageKey}`, {
        amount: formatAmount(payment.amountKrw),
      }),
      undo: () => writeSettlement(payment.settledAt),
    });
  };
}
