import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { colors } from '../config/theme';
import { AnalyzingScreen } from '../screens/AnalyzingScreen';
import { CameraScreen } from '../screens/CameraScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { CropScreen } from '../screens/CropScreen';
import { MatchDetailScreen } from '../screens/MatchDetailScreen';
import { MatchesScreen } from '../screens/MatchesScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { ProgramScreen } from '../screens/ProgramScreen';
import { ResultScreen } from '../screens/ResultScreen';
import { ScanSourceScreen } from '../screens/ScanSourceScreen';
import { StyleProfileScreen } from '../screens/StyleProfileScreen';
import { SupportScreen } from '../screens/SupportScreen';
import { TermsScreen } from '../screens/TermsScreen';
import { useAppSelector } from '../store/hooks';
import { selectIsOnboardingDone } from '../store/slices/settingsSlice';
import type { RootStackParamList } from '../types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

export function RootNavigator(): ReactElement {
  const isOnboardingDone = useAppSelector(selectIsOnboardingDone);
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboardingDone ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Result" component={ResultScreen} />
            <Stack.Screen name="Matches" component={MatchesScreen} />
            <Stack.Screen name="MatchDetail" component={MatchDetailScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="Program" component={ProgramScreen} />
            <Stack.Screen name="StyleProfile" component={StyleProfileScreen} />
            <Stack.Screen name="Support" component={SupportScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Terms" component={TermsScreen} />
            {/* Not `presentation: 'modal'`: a native modal would cover the toasts. */}
            <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
              <Stack.Screen name="ScanSource" component={ScanSourceScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
            </Stack.Group>
            {/* The swipe-back gesture would take drags from the crop box. */}
            <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
              <Stack.Screen name="Camera" component={CameraScreen} />
              <Stack.Screen name="Crop" component={CropScreen} />
              <Stack.Screen name="Analyzing" component={AnalyzingScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
