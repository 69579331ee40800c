import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MEASUREMENT_LABELS, SCORE_LABELS } from '../../config/labels';
import { spacing } from '../../config/theme';
import { MEASUREMENT_NAMES, SCORE_NAMES, type Scan } from '../../types/scan';
import { formatMeasurement } from '../../utils/format';
import { calculateScoreChange } from '../../utils/scoreChange';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Footnote } from '../Footnote';
import { Notice } from '../Notice';
import { Section } from '../Section';
import { ComparedScan } from './ComparedScan';
import { ComparisonRow } from './ComparisonRow';

interface ComparisonProps {
  older: Scan;
  newer: Scan;
}

export function Comparison({ older, newer }: ComparisonProps): ReactElement {
  const { width } = useWindowDimensions();
  const thumbnailSize = Math.floor((width - 2 * spacing.screen - spacing.md) / 2);
  return (
    <>
      <View style={styles.scans}>
        <ComparedScan scan={older} size={thumbnailSize} />
        <ComparedScan scan={newer} size={thumbnailSize} />
      </View>
      {older.modelVersion !== newer.modelVersion && (
        <Notice
          icon="update"
          tone="info"
          title="Measured with different versions"
          message="We updated the analysis between these scans, so some of the difference may come from us, not from you."
        />
      )}
      <Section title="Scores">
        <Card>
          {SCORE_NAMES.map((name, index) => (
            <Fragment key={name}>
              {index > 0 && <Divider />}
              <ComparisonRow
                label={SCORE_LABELS[name]}
                olderValue={String(older.scores[name])}
                newerValue={String(newer.scores[name])}
                change={calculateScoreChange(older, newer, name)}
              />
            </Fragment>
          ))}
        </Card>
        <Footnote
          icon="information-outline"
          text="Light and expression move every score a little. “No clear change” means a retake alone could explain the difference."
        />
      </Section>
      <Section title="Measurements">
        <Card>
          {MEASUREMENT_NAMES.map((name, index) => (
            <Fragment key={name}>
              {index > 0 && <Divider />}
              <ComparisonRow
                label={MEASUREMENT_LABELS[name]}
                olderValue={formatMeasurement(name, older.measurements[name])}
                newerValue={formatMeasurement(name, newer.measurements[name])}
              />
            </Fragment>
          ))}
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  scans: { flexDirection: 'row', justifyContent: 'space-between' },
});
