import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsOnline} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {layout} from '../../styles/layout';
import {SCREEN_MARGIN} from '../../styles/theme';
import {AppText} from './AppText';
import {Banner} from './Banner';
import {IconButton} from './IconButton';

interface HeaderProps {
  title: string;
  actions?: ReactNode;
}

const MAX_TITLE_FONT_SCALE = 1.4;

/** The large title of a tab, with the offline notice under it. */
export function TabHeader({title, actions}: HeaderProps): ReactElement {
  const {t} = useLocalizer();
  const isOnline = useIsOnline();
  return (
    <View style={styles.tabHeader}>
      <View style={styles.bar}>
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={layout.fill}>
          {title}
        </AppText>
        {actions}
      </View>
      {!isOnline && (
        <View style={styles.notice}>
          <Banner tone="neutral" message={t('common.offline')} />
        </View>
      )}
    </View>
  );
}

/** The title of a pushed screen, after a back button. */
export function StackHeader({title, actions}: HeaderProps): ReactElement {
  const navigation = useNavigation();
  const {t} = useLocalizer();
  return (
    <View style={[styles.bar, styles.stackHeader]}>
      <IconButton
        icon={faChevronLeft}
        label={t('common.back')}
        color="text"
        onPress={navigation.goBack}
      />
      <AppText
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={layout.fill}>
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {alignItems: 'center', flexDirection: 'row', minHeight: 56},
  tabHeader: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 4},
  stackHeader: {paddingHorizontal: 4},
  notice: {paddingBottom: 8},
});
