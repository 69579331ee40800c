import { render, screen } from '@testing-library/react-native';
import { ClipPath, G, LinearGradient, Path } from 'react-native-svg';

import { photoExampleNames } from '../../assets/illustrations/photoExamples';
import { sceneNames } from '../../assets/illustrations/scenes';
import { GlassesOverlay } from './GlassesOverlay';
import { HeadIllustration } from './HeadIllustration';
import { PhotoExample } from './PhotoExample';
import { SceneIllustration } from './SceneIllustration';
import { ShapeIcon } from './ShapeIcon';

const pupils = { leftPupil: { x: 0.25, y: 0.5 }, rightPupil: { x: 0.75, y: 0.5 } };
const pathDataPattern = /^M[MLQCZ\d. -]+$/;

function listInvalidPaths(): string[] {
  return screen
    .UNSAFE_getAllByType(Path)
    .map(element => String(element.props.d))
    .filter(pathData => !pathDataPattern.test(pathData));
}

it.each(sceneNames)('renders valid path data for the scene %s', name => {
  render(<SceneIllustration name={name} size={200} />);

  expect(listInvalidPaths()).toEqual([]);
});

it.each(photoExampleNames)('renders valid path data for the photo example %s', name => {
  render(<PhotoExample name={name} size={100} />);

  expect(listInvalidPaths()).toEqual([]);
});

it('gives each instance its own gradient and clip path ids', () => {
  render(
    <>
      <HeadIllustration shape="oval" size={100} />
      <HeadIllustration shape="oval" size={100} />
    </>,
  );

  const ids = [
    ...screen.UNSAFE_getAllByType(LinearGradient),
    ...screen.UNSAFE_getAllByType(ClipPath),
  ].map(element => element.props.id);
  expect(new Set(ids).size).toBe(ids.length);
});

it('hides a picture from screen readers', () => {
  render(<HeadIllustration shape="oval" size={100} />);

  expect(screen.root).toHaveProp('aria-hidden', true);
});

it('strokes a shape icon in the given color', () => {
  render(<ShapeIcon shape="heart" size={24} color="#FFD700" />);

  expect(screen.UNSAFE_getByType(Path).props.stroke).toBe('#FFD700');
});

describe('GlassesOverlay', () => {
  it("positions the frame in the photo's coordinates", () => {
    render(<GlassesOverlay illustrationId="round-frames" size={300} {...pupils} />);

    const transforms = screen.UNSAFE_getAllByType(G).map(element => element.props.transform);
    expect(transforms).toContainEqual(expect.stringContaining('translate(150 150) rotate(0)'));
  });

  it('draws nothing for an id that is not a frame', () => {
    render(<GlassesOverlay illustrationId="buzz-cut" size={300} {...pupils} />);

    expect(screen.UNSAFE_queryAllByType(Path)).toHaveLength(0);
  });
});
