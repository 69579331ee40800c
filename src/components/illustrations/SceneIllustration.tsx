import { memo, type ReactElement } from 'react';

import { drawScene, type SceneName } from '../../assets/illustrations/scenes';
import { Artwork } from './Artwork';

export type { SceneName };

interface SceneIllustrationProps {
  name: SceneName;
  size: number;
}

/** The picture for an onboarding panel, an empty state or an error, on a transparent square. */
export const SceneIllustration = memo(function SceneIllustrationView({
  name,
  size,
}: SceneIllustrationProps): ReactElement {
  return <Artwork layers={drawScene(name)} size={size} />;
});
