import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Payment} from '../../lib/Domain/campaign';
import {useToday} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useSettlePayment} from '../../lib/Hooks/useSettlePayment';
import {Checkbox} from '../Form/Checkbox';

interface SettleCheckboxProps {
  payment: Payment;
  /** Names the payment for screen readers. */
  title: string;
}

export function SettleCheckbox({
  payment,
  title,
}: SettleCheckboxProps): ReactElement {
  const {t} = useLocalizer();
  const today = useToday();
  const settlePayment = useSettlePayment();
  return (
    <View style={styles.alignedToEdge}>
      <Checkbox
        isLabelHidden
        color="success"
        label={t('campaign.markSettledFor', {title})}
        isChecked={payment.settled}
        onChange={isChecked => settlePayment(payment, isChecked ? today : null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  alignedToEdge: {marginRight: -16},
});
