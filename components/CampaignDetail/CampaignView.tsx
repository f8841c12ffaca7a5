import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {faTrash} from '@fortawesome/free-solid-svg-icons/faTrash';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {ReactElement} from 'react';
import type {ReviewTarget} from '../../lib/Domain/campaign';
import {isTargetPosted} from '../../lib/Domain/status';
import {completeStep, getNextStep} from '../../lib/Domain/statusSteps';
import type {StatusStep} from '../../lib/Domain/statusSteps';
import {useToday} from '../../lib/Hooks/useAppServices';
import {useLocalizer} from '../../lib/Hooks/useLocalizer';
import {useUpdateCampaign} from '../../lib/Hooks/useUpdateCampaign';
import {BookVisitSheet} from '../Campaign/BookVisitSheet';
import {Button} from '../Common/Button';
import {IconButton} from '../Common/IconButton';
import {Screen} from '../Common/Screen';
import {StackHeader} from '../Common/ScreenHeader';
import {ScrollBody} from '../Common/ScrollBody';
import {LinkedWeddingItems} from '../Wedding/LinkedWeddingItems';
import {CampaignSummary} from './CampaignSummary';
import type {CampaignProps} from './CampaignSummary';
import {ContactSection} from './ContactSection';
import {MissionSection} from './MissionSection';
import {NotesSection} from './NotesSection';
import {PaymentSection} from './PaymentSection';
import {ReviewSection} from './ReviewSection';
import {ReviewUrlSheet} from './ReviewUrlSheet';
import {ScheduleSection} from './ScheduleSection';
import {SecondaryActions} from './SecondaryActions';

interface CampaignViewProps extends CampaignProps {
  onDelete(): void;
}

export function CampaignView({
  campaign,
  onDelete,
}: CampaignViewProps): ReactElement {
  const navigation = useNavigation();
  const {t} = useLocalizer();
  const today = useToday();
  const updateCampaign = useUpdateCampaign(campaign.id);
  const [isBooking, setIsBooking] = useState(false);
  const [editedTarget, setEditedTarget] = useState<ReviewTarget>();
  const nextStep = getNextStep(campaign);

  function takeStep(step: StatusStep): void {
    if (step === 'bookVisit') {
      setIsBooking(true);
    } else if (step === 'addReviewUrl') {
      setEditedTarget(
        campaign.reviewTargets.find(target => !isTargetPosted(target)),
      );
    } else {
      updateCampaign(current => completeStep(current, step, today));
    }
  }

  const headerActions = (
    <>
      <IconButton
        icon={faPen}
        label={t('common.edit')}
        onPress={() =>
          navigation.navigate('CampaignForm', {
            mode: 'edit',
            campaignId: campaign.id,
          })
        }
      />
      <IconButton
        icon={faTrash}
        label={t('common.delete')}
        onPress={onDelete}
      />
    </>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t('campaignDetail.title')}
          actions={headerActions}
        />
      }
      footer={
        nextStep && (
          <Button
            label={t(`campaignDetail.step.${nextStep}`)}
            onPress={() => takeStep(nextStep)}
          />
        )
      }>
      <ScrollBody>
        <CampaignSummary campaign={campaign} />
        <ReviewSection campaign={campaign} onEditUrl={setEditedTarget} />
        <ScheduleSection campaign={campaign} />
        <PaymentSection campaign={campaign} />
        <MissionSection campaign={campaign} />
        <ContactSection campaign={campaign} />
        <LinkedWeddingItems campaignId={campaign.id} />
        <NotesSection campaign={campaign} />
        <SecondaryActions campaign={campaign} />
      </ScrollBody>
      {isBooking && (
        <BookVisitSheet
          campaign={campaign}
          onClose={() => setIsBooking(false)}
        />
      )}
      {editedTarget && (
        <ReviewUrlSheet
          target={editedTarget}
          onClose={() => setEditedTarget(undefined)}
        />
      )}
    </Screen>
  );
}
