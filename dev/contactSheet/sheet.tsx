// The page that render.ts bundles: every illustration, in one section for each output file.
import type { CSSProperties, ReactElement, ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { illustrationIds } from '../../src/assets/illustrations/matches';
import { photoExampleNames } from '../../src/assets/illustrations/photoExamples';
import { sceneNames } from '../../src/assets/illustrations/scenes';
import { HeadIllustration } from '../../src/components/illustrations/HeadIllustration';
import { LogoMark } from '../../src/components/illustrations/LogoMark';
import { MatchIllustration } from '../../src/components/illustrations/MatchIllustration';
import { PhotoExample } from '../../src/components/illustrations/PhotoExample';
import { SceneIllustration } from '../../src/components/illustrations/SceneIllustration';
import { ShapeIcon } from '../../src/components/illustrations/ShapeIcon';
import { FACE_SHAPES } from '../../src/types/scan';

const tileSize = 150;

const sectionStyle: CSSProperties = {
  display: 'grid',
  gridTemplateColumns: `repeat(10, ${tileSize}px)`,
  gap: 12,
  padding: 12,
  width: 'max-content',
  background: '#131313',
  color: '#B8B8B8',
  font: '11px sans-serif',
};

function renderTile(caption: string, picture: ReactNode): ReactElement {
  return (
    <div key={caption}>
      {picture}
      {caption}
    </div>
  );
}

function ContactSheet(): ReactElement {
  return (
    <>
      {FACE_SHAPES.map(shape => (
        <section key={shape} id={`matches-${shape}`} style={sectionStyle}>
          {renderTile(`${shape} icon`, <ShapeIcon shape={shape} size={48} />)}
          {renderTile(shape, <HeadIllustration shape={shape} size={tileSize} />)}
          {illustrationIds.map(id =>
            renderTile(id, <MatchIllustration illustrationId={id} shape={shape} size={tileSize} />),
          )}
        </section>
      ))}
      <section id="scenes" style={sectionStyle}>
        {renderTile('logo', <LogoMark size={tileSize} />)}
        {sceneNames.map(name =>
          renderTile(name, <SceneIllustration name={name} size={tileSize} />),
        )}
        {photoExampleNames.map(name =>
          renderTile(name, <PhotoExample name={name} size={tileSize} />),
        )}
      </section>
    </>
  );
}

createRoot(document.body).render(<ContactSheet />);
