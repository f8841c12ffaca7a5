import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {AgendaSource} from '../../lib/Domain/agenda';
import {buildExampleSource} from '../../lib/Helpers/digestExample';
import {buildDigestMessage} from '../../lib/Helpers/digestMessage';
import {useToday} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {createThemedStyles} from '../../lib/Hooks/useTheme';
import {layout} from '../../styles/layout';
import {CARD_RADIUS, CHIP_RADIUS} from '../../styles/theme';
import {AppIcon} from '../Account/AppIcon';
import {AppText} from '../Common/AppText';
import {SectionHeader} from '../Common/SectionHeader';

interface DigestPreviewProps {
  displayName: string;
  source?: AgendaSource;
}

/** Today's morning message as a chat bubble, or an example when `source` has nothing due. */
export function DigestPreview({
  displayName,
  source,
}: DigestPreviewProps): ReactElement {
  const {t, language} = useLocalizer();
  const today = useToday();
  const styles = useStyles();
  const recipient = {displayName, language};
  const todayMessage = source && buildDigestMessage(source, recipient, today);
  const message =
    todayMessage ??
    buildDigestMessage(buildExampleSource(today, t), recipient, today);

  return (
    <View>
      <SectionHeader
        title={t(`settings.digest.${todayMessage ? 'preview' : 'example'}`)}
      />
      <View style={styles.chat}>
        <AppIcon size={32} />
        <View style={styles.bubble}>
          <AppText variant="caption">{message?.text}</AppText>
          <View style={styles.link}>
            <AppText variant="label" style={layout.centeredText}>
              {t('digest.button')}
            </AppText>
          </View>
        </View>
      </View>
      <AppText variant="caption" color="secondaryText" style={styles.caption}>
        {t('settings.digest.emptyDayRule')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, tones}) =>
  StyleSheet.create({
    chat: {
      backgroundColor: tones.primary.background,
      borderRadius: CARD_RADIUS,
      flexDirection: 'row',
      gap: 8,
      padding: 12,
    },
    bubble: {
      backgroundColor: colors.surface,
      borderRadius: CARD_RADIUS,
      borderTopLeftRadius: 4,
      flex: 1,
      gap: 12,
      padding: 12,
    },
    link: {
      backgroundColor: tones.neutral.background,
      borderRadius: CHIP_RADIUS,
      padding: 8,
    },
    caption: {paddingTop: 8},
  }),
);
