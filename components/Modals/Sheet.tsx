import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import type {ReactElement, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {createThemedStyles} from '../../lib/Hooks/useTheme';
import {layout} from '../../styles/layout';
import {SCREEN_MARGIN} from '../../styles/theme';
import {AppText} from '../Common/AppText';
import {IconButton} from '../Common/IconButton';

interface SheetProps {
  title: string;
  onClose(): void;
  /** A `ScrollBody`, or a virtualised list together with `isTall`. */
  children: ReactNode;
  /** Gives the sheet a fixed height, which a virtualised list needs. */
  isTall?: boolean;
}

/** A bottom sheet, open while it is mounted. It covers toasts, so it shows its own errors. */
export function Sheet({
  title,
  onClose,
  children,
  isTall = false,
}: SheetProps): ReactElement {
  const {t} = useLocalizer();
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  return (
    <Modal
      transparent
      navigationBarTranslucent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, {paddingTop: insets.top}]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={styles.backdrop}
        />
        <View
          style={[
            styles.sheet,
            isTall && styles.tall,
            {paddingBottom: insets.bottom},
          ]}>
          <View style={[layout.row, styles.header]}>
            <AppText role="heading" variant="heading" style={layout.fill}>
              {title}
            </AppText>
            <IconButton
              icon={faXmark}
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    scrim: {backgroundColor: colors.scrim, flex: 1},
    backdrop: {flex: 1, minHeight: 24, outlineStyle: 'solid', outlineWidth: 0},
    sheet: {
      backgroundColor: colors.surface,
      borderTopLeftRadius: 20,
      borderTopRightRadius: 20,
      flexShrink: 1,
    },
    tall: {height: '80%'},
    header: {paddingLeft: SCREEN_MARGIN, paddingRight: 4, paddingVertical: 8},
  }),
);
