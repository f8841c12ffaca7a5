import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {WeddingCategory} from '../lib/Domain/weddingItem';
import type {EditingSource} from '../lib/Services/campaignEditing';

export type TabParamList = {
  Home: undefined;
  Calendar: undefined;
  Campaigns: undefined;
  Earnings: undefined;
  Wedding: undefined;
};

export type StackParamList = {
  SignIn: undefined;
  PasswordReset: {email: string};
  Legal: {document: 'privacy' | 'terms'};
  Restore: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CampaignDetail: {campaignId: string};
  CampaignForm: EditingSource;
  NoticeImport: undefined;
  WeddingItemForm: {itemId: string} | {category: WeddingCategory};
  Export: undefined;
  Settings: undefined;
  MorningMessage: undefined;
  RecentlyDeleted: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
