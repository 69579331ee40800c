import type { ReactElement } from 'react';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Footnote } from '../components/Footnote';
import { MeasurementsSection } from '../components/result/MeasurementsSection';
import { ResultHero } from '../components/result/ResultHero';
import { ResultSummary } from '../components/result/ResultSummary';
import { ScoresSection } from '../components/result/ScoresSection';
import { ButtonRow } from '../components/scan/ButtonRow';
import { Screen } from '../components/Screen';
import { DISCLAIMER } from '../config/labels';
import { useExclusiveTask } from '../hooks/useExclusiveTask';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectScanById } from '../store/slices/scansSlice';
import { buildPlan } from '../store/thunks/planThunks';
import type { RootScreenProps } from '../types/navigation';
import { formatDate } from '../utils/format';

export function ResultScreen({ navigation, route }: RootScreenProps<'Result'>): ReactElement {
  const dispatch = useAppDispatch();
  const { scanId } = route.params;
  const scan = useAppSelector(state => selectScanById(state, scanId));

  const [openPlan] = useExclusiveTask(async () => {
    if (await dispatch(buildPlan())) {
      navigation.popTo('Tabs', { screen: 'Plan' });
    }
  });

  if (!scan) {
    return (
      <Screen footer={<Button label="Go back" onPress={navigation.goBack} />}>
        <EmptyState
          scene="emptyHistory"
          title="This scan was deleted"
          message="Your other scans are in History."
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={formatDate(scan.createdAt)}
      footer={
        <ButtonRow>
          <Button label="Build plan" variant="secondary" onPress={openPlan} />
          <Button label="See matches" onPress={() => navigation.navigate('Matches', { scanId })} />
        </ButtonRow>
      }
    >
      <ResultHero scan={scan} />
      <ResultSummary scan={scan} />
      <MeasurementsSection scan={scan} />
      <ScoresSection scan={scan} />
      <Footnote icon="information-outline" text={DISCLAIMER} />
    </Screen>
  );
}
