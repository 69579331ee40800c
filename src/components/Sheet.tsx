import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../config/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { ScreenFooter } from './ScreenFooter';

interface SheetProps extends OverlayProps {
  children: ReactNode;
  footer?: ReactNode;
}

/** A bottom sheet that stays above the keyboard. It covers toasts, so show errors inside it. */
export function Sheet({ children, footer, ...overlayProps }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = footer ? spacing.sm : insets.bottom + spacing.screen;
  return (
    <Overlay position="bottom" {...overlayProps}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.screen }]}
      >
        <View style={styles.sheet}>
          <View style={styles.header}>
            <AppText variant="title" role="heading" style={styles.title}>
              {overlayProps.title}
            </AppText>
            <IconButton icon="close" label="Close" onPress={overlayProps.onDismiss} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
          {footer && <ScreenFooter>{footer}</ScreenFooter>}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingLeft: spacing.screen,
  },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.screen },
});
