import type { ReactElement } from 'react';

import { gradients } from '../../config/theme';
import { useStartScan } from '../../hooks/useStartScan';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectLatestScan } from '../../store/slices/scansSlice';
import { buildPlan } from '../../store/thunks/planThunks';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { GradientFill } from '../GradientFill';

export function BuildPlanCard(): ReactElement {
  const dispatch = useAppDispatch();
  const startScan = useStartScan();
  const hasScan = useAppSelector(selectLatestScan) !== undefined;
  return (
    <Card>
      <GradientFill colors={gradients.glow} direction="diagonal" />
      <EmptyState
        scene="emptyPlan"
        title={hasScan ? 'Your result is ready' : 'A plan made for you'}
        message={`${hasScan ? 'Turn it into' : 'One scan builds'} a skincare routine, daily habits and four programs.`}
      >
        {hasScan ? (
          <Button label="Build my plan" onPress={() => dispatch(buildPlan())} />
        ) : (
          <Button label="Scan to build a plan" icon="camera-outline" onPress={startScan} />
        )}
      </EmptyState>
    </Card>
  );
}
