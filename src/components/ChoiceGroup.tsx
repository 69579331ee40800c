import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../config/theme';
import { AppText } from './AppText';
import { Chip } from './Chip';

interface ChoiceGroupProps<Value extends string> {
  title: string;
  labels: Record<Value, string>;
  value: Value | null;
  onChange: (value: Value) => void;
  /** Adds a chip for no preference. */
  onClear?: () => void;
}

export function ChoiceGroup<Value extends string>({
  title,
  labels,
  value,
  onChange,
  onClear,
}: ChoiceGroupProps<Value>): ReactElement {
  return (
    <View style={styles.group}>
      <AppText variant="cardTitle">{title}</AppText>
      <View role="radiogroup" aria-label={title} style={styles.chips}>
        {onClear && (
          <Chip
            label="Any"
            accessibilityLabel={`Any ${title.toLowerCase()}`}
            isSelected={value === null}
            onPress={onClear}
          />
        )}
        {(Object.keys(labels) as Value[]).map(option => (
          <Chip
            key={option}
            label={labels[option]}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
