import {faRing} from '@fortawesome/free-solid-svg-icons/faRing';
import {useState} from 'react';
import type {ReactElement} from 'react';
import {EmptyState} from '../components/Common/EmptyState';
import {Screen} from '../components/Common/Screen';
import {StackHeader} from '../components/Common/ScreenHeader';
import {WeddingItemForm} from '../components/Wedding/WeddingItemForm';
import {useLocalizer} from '../lib/Hooks/useLocalizer';
import {useRecordState} from '../lib/Hooks/useRecords';
import type {ScreenProps} from '../types/navigation';

export function WeddingItemFormScreen({
  route: {params},
}: ScreenProps<'WeddingItemForm'>): ReactElement {
  const {t} = useLocalizer();
  const storedItem = useRecordState(state =>
    'itemId' in params ? state.weddingItems.get(params.itemId) : undefined,
  );
  const [initialItem] = useState(storedItem);

  if ('category' in params) {
    return (
      <WeddingItemForm initialItem={null} initialCategory={params.category} />
    );
  }
  if (initialItem?.deletedAt === null) {
    return (
      <WeddingItemForm
        initialItem={initialItem}
        initialCategory={initialItem.category}
      />
    );
  }
  return (
    <Screen header={<StackHeader title={t('wedding.form.editTitle')} />}>
      <EmptyState
        icon={faRing}
        tone="wedding"
        title={t('wedding.missing.title')}
        message={t('wedding.missing.message')}
      />
    </Screen>
  );
}
