import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  ClipPath,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';

import type {
  GradientPaint,
  GroupLayer,
  Layer,
  Paint,
  PathLayer,
} from '../../assets/illustrations/layers';

interface ArtworkProps {
  layers: Layer[];
  size: number;
  /** Defaults to the 200-unit square centered on the origin. */
  viewBox?: string;
}

function renderGradient(gradient: GradientPaint, id: string): ReactElement {
  if (gradient.kind === 'radial') {
    return (
      <RadialGradient key={id} id={id}>
        <Stop offset={0} stopColor={gradient.color} />
        <Stop offset={0.45} stopColor={gradient.color} stopOpacity={0.7} />
        <Stop offset={1} stopColor={gradient.color} stopOpacity={0} />
      </RadialGradient>
    );
  }
  const [x1, y1, x2, y2] = [...gradient.start, ...gradient.end].map(value => `${value * 100}%`);
  return (
    <LinearGradient key={id} id={id} x1={x1} y1={y1} x2={x2} y2={y2}>
      <Stop offset={0} stopColor={gradient.from} />
      <Stop offset={1} stopColor={gradient.to} stopOpacity={gradient.toOpacity ?? 1} />
    </LinearGradient>
  );
}

/** Converts layers to SVG elements and collects the gradients and clip paths that they reference. */
function renderLayers(
  layers: Layer[],
  idPrefix: string,
): { elements: ReactElement[]; definitions: ReactElement[] } {
  const definitions: ReactElement[] = [];

  function addDefinition(renderDefinition: (id: string) => ReactElement): string {
    const id = `${idPrefix}-${definitions.length}`;
    definitions.push(renderDefinition(id));
    return `url(#${id})`;
  }

  function resolvePaint(paint: Paint = 'none'): string {
    return typeof paint === 'string' ? paint : addDefinition(id => renderGradient(paint, id));
  }

  // Paint opacity, unlike element opacity, needs no offscreen buffer on a phone.
  function renderPath(layer: PathLayer, index: number): ReactElement {
    return (
      <Path
        key={index}
        d={layer.path}
        fill={resolvePaint(layer.fill)}
        fillOpacity={layer.opacity}
        stroke={resolvePaint(layer.stroke)}
        strokeOpacity={layer.opacity}
        strokeWidth={layer.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  }

  function renderGroup(layer: GroupLayer, index: number): ReactElement {
    const clipReference =
      layer.clipPath &&
      addDefinition(id => (
        <ClipPath key={id} id={id}>
          <Path d={layer.clipPath} />
        </ClipPath>
      ));
    return (
      <G key={index} transform={layer.transform} clipPath={clipReference} opacity={layer.opacity}>
        {layer.children.map(renderLayer)}
      </G>
    );
  }

  function renderLayer(layer: Layer, index: number): ReactElement {
    return 'children' in layer ? renderGroup(layer, index) : renderPath(layer, index);
  }

  return { elements: layers.map(renderLayer), definitions };
}

/** Renders a decorative square drawing that screen readers and touches ignore. */
export function Artwork({
  layers,
  size,
  viewBox = '-100 -100 200 200',
}: ArtworkProps): ReactElement {
  const { elements, definitions } = renderLayers(layers, useId());
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={size} height={size} viewBox={viewBox}>
        <Defs>{definitions}</Defs>
        {elements}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
