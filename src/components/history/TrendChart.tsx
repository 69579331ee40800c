import { area, curveMonotoneX, line } from 'd3-shape';
import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors, spacing } from '../../config/theme';
import { calculateTrendGeometry } from '../../utils/trendGeometry';
import { AppText } from '../AppText';

const HEIGHT = 104;
/** Leaves room for the dots and centers the axis labels on the grid lines. */
const INSET = 8;
const MAX_DOT_COUNT = 12;

interface TrendChartProps {
  /** Two or more scores, oldest first. */
  scores: number[];
  label: string;
}

export function TrendChart({ scores, label }: TrendChartProps): ReactElement {
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const { axisMinimum, axisMaximum, points } = calculateTrendGeometry(scores);
  const positions = points.map(({ x, y }): [number, number] => [
    INSET + x * (width - 2 * INSET),
    INSET + y * (HEIGHT - 2 * INSET),
  ]);
  const dotPositions = positions.length > MAX_DOT_COUNT ? positions.slice(-1) : positions;
  const areaPath = area()
    .curve(curveMonotoneX)
    .y0(HEIGHT - INSET)
    .y1(position => position[1])(positions);

  return (
    <View accessible role="img" aria-label={`${label}: ${scores.join(', ')}`} style={styles.chart}>
      <View style={styles.axis}>
        <AppText variant="micro" color="textMuted">
          {axisMaximum}
        </AppText>
        <AppText variant="micro" color="textMuted">
          {axisMinimum}
        </AppText>
      </View>
      <View style={styles.plot} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.accent} stopOpacity={0.32} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {[INSET, HEIGHT / 2, HEIGHT - INSET].map(y => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />
          ))}
          <Path d={areaPath ?? ''} fill={`url(#${gradientId})`} />
          <Path
            d={line().curve(curveMonotoneX)(positions) ?? ''}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
          {dotPositions.map(([x, y], index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={4}
              fill={colors.card}
              stroke={colors.accent}
              strokeWidth={2}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT, flexDirection: 'row', gap: spacing.sm },
  axis: { justifyContent: 'space-between', alignItems: 'flex-end' },
  plot: { flex: 1 },
});
