import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SHAPE_LABELS } from '../../config/labels';
import { PHOTO_WARNING_NOTICES } from '../../config/resultText';
import { spacing } from '../../config/theme';
import type { Scan } from '../../types/scan';
import { isBorderline } from '../../utils/confidence';
import { AppText } from '../AppText';
import { Notice } from '../Notice';

interface ResultSummaryProps {
  scan: Scan;
}

/** The explanation, and what qualifies it: a borderline shape and the photo's warnings. */
export function ResultSummary({ scan }: ResultSummaryProps): ReactElement {
  return (
    <>
      {isBorderline(scan) && (
        <Notice
          icon="scale-balance"
          tone="violet"
          title={`Borderline between ${SHAPE_LABELS[scan.faceShape]} and ${SHAPE_LABELS[scan.secondShape]}`}
          message="Your proportions sit between the two, so your matches draw on both."
        />
      )}
      <AppText style={styles.explanation}>{scan.explanation}</AppText>
      {scan.photoWarnings.map(warning => (
        <Notice key={warning} tone="warning" {...PHOTO_WARNING_NOTICES[warning]} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingVertical: spacing.xs },
});
