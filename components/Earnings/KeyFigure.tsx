import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {AppText} from '../Common/AppText';

interface KeyFigureProps {
  label: string;
  amountKrw: number;
  caption?: string | null;
}

// A longer amount does not fit one line of the display size at 320 points.
const MAX_DISPLAY_LENGTH = 12;

export function KeyFigure({
  label,
  amountKrw,
  caption,
}: KeyFigureProps): ReactElement {
  const amount = useLocalizer().formatAmount(amountKrw);
  return (
    <View accessible style={styles.figure}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <AppText
        variant={amount.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
        adjustsFontSizeToFit
        numberOfLines={1}>
        {amount}
      </AppText>
      {caption ? (
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {paddingBottom: 8},
});
