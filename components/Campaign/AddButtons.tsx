import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faWandMagicSparkles} from '@fortawesome/free-solid-svg-icons/faWandMagicSparkles';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {createThemedStyles} from '../../lib/Hooks/useTheme';
import {layout} from '../../styles/layout';
import {CARD_RADIUS, SCREEN_MARGIN} from '../../styles/theme';
import {Button} from '../Common/Button';
import {IconButton} from '../Common/IconButton';

/** Floats over the bottom corner of a list. */
export function AddButtons(): ReactElement {
  const navigation = useNavigation();
  const {t} = useLocalizer();
  const styles = useStyles();
  return (
    <View style={[layout.row, styles.container]}>
      <Button
        variant="tint"
        icon={faWandMagicSparkles}
        label={t('home.addWithAi')}
        onPress={() => navigation.navigate('NoticeImport')}
        style={styles.shadow}
      />
      <IconButton
        icon={faPlus}
        label={t('home.addManually')}
        color="onPrimary"
        onPress={() => navigation.navigate('CampaignForm', {mode: 'create'})}
        style={[styles.addButton, styles.shadow]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) =>
  StyleSheet.create({
    container: {bottom: 12, position: 'absolute', right: SCREEN_MARGIN},
    addButton: {
      backgroundColor: colors.primary,
      borderRadius: CARD_RADIUS,
      height: 52,
      width: 52,
    },
    shadow: {boxShadow: '0 2px 10px rgba(15, 23, 42, 0.18)'},
  }),
);
