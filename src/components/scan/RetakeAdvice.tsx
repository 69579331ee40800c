import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { EmptyState } from '../EmptyState';
import type { PhotoExampleName } from '../illustrations/PhotoExample';
import { CaptionedExample } from './CaptionedExample';

interface RetakeAdviceProps {
  example: PhotoExampleName;
  title: string;
  message: string;
}

/** A drawing of the photo's fault beside a good example, and how to fix it. */
export function RetakeAdvice({ example, title, message }: RetakeAdviceProps): ReactElement {
  const isCompact = useIsCompactScreen();
  const size = isCompact ? 116 : 150;
  const examples = (
    <View aria-hidden style={styles.examples}>
      <CaptionedExample name={example} caption="Not this" isGood={false} size={size} />
      <CaptionedExample name="facingCamera" caption="Like this" isGood size={size} />
    </View>
  );
  return <EmptyState scene={examples} title={title} message={message} />;
}

const styles = StyleSheet.create({
  examples: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.md },
});
