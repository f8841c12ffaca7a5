import {useEffect} from 'react';
import {useStore} from 'zustand';
import type {AppLink} from '../lib/Domain/appLinks';
import {useAppServices} from '../lib/Hooks/useAppServices';
import type {ScreenProps} from '../types/navigation';

type Navigation = ScreenProps<'Tabs'>['navigation'];

function openLink(navigation: Navigation, link: AppLink): void {
  if (link.target === 'import') {
    // Opens above the current screen, so that a half-filled form survives a share.
    navigation.navigate('NoticeImport');
    return;
  }
  const screen = link.target === 'wedding' ? 'Wedding' : 'Home';
  const tabsRoute = {name: 'Tabs', params: {screen}} as const;
  navigation.reset({
    routes:
      link.target === 'campaign'
        ? [
            tabsRoute,
            {name: 'CampaignDetail', params: {campaignId: link.campaignId}},
          ]
        : [tabsRoute],
  });
}

/** Opens the link or share that arrived before or during this session. */
export function usePendingLink(navigation: Navigation): void {
  const {state} = useAppServices();
  const pendingLink = useStore(state, appState => appState.pendingLink);

  useEffect(() => {
    if (pendingLink) {
      state.setState({pendingLink: null});
      openLink(navigation, pendingLink);
    }
  }, [navigation, pendingLink, state]);
}
