import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {countRetentionDays} from '../../lib/Domain/Account/deletedRecords';
import type {DeletedRecord} from '../../lib/Domain/Account/deletedRecords';
import {useDependencies} from '../../lib/Hooks/useAppServices';
import {useFeedback} from '../../lib/Hooks/useFeedback';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useSave} from '../../lib/Hooks/useSave';
import {useSession} from '../../lib/Hooks/useSession';
import {Button} from '../Common/Button';
import {ListRow} from '../Common/ListRow';

interface DeletedRecordRowProps {
  record: DeletedRecord;
}

export function DeletedRecordRow({
  record: {type, id, title, deletedAt},
}: DeletedRecordRowProps): ReactElement {
  const {clock} = useDependencies();
  const {editor} = useSession();
  const {showToast} = useFeedback();
  const {t} = useLocalizer();
  const save = useSave();
  const dayCount = countRetentionDays(deletedAt, clock.getNow());

  async function restoreRecord(): Promise<void> {
    const write =
      type === 'campaign'
        ? editor.updateCampaign(id, campaign => ({
            ...campaign,
            deletedAt: null,
          }))
        : editor.updateWeddingItem(id, item => ({...item, deletedAt: null}));
    if (await save(write)) {
      showToast({message: t('settings.deleted.restored')});
    }
  }

  return (
    <ListRow
      title={title}
      subtitle={
        dayCount > 0
          ? t('settings.deleted.daysLeft', {count: dayCount})
          : t('settings.deleted.expired')
      }
      action={
        <Button
          isCompact
          variant="tint"
          label={t('common.restore')}
          accessibilityLabel={t('settings.deleted.restoreRecord', {title})}
          onPress={restoreRecord}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // Keeps the label on one line at 320 points wide and 200% font scale.
  button: {paddingHorizontal: 8},
});
