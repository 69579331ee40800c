import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useIsCompactScreen } from '../../hooks/useIsCompactScreen';
import { AppText } from '../AppText';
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
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.examples}>
        <CaptionedExample name={example} caption="Not this" isGood={false} size={size} />
        <CaptionedExample name="facingCamera" caption="Like this" isGood size={size} />
      </View>
      <View style={styles.text}>
        <AppText variant={isCompact ? 'title' : 'headline'} role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.section },
  examples: { flexDirection: 'row', gap: spacing.md },
  text: { maxWidth: 330, gap: spacing.sm },
});
