import type {ReactElement} from 'react';
import {getRecordKey} from '../../lib/Domain/records';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import type {SyncRejection} from '../../lib/Services/Sync/syncService';
import {AppText} from '../Common/AppText';
import {Banner} from '../Common/Banner';

interface RejectionBannerProps {
  rejections: SyncRejection[];
}

const MAX_TITLE_COUNT = 10;

/** Names the records that the server did not store. */
export function RejectionBanner({
  rejections,
}: RejectionBannerProps): ReactElement {
  const {t} = useLocalizer();
  const omittedCount = rejections.length - MAX_TITLE_COUNT;
  return (
    <Banner tone="warning" message={t('settings.sync.rejected')}>
      {rejections.slice(0, MAX_TITLE_COUNT).map(({record}) => (
        <AppText key={getRecordKey(record)} variant="label" numberOfLines={2}>
          {record.type === 'profile'
            ? t('settings.sync.profileRecord')
            : record.data.title}
        </AppText>
      ))}
      {omittedCount > 0 && (
        <AppText variant="caption">
          {t('digest.item.remainder', {itemCount: omittedCount})}
        </AppText>
      )}
    </Banner>
  );
}
