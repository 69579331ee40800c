import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MEASUREMENT_LABELS } from '../../config/labels';
import { colors, radii, spacing } from '../../config/theme';
import { MEASUREMENT_NAMES, type MeasurementName, type Scan } from '../../types/scan';
import { describeMeasurement, TYPICAL_BAND_FRACTION } from '../../utils/typicalRange';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Section } from '../Section';
import { MeasurementFigure } from './MeasurementFigure';

const MARKER_SIZE = 14;
/** Below this, a large figure would push the longest label's value onto a second line. */
const LARGE_FIGURE_MIN_SCREEN_WIDTH = 375;

interface MeasurementsSectionProps {
  scan: Scan;
}

interface MeasurementRowProps extends MeasurementsSectionProps {
  name: MeasurementName;
}

function MeasurementRow({ scan, name }: MeasurementRowProps): ReactElement {
  const figureSize = useWindowDimensions().width < LARGE_FIGURE_MIN_SCREEN_WIDTH ? 56 : 80;
  const { valueText, lowText, highText, positionText, markerFraction } = describeMeasurement(
    name,
    scan.measurements[name],
    scan.typicalRanges[name],
  );
  return (
    <View
      accessible
      role="group"
      aria-label={`${MEASUREMENT_LABELS[name]}: ${valueText}. ${positionText}. The typical range is ${lowText} to ${highText}.`}
      style={styles.row}
    >
      <MeasurementFigure scan={scan} name={name} size={figureSize} />
      <View style={styles.details}>
        <View style={styles.labels}>
          <AppText variant="label" style={styles.label}>
            {MEASUREMENT_LABELS[name]}
          </AppText>
          <AppText variant="section">{valueText}</AppText>
        </View>
        <View style={styles.scale}>
          <View style={styles.track}>
            <View style={styles.typicalBand} />
          </View>
          <View style={[styles.marker, { left: `${markerFraction * 100}%` }]} />
        </View>
        <View style={styles.labels}>
          <AppText variant="caption" color="textBody" style={styles.label}>
            {positionText}
          </AppText>
          <AppText variant="caption">{`${lowText}–${highText}`}</AppText>
        </View>
      </View>
    </View>
  );
}

export function MeasurementsSection({ scan }: MeasurementsSectionProps): ReactElement {
  return (
    <Section title="Measurements" subtitle="The band marks the typical range.">
      <Card>
        {MEASUREMENT_NAMES.map((name, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <MeasurementRow scan={scan} name={name} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { maxWidth: '100%' },
  scale: { height: MARKER_SIZE, justifyContent: 'center' },
  track: {
    height: 6,
    alignItems: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.control,
  },
  typicalBand: {
    flex: 1,
    width: `${TYPICAL_BAND_FRACTION * 100}%`,
    borderRadius: radii.capsule,
    backgroundColor: colors.borderStrong,
  },
  marker: {
    position: 'absolute',
    top: 0,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.capsule,
    backgroundColor: colors.accent,
  },
});
