import {faTrashArrowUp} from '@fortawesome/free-solid-svg-icons/faTrashArrowUp';
import {useMemo} from 'react';
import type {ReactElement} from 'react';
import {AppText} from '../components/Common/AppText';
import {EmptyState} from '../components/Common/EmptyState';
import {Screen} from '../components/Common/Screen';
import {StackHeader} from '../components/Common/ScreenHeader';
import {SectionedList} from '../components/Common/SectionedList';
import {DeletedRecordRow} from '../components/Settings/DeletedRecordRow';
import {listDeletedRecords} from '../lib/Domain/Account/deletedRecords';
import {RETENTION_DAYS} from '../lib/Domain/records';
import {useLocalizer} from '../lib/Hooks/useLocalizer';
import {useAgendaSource} from '../lib/Hooks/useRecords';

export function RecentlyDeletedScreen(): ReactElement {
  const {t} = useLocalizer();
  const {campaigns, weddingItems, weddingEnabled} = useAgendaSource();
  const sections = useMemo(
    () => [
      {
        key: 'campaigns',
        title: t('common.tab.Campaigns'),
        items: listDeletedRecords('campaign', campaigns),
      },
      {
        key: 'weddingItems',
        title: t('common.tab.Wedding'),
        items: weddingEnabled
          ? listDeletedRecords('weddingItem', weddingItems)
          : [],
      },
    ],
    [campaigns, t, weddingEnabled, weddingItems],
  );
  const hasRecords = sections.some(({items}) => items.length > 0);
  const retentionRule = t('settings.deleted.rule', {dayCount: RETENTION_DAYS});

  return (
    <Screen header={<StackHeader title={t('settings.deleted.title')} />}>
      <SectionedList
        sections={sections}
        getItemKey={record => record.id}
        renderItem={record => <DeletedRecordRow record={record} />}
        header={
          hasRecords ? (
            <AppText color="secondaryText">{retentionRule}</AppText>
          ) : undefined
        }
        emptyState={
          <EmptyState
            icon={faTrashArrowUp}
            title={t('settings.deleted.empty')}
            message={retentionRule}
          />
        }
      />
    </Screen>
  );
}
