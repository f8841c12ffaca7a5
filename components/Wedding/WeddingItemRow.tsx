import {faLink} from '@fortawesome/free-solid-svg-icons/faLink';
import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {WeddingItem} from '../../lib/Domain/weddingItem';
import {joinLabels} from '../../lib/Helpers/labels';
import type {Localizer} from '../../lib/Helpers/localizer';
import {useLinkedCampaign} from '../../lib/Hooks/useLinkedCampaign';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useSave} from '../../lib/Hooks/useSave';
import {useSession} from '../../lib/Hooks/useSession';
import {layout} from '../../styles/layout';
import {Countdown} from '../Agenda/Countdown';
import {AppText} from '../Common/AppText';
import {IconButton} from '../Common/IconButton';
import {Touchable} from '../Common/Touchable';
import {Checkbox} from '../Form/Checkbox';

interface WeddingItemRowProps {
  item: WeddingItem;
  showsCampaign: boolean;
}

function describeCost(
  {actualCostKrw, budgetKrw}: WeddingItem,
  {t, formatAmount}: Localizer,
): string | null {
  if (actualCostKrw !== null) {
    return t('wedding.itemCost', {amount: formatAmount(actualCostKrw)});
  }
  return budgetKrw === null
    ? null
    : t('wedding.itemBudget', {amount: formatAmount(budgetKrw)});
}

export const WeddingItemRow = memo(function MemoizedWeddingItemRow({
  item,
  showsCampaign,
}: WeddingItemRowProps): ReactElement {
  const navigation = useNavigation();
  const {editor} = useSession();
  const localizer = useLocalizer();
  const save = useSave();
  const campaign = useLinkedCampaign(showsCampaign ? item.campaignId : null);
  const details = joinLabels([
    item.dueAt && localizer.formatDate(item.dueAt),
    describeCost(item, localizer),
  ]);

  function saveDone(done: boolean): void {
    save(editor.updateWeddingItem(item.id, current => ({...current, done})));
  }

  return (
    <View style={styles.row}>
      <Checkbox
        isLabelHidden
        color="wedding"
        label={item.title}
        isChecked={item.done}
        onChange={saveDone}
      />
      <Touchable
        onPress={() =>
          navigation.navigate('WeddingItemForm', {itemId: item.id})
        }
        style={[layout.row, layout.fill, styles.content]}>
        <View style={layout.fill}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {item.title}
          </AppText>
          {details !== '' && (
            <AppText variant="caption" color="secondaryText">
              {details}
            </AppText>
          )}
          {campaign && (
            <AppText variant="caption" color="primary" numberOfLines={1}>
              {campaign.title}
            </AppText>
          )}
        </View>
        {item.dueAt !== null && !item.done && <Countdown date={item.dueAt} />}
      </Touchable>
      {campaign && (
        <IconButton
          icon={faLink}
          label={localizer.t('wedding.openCampaign', {title: campaign.title})}
          color="primary"
          size={16}
          onPress={() =>
            navigation.navigate('CampaignDetail', {campaignId: campaign.id})
          }
          style={layout.trailingIconButton}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row'},
  content: {paddingVertical: 6},
});
