import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {useRecordState} from '../lib/Hooks/useRecords';
import {useSession} from '../lib/Hooks/useSession';
import {CampaignDetailScreen} from '../screens/CampaignDetailScreen';
import {CampaignFormScreen} from '../screens/CampaignFormScreen';
import {ExportScreen} from '../screens/ExportScreen';
import {LegalScreen} from '../screens/LegalScreen';
import {MorningMessageScreen} from '../screens/MorningMessageScreen';
import {NoticeImportScreen} from '../screens/NoticeImportScreen';
import {OnboardingScreen} from '../screens/OnboardingScreen';
import {RecentlyDeletedScreen} from '../screens/RecentlyDeletedScreen';
import {RestoreScreen} from '../screens/RestoreScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import {WeddingItemFormScreen} from '../screens/WeddingItemFormScreen';
import {Stack, STACK_OPTIONS} from './stack';
import {TabNavigator} from './TabNavigator';

export function SignedInNavigator(): ReactElement {
  const {sync} = useSession();
  const hasProfile = useRecordState(state => state.profile !== null);
  // Only a completed pull proves that the account has no profile on the server.
  const hasCompletedPull = useStore(
    sync.state,
    state => state.hasCompletedPull,
  );

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {!hasProfile && !hasCompletedPull && (
        <Stack.Screen name="Restore" component={RestoreScreen} />
      )}
      {!hasProfile && hasCompletedPull && (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {hasProfile && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="CampaignDetail"
            component={CampaignDetailScreen}
          />
          <Stack.Screen name="CampaignForm" component={CampaignFormScreen} />
          <Stack.Screen name="NoticeImport" component={NoticeImportScreen} />
          <Stack.Screen
            name="WeddingItemForm"
            component={WeddingItemFormScreen}
          />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen
            name="MorningMessage"
            component={MorningMessageScreen}
          />
          <Stack.Screen
            name="RecentlyDeleted"
            component={RecentlyDeletedScreen}
          />
          <Stack.Screen name="Legal" component={LegalScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
