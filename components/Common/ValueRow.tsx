import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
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

// Above this scale, an amount beside its label would break between digits.
const MAX_INLINE_FONT_SCALE = 1.3;

/** A label with its value at the end of the line, under a divider. */
export function ValueRow({
  label,
  value,
  valueColor,
  caption,
  hasDivider = true,
}: ValueRowProps): ReactElement {
  const styles = useStyles();
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  return (
    <View
      accessible
      style={[
        styles.container,
        isInline && styles.inline,
        hasDivider && styles.divider,
      ]}>
      <AppText color="secondaryText" style={isInline && styles.inlineLabel}>
        {label}
      </AppText>
      <View style={isInline && layout.fill}>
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
    container: {paddingVertical: 8},
    inline: {flexDirection: 'row', gap: 12},
    divider: {borderTopColor: colors.border, borderTopWidth: 1},
    inlineLabel: {maxWidth: '50%'},
    value: {textAlign: 'right'},
  }),
);
