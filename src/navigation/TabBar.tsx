import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { GradientFill } from '../components/GradientFill';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { TAB_ROLE } from '../config/accessibility';
import { colors, gradients, radii, sizes, spacing } from '../config/theme';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useServices } from '../hooks/useServices';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import type { TabParamList } from '../types/navigation';

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Home: { active: 'home-variant', inactive: 'home-variant-outline' },
  History: { active: 'clock-time-four', inactive: 'clock-time-four-outline' },
  Plan: { active: 'calendar-check', inactive: 'calendar-check-outline' },
  Coach: { active: 'chat', inactive: 'chat-outline' },
  Settings: { active: 'cog', inactive: 'cog-outline' },
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const { haptics } = useServices();
  const { bottomOffset } = useTabBarLayout();
  if (useIsKeyboardVisible()) {
    return null;
  }

  function openTab(key: string, name: string): void {
    haptics.trigger('light');
    // `useScrollToTop` listens for this event on the active tab.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.container, { paddingBottom: bottomOffset }]}>
      <GradientFill colors={gradients.fadeToBackground} direction="vertical" />
      <View role="tablist" style={styles.capsule}>
        {state.routes.map(({ key, name }, index) => {
          const isActive = index === state.index;
          const icons = TAB_ICONS[name as keyof TabParamList];
          return (
            <Touchable
              key={key}
              role={TAB_ROLE}
              aria-label={name}
              aria-selected={isActive}
              onPress={() => openTab(key, name)}
              style={[styles.tab, isActive && styles.activeTab]}
            >
              <Icon
                name={isActive ? icons.active : icons.inactive}
                color={isActive ? 'accent' : 'textMuted'}
              />
              <AppText variant="micro" color={isActive ? 'text' : 'textMuted'} numberOfLines={1}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  capsule: {
    width: '100%',
    maxWidth: sizes.tabBarMaxWidth,
    height: sizes.tabBarHeight,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
    boxShadow: `0 8px 16px ${colors.shadow}`,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radii.capsule,
  },
  activeTab: { backgroundColor: colors.control },
});
