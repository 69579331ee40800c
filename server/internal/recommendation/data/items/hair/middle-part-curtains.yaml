title: Middle-part curtains
aliases: [curtains, curtain haircut, middle part, middle parting, two block, eboy hair]
tags:
  hairTextures: [straight, wavy]
  hairLengths: [medium]
  styleExpression: neutral
bestFor: [heart, oblong]
favoredTraits: [long-face, wide-forehead]
reasons:
  oval: An oval takes a center part easily, and the arcs frame the eyes.
  square: Two curved sweeps hide the corners of a square hairline.
  heart: The curtains cover the outer edges of a heart shape’s forehead.
  oblong: Hair that opens at the cheekbones gives an oblong face width.
  triangle: Arcs that swell at the temples broaden the top of a triangle.
cautions:
  round: Curtains end at the widest part of a round face. Grow them past the chin, or part off-center.
adjustments:
  long-face: keep the roots flat and flick the ends out
  short-face: dry the roots upward
  wide-cheekbones: let the front end just below your cheekbones
detail:
  - heading: What to ask for
    paragraphs:
      - "“Curtains with a middle part: 5 to 6 in (13 to 15 cm) at the front, lightly layered, with scissor-cut sides and a tapered neck.”"
  - heading: How to style it
    paragraphs:
      - Part it wet. Blow-dry each side up and away from your face, then smooth on a little light cream.
  - heading: Upkeep
    paragraphs:
      - Trim every 6 to 8 weeks.
