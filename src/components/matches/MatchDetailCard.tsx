import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import type { Recommendation } from '../../types/matches';
import { AppText } from '../AppText';
import { Card } from '../Card';

interface MatchDetailCardProps {
  section: Recommendation['detail'][number];
}

export function MatchDetailCard({ section }: MatchDetailCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="cardTitle" role="heading">
        {section.heading}
      </AppText>
      {section.paragraphs.map((paragraph, index) => (
        <View key={paragraph} style={styles.paragraph}>
          {section.isOrdered && (
            <AppText variant="button" color="accent" style={styles.stepNumber}>
              {index + 1}
            </AppText>
          )}
          <AppText style={styles.text}>{paragraph}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  paragraph: { flexDirection: 'row', gap: spacing.sm },
  stepNumber: { minWidth: spacing.lg },
  text: { flex: 1 },
});
