import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenFooter } from './ScreenFooter';
import { screenStyles } from './screenStyles';

interface FullScreenErrorProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Replaces the whole app, so it depends on neither navigation nor the store. */
export function FullScreenError(props: FullScreenErrorProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[screenStyles.root, { paddingTop: insets.top }]}>
      <ScrollView contentContainerStyle={screenStyles.content}>
        <EmptyState scene="crash" title={props.title} message={props.message} />
      </ScrollView>
      <ScreenFooter>
        <Button label={props.actionLabel} onPress={props.onAction} />
      </ScreenFooter>
    </View>
  );
}
