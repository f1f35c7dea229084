import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from './routes/account';
import type { AlertsParamList } from './routes/alerts';
import type { CommunityParamList } from './routes/community';
import type { GuidanceParamList } from './routes/guidance';
import type { ModerationParamList } from './routes/moderation';
import type { RouteParamList } from './routes/route';
import type { SettingsParamList } from './routes/settings';
import type { SheltersParamList } from './routes/shelters';
import type { TipsParamList } from './routes/tips';

export type TabParamList = {
  Map: undefined;
  Alerts: undefined;
  Tips: undefined;
  Community: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  AlertsParamList &
  CommunityParamList &
  GuidanceParamList &
  ModerationParamList &
  RouteParamList &
  SettingsParamList &
  SheltersParamList &
  TipsParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

// Types the result of useNavigation().
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
