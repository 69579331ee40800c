import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../config/theme';
import { useTabBarLayout } from '../hooks/useTabBarLayout';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { screenStyles } from './screenStyles';

interface TabScreenProps {
  title: string;
  children: ReactNode;
  subtitle?: string;
  titleIcon?: ReactNode;
  headerAction?: ReactNode;
  /** False when `children` is a list; it then applies `useTabBarLayout` itself. */
  isScrollable?: boolean;
}

/** The frame of a tab: a large title, and content that scrolls clear of the tab capsule. */
export function TabScreen({
  title,
  children,
  subtitle,
  titleIcon,
  headerAction,
  isScrollable = true,
}: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { contentPadding } = useTabBarLayout();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <View style={[screenStyles.root, { paddingTop: insets.top }]}>
      <HeaderBar style={styles.header}>
        {titleIcon}
        <View style={styles.titles}>
          <AppText variant="headline" role="heading">
            {title}
          </AppText>
          {subtitle && <AppText variant="caption">{subtitle}</AppText>}
        </View>
        {headerAction}
      </HeaderBar>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          // A sheet in this tree would otherwise lose its first tap to dismissing the keyboard.
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[screenStyles.content, { paddingBottom: contentPadding }]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen },
  titles: { flexGrow: 1, flexShrink: 1 },
});
