import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { WEEKDAY_LABELS } from '../../config/plan/labels';
import { MAX_HABIT_TITLE_CODE_UNITS, MAX_HABIT_TITLE_LENGTH } from '../../config/plan/limits';
import { colors, getMaxFontScale, radii, sizes, spacing, typography } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { HabitForm } from '../../hooks/useHabitForm';
import { WEEKDAYS, type Weekday } from '../../types/plan';
import { formatWeekdays } from '../../utils/habitAgenda';
import { countTitleCharacters } from '../../utils/habitValidation';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface FieldProps {
  form: HabitForm;
}

function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <AppText variant="detail" color="error" role="alert">
      {message}
    </AppText>
  );
}

export function HabitTitleField({ form }: FieldProps): ReactElement {
  const characterCount = countTitleCharacters(form.draft.title);
  const isTooLong = characterCount > MAX_HABIT_TITLE_LENGTH;
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label">Name</AppText>
        <AppText variant="caption" color={isTooLong ? 'error' : 'textMuted'}>
          {characterCount}/{MAX_HABIT_TITLE_LENGTH}
        </AppText>
      </View>
      <TextInput
        aria-label="Habit name"
        value={form.draft.title}
        onChangeText={title => form.changeDraft({ title })}
        onSubmitEditing={form.save}
        autoFocus={!form.habit}
        placeholder="Like “Stretch for two minutes”"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        returnKeyType="done"
        maxLength={MAX_HABIT_TITLE_CODE_UNITS}
        maxFontSizeMultiplier={getMaxFontScale(typography.body.fontSize)}
        style={[styles.input, Boolean(form.errors.title) && styles.invalidInput]}
      />
      <FieldError message={form.errors.title} />
    </View>
  );
}

export function HabitWeekdaysField({ form }: FieldProps): ReactElement {
  const { weekdays } = form.draft;

  function toggleWeekday(weekday: Weekday): void {
    const others = weekdays.filter(other => other !== weekday);
    form.changeDraft({ weekdays: weekdays.includes(weekday) ? others : [...others, weekday] });
  }

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="label">Repeat</AppText>
        <AppText variant="caption">{formatWeekdays(weekdays)}</AppText>
      </View>
      <View style={styles.weekdays}>
        {WEEKDAYS.map(weekday => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={WEEKDAY_LABELS[weekday]}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              style={styles.weekdayTarget}
            >
              <View style={[styles.weekday, isSelected && styles.selectedWeekday]}>
                <AppText variant="micro" color={isSelected ? 'textOnAccent' : 'text'}>
                  {WEEKDAY_LABELS[weekday].slice(0, 2)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={form.errors.weekdays} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  // No line height: on iOS it shifts the text of a single-line input.
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.control,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  invalidInput: { borderColor: colors.error },
  // Seven 44 pt targets need part of the sheet's margin on a 320 pt screen.
  weekdays: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -spacing.xs },
  weekdayTarget: {
    flex: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  weekday: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.control,
  },
  selectedWeekday: { backgroundColor: colors.text },
});
