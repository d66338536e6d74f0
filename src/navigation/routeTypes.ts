import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Mission } from '~/domain/mission';
import type { LocalDate } from '~/domain/time';

export type TabParamList = {
  Home: undefined;
  Alarms: undefined;
  Blocker: undefined;
  WindDown: undefined;
  History: undefined;
};

export type RootParamList = {
  WakeMission: undefined;
  WakeSuccess: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `alarmId` is null for a new alarm. */
  AlarmEditor: { alarmId: string | null };
  Practice: Mission;
  CheckIn: undefined;
  CheckInMinutesEditor: undefined;
  BlockWindowEditor: undefined;
  EscapeHatch: undefined;
  WindDownSetup: undefined;
  WindDownRun: undefined;
  HistoryDay: { date: LocalDate };
  Sources: undefined;
  SourceDetail: { sourceId: string };
  Settings: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootParamList>;

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;
