import {faBan} from '@fortawesome/free-solid-svg-icons/faBan';
import {faClone} from '@fortawesome/free-solid-svg-icons/faClone';
import {faRotateLeft} from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Timestamp} from '../../lib/Domain/dates';
import {canRevertStep, revertStep} from '../../lib/Domain/statusSteps';
import {useDependencies} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useSession} from '../../lib/Hooks/useSession';
import {useUndoableSave} from '../../lib/Hooks/useUndoableSave';
import {useUpdateCampaign} from '../../lib/Hooks/useUpdateCampaign';
import {layout} from '../../styles/layout';
import {Button} from '../Common/Button';
import type {CampaignProps} from './CampaignSummary';

const BUTTON_PROPS = {
  isCompact: true,
  variant: 'outline',
  style: layout.grow,
} as const;

export function SecondaryActions({campaign}: CampaignProps): ReactElement {
  const navigation = useNavigation();
  const {clock} = useDependencies();
  const {editor} = useSession();
  const {t} = useLocalizer();
  const updateCampaign = useUpdateCampaign(campaign.id);
  const saveUndoably = useUndoableSave();

  function writeCancelledAt(cancelledAt: Timestamp | null): Promise<void> {
    return editor.updateCampaign(campaign.id, current => ({
      ...current,
      cancelledAt,
    }));
  }

  function cancelCampaign(): void {
    saveUndoably({
      write: writeCancelledAt(clock.getNow()),
      message: t('campaignDetail.cancelled'),
      undo: () => writeCancelledAt(null),
    });
  }

  return (
    <View style={[layout.buttonRow, styles.actions]}>
      {canRevertStep(campaign) && (
        <Button
          {...BUTTON_PROPS}
          icon={faRotateLeft}
          label={t('campaignDetail.revertStep')}
          onPress={() => updateCampaign(revertStep)}
        />
      )}
      <Button
        {...BUTTON_PROPS}
        icon={faClone}
        label={t('campaignDetail.duplicate')}
        onPress={() =>
          navigation.navigate('CampaignForm', {
            mode: 'duplicate',
            originalId: campaign.id,
          })
        }
      />
      {campaign.status !== 'cancelled' && (
        <Button
          {...BUTTON_PROPS}
          icon={faBan}
          label={t('campaignDetail.cancel')}
          onPress={cancelCampaign}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {paddingTop: 20},
});
