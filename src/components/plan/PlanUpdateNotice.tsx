import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../config/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnappliedScan } from '../../store/selectors/plan';
import { toastShown } from '../../store/slices/toastSlice';
import { buildPlan } from '../../store/thunks/planThunks';
import { formatDate } from '../../utils/format';
import { Button } from '../Button';
import { Notice } from '../Notice';

export function PlanUpdateNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const scan = useAppSelector(selectUnappliedScan);
  if (!scan) {
    return null;
  }

  async function updatePlan(): Promise<void> {
    if (await dispatch(buildPlan())) {
      dispatch(toastShown({ tone: 'success', title: 'Plan updated' }));
    }
  }

  return (
    <Notice
      icon="creation"
      tone="accent"
      title="You have a newer scan"
      message={`Use your result from ${formatDate(scan.createdAt)}. Your habits, streak and progress stay.`}
    >
      <Button
        variant="secondary"
        isCompact
        label="Update plan"
        onPress={updatePlan}
        style={styles.action}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
