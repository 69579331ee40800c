import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../config/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHabitForm, type HabitForm, type HabitQuestion } from '../../hooks/useHabitForm';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Divider } from '../Divider';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { HabitTitleField, HabitWeekdaysField } from './HabitFields';
import { SwitchRow } from './SwitchRow';

interface HabitEditorProps {
  /** An ID that no habit has creates a habit. */
  habitId: string;
  isVisible: boolean;
  onClose: () => void;
}

const QUESTIONS: Record<
  HabitQuestion,
  Record<'title' | 'message' | 'cancel' | 'confirm', string>
> = {
  discard: {
    title: 'Discard changes?',
    message: 'What you entered hasn’t been saved.',
    cancel: 'Keep editing',
    confirm: 'Discard',
  },
  delete: {
    title: 'Delete this habit?',
    message: 'It leaves your list. Past days and your streak stay as they are.',
    cancel: 'Cancel',
    confirm: 'Delete',
  },
};

function EditorFields({ form }: { form: HabitForm }): ReactElement {
  return (
    <>
      {form.writeStatus === 'failed' && (
        <Notice
          icon="alert-circle-outline"
          tone="error"
          message="That wasn’t saved. Free up some space on your phone and try again."
        />
      )}
      <HabitTitleField form={form} />
      <HabitWeekdaysField form={form} />
      {form.habit && (
        <>
          <Divider />
          <SwitchRow
            icon="pause"
            title="Pause habit"
            detail="Won’t affect your streak"
            isOn={!form.draft.active}
            onToggle={() => form.changeDraft({ active: !form.draft.active })}
          />
          <ListRow
            icon="trash-can-outline"
            tone="error"
            title="Delete habit"
            onPress={() => form.ask('delete')}
          />
        </>
      )}
    </>
  );
}

/** Asks its questions inside the sheet, since iOS cannot present two sibling modals at once. */
export function HabitEditor({ habitId, isVisible, onClose }: HabitEditorProps): ReactElement {
  const form = useHabitForm(habitId, onClose);
  const question = form.question && QUESTIONS[form.question];
  const isWriting = form.writeStatus === 'writing';
  const footer = question ? (
    <View style={styles.answers}>
      <Button
        variant="secondary"
        label={question.cancel}
        onPress={() => form.ask(null)}
        style={styles.answer}
      />
      <Button
        variant="destructive"
        label={question.confirm}
        isLoading={isWriting}
        onPress={form.confirm}
        style={styles.answer}
      />
    </View>
  ) : (
    <Button label="Save habit" isLoading={isWriting} onPress={form.save} />
  );
  useAnnouncement(question && `${question.title} ${question.message}`);

  return (
    <Sheet
      title={question?.title ?? (form.habit ? 'Edit habit' : 'New habit')}
      isVisible={isVisible}
      onDismiss={form.dismiss}
      footer={footer}
    >
      {question ? <AppText role="alert">{question.message}</AppText> : <EditorFields form={form} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  answer: { flexGrow: 1, minWidth: 120 },
});
