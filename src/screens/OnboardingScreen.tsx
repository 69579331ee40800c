import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../components/Button';
import { Footnote } from '../components/Footnote';
import { OnboardingPager } from '../components/onboarding/OnboardingPager';
import { ScreenFooter } from '../components/ScreenFooter';
import { screenStyles } from '../components/screenStyles';
import { DISCLAIMER, PHOTO_PROMISE } from '../config/labels';
import { spacing } from '../config/theme';
import { useAppDispatch } from '../store/hooks';
import { updateSettings } from '../store/thunks/settingsThunks';

export function OnboardingScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  return (
    <View style={[screenStyles.root, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <OnboardingPager />
        <View style={styles.footnotes}>
          <Footnote icon="shield-lock-outline" text={PHOTO_PROMISE} />
          <Footnote icon="information-outline" text={DISCLAIMER} />
        </View>
      </ScrollView>
      <ScreenFooter>
        <Button
          label="I understand"
          onPress={() => dispatch(updateSettings({ onboardingDone: true }))}
        />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.xs },
  footnotes: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
