import {faCloudArrowDown} from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {CampaignView} from '../components/CampaignDetail/CampaignView';
import {Button} from '../components/Common/Button';
import {EmptyState} from '../components/Common/EmptyState';
import {Screen} from '../components/Common/Screen';
import {StackHeader} from '../components/Common/ScreenHeader';
import {ScrollBody} from '../components/Common/ScrollBody';
import type {Timestamp} from '../lib/Domain/dates';
import {RETENTION_DAYS} from '../lib/Domain/records';
import {useDependencies} from '../lib/Hooks/useAppServices';
import {useFeedback} from '../lib/Hooks/useFeedback';
import {useLocalizer} from '../lib/Hooks/useLocalizer';
import {useCampaign} from '../lib/Hooks/useRecords';
import {useSave} from '../lib/Hooks/useSave';
import {useSession} from '../lib/Hooks/useSession';
import {useUndoableSave} from '../lib/Hooks/useUndoableSave';
import type {ScreenProps} from '../types/navigation';

export function CampaignDetailScreen({
  navigation,
  route,
}: ScreenProps<'CampaignDetail'>): ReactElement {
  const {campaignId} = route.params;
  const {clock} = useDependencies();
  const {editor, sync} = useSession();
  const {askConfirmation} = useFeedback();
  const {t} = useLocalizer();
  const save = useSave();
  const saveUndoably = useUndoableSave();
  const campaign = useCampaign(campaignId);
  const hasCompletedPull = useStore(
    sync.state,
    state => state.hasCompletedPull,
  );

  function writeDeletedAt(deletedAt: Timestamp | null): Promise<void> {
    return editor.updateCampaign(campaignId, current => ({
      ...current,
      deletedAt,
    }));
  }

  async function deleteCampaign(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('campaignDetail.deletion.title'),
      message: t('campaignDetail.deletion.message', {dayCount: RETENTION_DAYS}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const isDeleted = await saveUndoably({
      write: writeDeletedAt(clock.getNow()),
      message: t('campaignDetail.deletion.done'),
      undo: () => writeDeletedAt(null),
    });
    if (isDeleted) {
      navigation.goBack();
    }
  }

  if (campaign?.deletedAt === null) {
    return <CampaignView campaign={campaign} onDelete={deleteCampaign} />;
  }
  const cause = campaign || hasCompletedPull ? 'deleted' : 'notRestored';
  return (
    <Screen header={<StackHeader title={t('campaignDetail.title')} />}>
      <ScrollBody>
        <EmptyState
          icon={cause === 'deleted' ? faTrash : faCloudArrowDown}
          tone="neutral"
          title={t(`campaignDetail.${cause}.title`)}
          message={t(`campaignDetail.${cause}.message`, {
            dayCount: RETENTION_DAYS,
          })}>
          {campaign && (
            <Button
              label={t('common.restore')}
              onPress={() => save(writeDeletedAt(null))}
            />
          )}
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
