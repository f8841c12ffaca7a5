import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {IconButton} from '../components/Common/IconButton';
import {Screen} from '../components/Common/Screen';
import {TabHeader} from '../components/Common/ScreenHeader';
import {WeddingChecklist} from '../components/Wedding/WeddingChecklist';
import {useLocalizer} from '../lib/Hooks/useLocalizer';
import {layout} from '../styles/layout';

export function WeddingScreen(): ReactElement {
  const navigation = useNavigation();
  const {t} = useLocalizer();
  const addButton = (
    <IconButton
      icon={faPlus}
      label={t('wedding.add')}
      size={20}
      onPress={() =>
        navigation.navigate('WeddingItemForm', {category: 'venue'})
      }
      style={layout.trailingIconButton}
    />
  );
  return (
    <Screen
      isInTab
      header={
        <TabHeader title={t('common.tab.Wedding')} actions={addButton} />
      }>
      <WeddingChecklist />
    </Screen>
  );
}
