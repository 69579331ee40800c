title: Textured crop
aliases: [textured crop, french crop, crop, caesar cut, textured fringe]
tags:
  hairTextures: [straight, wavy, curly]
  hairLengths: [short]
  styleExpression: masculine
bestFor: [heart, diamond, oblong]
favoredTraits: [long-face, wide-forehead]
reasons:
  oval: A choppy fringe adds edge without hiding an oval’s outline.
  square: Broken-up texture relaxes the straight lines of a square face.
  heart: A piecey fringe breaks up the width of a heart shape’s forehead.
  diamond: A fringe cut wide fills out a diamond’s narrower forehead.
  oblong: The forward fringe shortens an oblong face and adds no height.
cautions:
  round: A flat, forward fringe shortens a round face. Push the same texture upward instead.
adjustments:
  long-face: let the fringe reach mid-forehead
  short-face: keep the fringe high and choppy
  wide-cheekbones: choose a low taper over a high fade
detail:
  - heading: What to ask for
    paragraphs:
      - "“A textured crop: 2 in (5 cm) on top, point-cut and worn forward, with an uneven fringe. A #3 on the sides with a low taper.”"
  - heading: How to style it
    paragraphs:
      - Dry it forward from the crown. Shake in texture powder or a little matte clay, and pinch the ends into pieces.
  - heading: Upkeep
    paragraphs:
      - Trim every 3 to 4 weeks, before the fringe loses its line.
