import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useScanNavigation } from '../../hooks/useScanNavigation';
import { useServices } from '../../hooks/useServices';
import type { ScanFailure } from '../../types/photo';
import { describeScanFailure, isDailyLimit } from '../../utils/scanFailure';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { RetakeAdvice } from './RetakeAdvice';

interface AnalysisFailureProps {
  failure: ScanFailure;
}

export function AnalysisFailure({ failure }: AnalysisFailureProps): ReactElement {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { reopenSource, isLibraryOpen } = useScanNavigation();
  const [failedAt] = useState(() => clock.getNow());
  const { picture, title, message } = describeScanFailure(failure, failedAt);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const action = isDailyLimit(failure) ? (
    <Button label="Done" onPress={() => navigation.dispatch(StackActions.popToTop())} />
  ) : (
    <Button label="Retry" icon="refresh" isLoading={isLibraryOpen} onPress={reopenSource} />
  );
  return (
    <Screen footer={action}>
      {'scene' in picture ? (
        <EmptyState scene={picture.scene} title={title} message={message} />
      ) : (
        <RetakeAdvice example={picture.example} title={title} message={message} />
      )}
      <AppText variant="caption" isCentered>
        No scan was used, and Ovalo kept no photo.
      </AppText>
    </Screen>
  );
}
