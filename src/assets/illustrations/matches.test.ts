import { readdirSync } from 'node:fs';
import path from 'node:path';

import { FACE_SHAPES } from '../../types/scan';
import type { Layer } from './layers';
import { drawMatch, drawPlainHead, illustrationIds } from './matches';

const catalogDirectory = path.join(__dirname, '../../../server/internal/recommendation/data/items');

/** Each layer becomes one native view, and a screen of matches mounts about a dozen pictures. */
const maxLayerCount = 40;

function listCatalogIds(): string[] {
  return readdirSync(catalogDirectory, { recursive: true, encoding: 'utf8' })
    .filter(filePath => filePath.endsWith('.yaml'))
    .map(filePath => path.basename(filePath, '.yaml'));
}

function countLayers(layers: Layer[]): number {
  return layers.reduce(
    (count, layer) => count + 1 + ('children' in layer ? countLayers(layer.children) : 0),
    0,
  );
}

function countDistinctDrawings(drawings: Layer[][]): number {
  return new Set(drawings.map(drawing => JSON.stringify(drawing))).size;
}

describe('drawMatch', () => {
  it("has a drawing for exactly the items in the server's catalog", () => {
    expect([...illustrationIds].sort()).toEqual(listCatalogIds().sort());
  });

  it('draws each item differently from every other item and from the plain head', () => {
    const drawings = [drawPlainHead('oval'), ...illustrationIds.map(id => drawMatch(id, 'oval'))];

    expect(countDistinctDrawings(drawings)).toBe(drawings.length);
  });

  it.each(['french-bob', 'full-beard', 'round-frames', 'lifted-blush'])(
    'draws %s differently on each face shape',
    id => {
      const drawings = FACE_SHAPES.map(shape => drawMatch(id, shape));

      expect(countDistinctDrawings(drawings)).toBe(FACE_SHAPES.length);
    },
  );

  it.each(FACE_SHAPES)('produces only finite coordinates on the %s shape', shape => {
    const invalidIds = illustrationIds.filter(id =>
      /NaN|Infinity|undefined/.test(JSON.stringify(drawMatch(id, shape))),
    );

    expect(invalidIds).toEqual([]);
  });

  it('stays within the layer limit', () => {
    const oversizedIds = illustrationIds.filter(
      id => countLayers(drawMatch(id, 'oval')) > maxLayerCount,
    );

    expect(oversizedIds).toEqual([]);
  });

  it('draws the plain head for an unknown id', () => {
    expect(drawMatch('unknown-style', 'heart')).toEqual(drawPlainHead('heart'));
  });
});
