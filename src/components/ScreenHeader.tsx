import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title?: string;
  /** The leading button. Both kinds go back, as Android's back button does. */
  dismissal?: 'back' | 'close';
  headerAction?: ReactNode;
}

export function ScreenHeader({
  title,
  dismissal = 'back',
  headerAction,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <HeaderBar style={styles.header}>
      <IconButton
        icon={dismissal === 'back' ? 'chevron-left' : 'close'}
        label={dismissal === 'back' ? 'Back' : 'Close'}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {title && (
          <AppText variant="section" role="heading" isCentered numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.action}>{headerAction}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});
