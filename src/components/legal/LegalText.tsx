import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gradients, spacing } from '../../config/theme';
import type { LegalDocument } from '../../types/legal';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { GradientFill } from '../GradientFill';
import { IconDisc } from '../IconDisc';
import { Section } from '../Section';

interface LegalTextProps {
  document: LegalDocument;
}

export function LegalText({ document }: LegalTextProps): ReactElement {
  return (
    <>
      <Card style={styles.summary}>
        <GradientFill colors={gradients.glow} direction="diagonal" />
        <AppText variant="headline" role="heading">
          {document.headline}
        </AppText>
        {document.highlights.map(({ icon, text }) => (
          <View key={text} style={styles.highlight}>
            <IconDisc name={icon} />
            <AppText color="text" style={styles.highlightText}>
              {text}
            </AppText>
          </View>
        ))}
      </Card>
      {document.sections.map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.screen, gap: spacing.lg },
  highlight: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  highlightText: { flex: 1 },
});
