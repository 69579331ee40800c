import { useRef, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { TAB_ROLE } from '../../config/accessibility';
import { ONBOARDING_PANELS } from '../../config/onboardingPanels';
import { colors, radii, sizes, spacing } from '../../config/theme';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { AppText } from '../AppText';
import { SceneIllustration } from '../illustrations/SceneIllustration';
import { Touchable } from '../Touchable';

export function OnboardingPager(): ReactElement {
  const { width, height } = useWindowDimensions();
  const isCompact = useIsCompactScreen();
  const isMotionReduced = useReducedMotion();
  const pager = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const illustrationSize = Math.min(width - 2 * spacing.screen, height * (isCompact ? 0.29 : 0.38));

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width));
  }

  return (
    <View style={styles.container}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={handleScroll}
        style={styles.pager}
      >
        {ONBOARDING_PANELS.map(({ scene, title, message }) => (
          <View key={scene} style={[styles.panel, { width }]}>
            <SceneIllustration name={scene} size={illustrationSize} />
            <AppText variant={isCompact ? 'title' : 'headline'} role="heading" isCentered>
              {title}
            </AppText>
            <AppText variant={isCompact ? 'detail' : 'body'} color="textBody" isCentered>
              {message}
            </AppText>
          </View>
        ))}
      </ScrollView>
      <View role="tablist" style={styles.dots}>
        {ONBOARDING_PANELS.map(({ scene }, index) => (
          <Touchable
            key={scene}
            role={TAB_ROLE}
            aria-label={`Page ${index + 1} of ${ONBOARDING_PANELS.length}`}
            aria-selected={index === pageIndex}
            onPress={() =>
              pager.current?.scrollTo({ x: index * width, animated: !isMotionReduced })
            }
            style={styles.dotTarget}
          >
            <View style={[styles.dot, index === pageIndex && styles.activeDot]} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  pager: { flexGrow: 0 },
  panel: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.screen },
  dots: { flexDirection: 'row', justifyContent: 'center' },
  dotTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 32, height: 4, borderRadius: radii.capsule, backgroundColor: colors.control },
  activeDot: { height: 6, backgroundColor: colors.accent },
});
