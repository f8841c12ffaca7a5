import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {LocalDate} from '../lib/Domain/dates';
import type {WeddingCategory} from '../lib/Domain/weddingItem';

export type TabParamList = {
  Home: undefined;
  Calendar: undefined;
  Campaigns: undefined;
  Earnings: undefined;
  Wedding: undefined;
};

export type CampaignFormParams =
  | {mode: 'create'; date?: LocalDate}
  | {mode: 'edit' | 'duplicate'; campaignId: string}
  /** `campaignId` names the existing campaign that the draft updates. */
  | {mode: 'draft'; draftId: string; campaignId: string | null};

export type StackParamList = {
  SignIn: undefined;
  PasswordReset: {email: string};
  Legal: {document: 'privacy' | 'terms'};
  Restore: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CampaignDetail: {campaignId: string};
  CampaignForm: CampaignFormParams;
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
