import { useCallback, useState } from 'react';

import type { Habit } from '../types/plan';
import { useServices } from './useServices';

interface EditorState {
  /** Changes each time the editor opens, so that it starts from the stored habit. */
  key: string;
  habitId: string;
  isVisible: boolean;
}

export interface HabitEditorControls {
  /** Null until the editor first opens. */
  editor: EditorState | null;
  /** Without `habit`, the editor creates one. */
  openEditor: (habit?: Habit) => void;
  closeEditor: () => void;
}

export function useHabitEditor(): HabitEditorControls {
  const { device } = useServices();
  const [editor, setEditor] = useState<EditorState | null>(null);

  const openEditor = useCallback(
    (habit?: Habit) => {
      const key = device.createUuid();
      setEditor({ key, habitId: habit?.id ?? key, isVisible: true });
    },
    [device],
  );

  return {
    editor,
    openEditor,
    closeEditor: () => setEditor(current => current && { ...current, isVisible: false }),
  };
}
