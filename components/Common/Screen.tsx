import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles} from '../../lib/Hooks/useTheme';
import {layout} from '../../styles/layout';
import {SCREEN_MARGIN} from '../../styles/theme';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom inset. */
  isInTab?: boolean;
}

export function Screen({
  children,
  header,
  footer,
  isInTab = false,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const safeArea = {
    paddingBottom: isInTab ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  // Android draws edge to edge and no longer resizes the window, so it needs padding too.
  return (
    <View style={[styles.page, footer ? styles.footerFill : null, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        <View style={[styles.page, {paddingTop: insets.top}]}>
          {header}
          {children}
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    page: {backgroundColor: colors.background, flex: 1},
    footerFill: {backgroundColor: colors.surface},
    footer: {
      borderTopColor: colors.border,
      borderTopWidth: 1,
      gap: 8,
      paddingHorizontal: SCREEN_MARGIN,
      paddingVertical: 12,
    },
  }),
);
