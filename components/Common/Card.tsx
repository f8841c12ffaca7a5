import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {createThemedStyles} from '../../lib/Hooks/useTheme';
import {CARD_RADIUS} from '../../styles/theme';

interface CardProps {
  children: ReactNode;
  /** A virtualised list draws one card as consecutive segments. */
  hasTopEdge?: boolean;
  hasBottomEdge?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  hasTopEdge = true,
  hasBottomEdge = true,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        hasTopEdge && styles.topEdge,
        hasBottomEdge && styles.bottomEdge,
        style,
      ]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      paddingHorizontal: 16,
    },
    topEdge: {
      borderTopLeftRadius: CARD_RADIUS,
      borderTopRightRadius: CARD_RADIUS,
      borderTopWidth: 1,
      paddingTop: 4,
    },
    bottomEdge: {
      borderBottomLeftRadius: CARD_RADIUS,
      borderBottomRightRadius: CARD_RADIUS,
      borderBottomWidth: 1,
      paddingBottom: 4,
    },
  }),
);
