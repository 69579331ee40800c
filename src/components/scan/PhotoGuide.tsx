import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../config/theme';
import { AppText } from '../AppText';
import type { PhotoExampleName } from '../illustrations/PhotoExample';
import { CaptionedExample } from './CaptionedExample';

const COLUMN_COUNT = 3;

interface ExampleGroup {
  title: string;
  isGood: boolean;
  examples: [PhotoExampleName, caption: string][];
}

const EXAMPLE_GROUPS: ExampleGroup[] = [
  {
    title: 'Works best',
    isGood: true,
    examples: [
      ['facingCamera', 'Straight on'],
      ['evenLight', 'Even light'],
      ['hairBack', 'Hair back'],
    ],
  },
  {
    title: 'Hard to measure',
    isGood: false,
    examples: [
      ['turnedAway', 'Turned away'],
      ['faceCovered', 'Face covered'],
      ['twoPeople', 'Two people'],
    ],
  },
];

function ExampleRow({ title, isGood, examples }: ExampleGroup): ReactElement {
  const { width } = useWindowDimensions();
  const size = Math.floor(
    (width - 2 * spacing.screen - (COLUMN_COUNT - 1) * spacing.md) / COLUMN_COUNT,
  );
  return (
    <View style={styles.group}>
      <AppText variant="cardTitle" role="heading">
        {title}
      </AppText>
      <View style={styles.row}>
        {examples.map(([name, caption]) => (
          <CaptionedExample key={name} name={name} caption={caption} isGood={isGood} size={size} />
        ))}
      </View>
    </View>
  );
}

/** Three good and three bad examples of a selfie. */
export function PhotoGuide(): ReactElement {
  return (
    <>
      {EXAMPLE_GROUPS.map(group => (
        <ExampleRow key={group.title} {...group} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm, marginVertical: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
});
