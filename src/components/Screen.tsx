import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gradients, spacing } from '../config/theme';
import { GradientFill } from './GradientFill';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { screenStyles } from './screenStyles';

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  footer?: ReactNode;
  /** False when `children` is a list or fills the screen; it then gets no padding. */
  isScrollable?: boolean;
}

/** The frame of a screen outside the tabs: header, scrolling content and pinned footer. */
export function Screen({
  children,
  footer,
  isScrollable = true,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.screen + (footer ? 0 : insets.bottom);
  return (
    <View style={[screenStyles.root, { paddingTop: insets.top }]}>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <ScrollView contentContainerStyle={[screenStyles.content, { paddingBottom }]}>
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && isScrollable && (
        <View style={styles.fade}>
          <GradientFill colors={gradients.fadeToBackground} direction="vertical" />
        </View>
      )}
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { height: spacing.screen, marginTop: -spacing.screen, pointerEvents: 'none' },
});
