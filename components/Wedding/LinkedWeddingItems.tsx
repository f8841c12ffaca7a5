import type {ReactElement} from 'react';
import {View} from 'react-native';
import {listLinkedItems} from '../../lib/Domain/Wedding/checklist';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useProfile, useWeddingItems} from '../../lib/Hooks/useRecords';
import {Card} from '../Common/Card';
import {SectionHeader} from '../Common/SectionHeader';
import {WeddingItemRow} from './WeddingItemRow';

interface LinkedWeddingItemsProps {
  campaignId: string;
}

export function LinkedWeddingItems({
  campaignId,
}: LinkedWeddingItemsProps): ReactElement | null {
  const {t} = useLocalizer();
  const {weddingEnabled} = useProfile();
  const items = listLinkedItems(useWeddingItems(), campaignId);
  if (!weddingEnabled || items.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={t('wedding.linkedItems')} />
      <Card>
        {items.map(item => (
          <WeddingItemRow key={item.id} item={item} showsCampaign={false} />
        ))}
      </Card>
    </View>
  );
}
