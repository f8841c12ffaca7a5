import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles} from '../../lib/Hooks/useTheme';
import {layout} from '../../styles/layout';
import type {ColorName} from '../../styles/theme';
import {AppText} from './AppText';

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  caption?: string | null;
  hasDivider?: boolean;
}

/** A label with its value at the end of the line, under a divider. */
export function ValueRow({
  label,
  value,
  valueColor,
  caption,
  hasDivider = true,
}: ValueRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={[styles.row, hasDivider && styles.divider]}>
      <AppText color="secondaryText" style={styles.label}>
        {label}
      </AppText>
      <View style={layout.fill}>
        <AppText variant="bodyStrong" color={valueColor} style={styles.value}>
          {value}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="secondaryText" style={styles.value}>
            {caption}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    row: {flexDirection: 'row', gap: 12, paddingVertical: 8},
    divider: {borderTopColor: colors.border, borderTopWidth: 1},
    label: {maxWidth: '50%'},
    value: {textAlign: 'right'},
  }),
);
