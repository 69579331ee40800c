title: Curly shag with bangs
aliases: [curly shag, curly bangs, curly wolf cut, curly mullet]
tags:
  hairTextures: [curly, coily]
  hairLengths: [medium]
  styleExpression: neutral
bestFor: [oblong, triangle]
favoredTraits: [long-face, narrow-forehead]
reasons:
  square: Rounded layers soften a square face at both temple and jaw.
  heart: Airy bangs veil a heart shape’s forehead.
  diamond: Bangs and temple curls widen a diamond’s forehead.
  oblong: Curly bangs and full sides shorten an oblong face.
  triangle: High layers lift the volume away from a triangle’s jaw.
adjustments:
  long-face: let the bangs land on your brows
  short-face: keep the bangs light and the crown high
  narrow-forehead: carry the bangs out to your temples
detail:
  - heading: What to ask for
    paragraphs:
      - “A shoulder-length curly shag, cut dry, with round layers from the cheekbones and bangs that reach my brows after they spring up.”
  - heading: How to style it
    paragraphs:
      - Apply cream and gel to wet hair, coil the bangs around a finger and diffuse upright.
  - heading: Upkeep
    paragraphs:
      - Trim every 10 to 12 weeks and the bangs every 5.
