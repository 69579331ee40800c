import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { SceneIllustration } from '../illustrations/SceneIllustration';

interface NoHabitsCardProps {
  onAdd: () => void;
}

export function NoHabitsCard({ onAdd }: NoHabitsCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.row}>
        <SceneIllustration name="noHabits" size={80} />
        <View style={styles.text}>
          <AppText variant="section" role="heading">
            No habits yet
          </AppText>
          <AppText variant="detail">One small habit a day is enough to start a streak.</AppText>
        </View>
      </View>
      <Button variant="secondary" isCompact icon="plus" label="Add your own" onPress={onAdd} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: spacing.xxs },
});
