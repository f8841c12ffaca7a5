import type {ReactElement} from 'react';
import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import type {ConfirmationRequest} from '../../lib/Hooks/useFeedback';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {createThemedStyles} from '../../lib/Hooks/useTheme';
import {layout} from '../../styles/layout';
import {AppText} from '../Common/AppText';
import {Button} from '../Common/Button';

interface ConfirmDialogProps extends ConfirmationRequest {
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const {t} = useLocalizer();
  const styles = useStyles();
  return (
    <Modal
      transparent
      navigationBarTranslucent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onAnswer(false)}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.center}>
        <View style={styles.dialog}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
          <View style={[layout.buttonRow, styles.buttons]}>
            <Button
              variant="outline"
              label={cancelLabel ?? t('common.cancel')}
              onPress={() => onAnswer(false)}
              style={layout.grow}
            />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
              style={layout.grow}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    scrim: {backgroundColor: colors.scrim},
    center: {
      alignItems: 'center',
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: 24,
      paddingVertical: 64,
    },
    dialog: {
      backgroundColor: colors.surface,
      borderRadius: 16,
      gap: 8,
      maxWidth: 400,
      padding: 20,
      width: '100%',
    },
    buttons: {marginTop: 12},
  }),
);
