import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../config/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface SuggestedQuestionsProps {
  questions: string[];
  onAsk: (question: string) => void;
}

export function SuggestedQuestions({ questions, onAsk }: SuggestedQuestionsProps): ReactElement {
  return (
    <View style={styles.list}>
      {questions.map(question => (
        <Touchable
          key={question}
          aria-label={question}
          onPress={() => onAsk(question)}
          style={styles.question}
        >
          <AppText variant="label" color="textBody" style={styles.text}>
            {question}
          </AppText>
          <Icon name="arrow-top-right" size={16} color="accent" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  question: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1 },
});
