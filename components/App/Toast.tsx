import {useEffect} from 'react';
import type {ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ToastRequest} from '../../lib/Hooks/useFeedback';
import {createThemedStyles} from '../../lib/Hooks/useTheme';
import {layout} from '../../styles/layout';
import {CARD_RADIUS, SCREEN_MARGIN} from '../../styles/theme';
import {AppText} from '../Common/AppText';
import {Touchable} from '../Common/Touchable';

interface ToastProps {
  request: ToastRequest;
  onDismiss(): void;
}

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

// Clears the tab bar and the floating buttons above it.
const BOTTOM_OFFSET = 136;

export function Toast({request, onDismiss}: ToastProps): ReactElement {
  const {message, action, isError} = request;
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(request.message);
    const isLong = request.action || request.isError;
    const timer = setTimeout(
      onDismiss,
      isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [request, onDismiss]);

  return (
    <View
      style={[
        layout.row,
        styles.toast,
        isError && styles.error,
        {bottom: insets.bottom + BOTTOM_OFFSET},
      ]}>
      <View style={styles.message}>
        <AppText role="alert" color="background">
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}>
          <AppText
            variant="bodyStrong"
            color="background"
            style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    toast: {
      backgroundColor: colors.text,
      borderRadius: CARD_RADIUS,
      left: SCREEN_MARGIN,
      paddingHorizontal: 16,
      position: 'absolute',
      right: SCREEN_MARGIN,
    },
    error: {backgroundColor: colors.danger},
    message: {flex: 1, paddingVertical: 12},
    action: {alignItems: 'flex-end', justifyContent: 'center'},
    actionLabel: {textDecorationLine: 'underline'},
  }),
);
