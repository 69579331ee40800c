import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAllHabits } from '../../store/slices/planSlice';
import { addTemplateHabits } from '../../store/thunks/habitThunks';
import type { HabitTemplate } from '../../types/planContent';
import { isTemplateAdded } from '../../utils/planContent';
import { Badge } from '../Badge';
import { Button } from '../Button';

interface AddHabitButtonProps {
  template: HabitTemplate;
}

/** Becomes a confirmation once the user has the habit. */
export function AddHabitButton({ template }: AddHabitButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const isAdded = useAppSelector(state => isTemplateAdded(template, selectAllHabits(state)));
  if (isAdded) {
    return <Badge icon="check" tone="success" label="In your habits" />;
  }
  return (
    <Button
      variant="secondary"
      isCompact
      icon="plus"
      label="Add to my habits"
      accessibilityLabel={`Add to my habits: ${template.title}`}
      onPress={() => dispatch(addTemplateHabits([template]))}
    />
  );
}
