import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PaywallReason } from './billing';
import type { ProgramKind } from './plan';

export type TabParamList = {
  Home: undefined;
  History: undefined;
  Plan: undefined;
  Coach: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  // The photo in progress is in the store, so the scan routes take no parameters.
  ScanSource: undefined;
  Camera: undefined;
  Crop: undefined;
  Analyzing: undefined;
  Result: { scanId: string };
  Matches: { scanId: string };
  MatchDetail: { scanId: string; recommendationId: string };
  Compare: { olderScanId: string; newerScanId: string };
  Program: { kind: ProgramKind };
  Support: undefined;
  StyleProfile: undefined;
  Paywall: { reason: PaywallReason };
  Privacy: undefined;
  Terms: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
