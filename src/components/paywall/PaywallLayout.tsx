import { useState, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, gradients, spacing } from '../../config/theme';
import { GradientFill } from '../GradientFill';
import { ScreenFooter } from '../ScreenFooter';
import { ScreenHeader } from '../ScreenHeader';
import { screenStyles } from '../screenStyles';

const BACKDROP_COLORS = [gradients.glow[0], colors.background];
const MAX_PINNED_FOOTER_FRACTION = 0.4;

interface PaywallLayoutProps {
  children: ReactNode;
  footer: ReactNode;
}

/** Like `Screen`, except that a footer made tall by large text scrolls with the content. */
export function PaywallLayout({ children, footer }: PaywallLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [isFooterPinned, setIsFooterPinned] = useState(true);

  function unpinTallFooter(event: LayoutChangeEvent): void {
    if (event.nativeEvent.layout.height > windowHeight * MAX_PINNED_FOOTER_FRACTION) {
      setIsFooterPinned(false);
    }
  }

  const footerView = (
    <View onLayout={unpinTallFooter}>
      <ScreenFooter>{footer}</ScreenFooter>
    </View>
  );

  return (
    <View style={[screenStyles.root, { paddingTop: insets.top }]}>
      <View style={styles.backdrop}>
        <GradientFill colors={BACKDROP_COLORS} direction="vertical" />
      </View>
      <ScreenHeader title="Ovalo Pro" dismissal="close" />
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <View style={styles.content}>{children}</View>
        {!isFooterPinned && footerView}
      </ScrollView>
      {isFooterPinned && footerView}
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0, left: 0, height: '50%' },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
});
