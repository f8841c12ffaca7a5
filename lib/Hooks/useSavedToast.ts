import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext} from 'react';
import {useFeedback} from './useFeedback';
import {useLocalizer} from './useLocalizer';

/** Returns a function that confirms a saved campaign and offers to open it. */
export function useSavedToast(): (campaignId: string) => void {
  // The toast outlives the screen that shows it, so it navigates through the container.
  const container = useContext(NavigationContainerRefContext);
  const {showToast} = useFeedback();
  const {t} = useLocalizer();
  return campaignId =>
    showToast({
      message: t('campaignForm.saved'),
      action: {
        label: t('campaignForm.view'),
        onPress: () => container?.navigate('CampaignDetail', {campaignId}),
      },
    });
}
