title: Cheekbone contour
aliases: [contour, contouring, cheek contour, cheekbone contour]
tags:
  styleExpression: neutral
bestFor: [round]
favoredTraits: [straight-sides, short-face]
reasons:
  oval: A light shadow brings out the cheekbones an oval already has.
  round: A shadow under the cheekbones gives a round face structure.
  square: A curved shadow separates a square’s cheeks from its jaw.
  oblong: Kept level, the shadow cuts across an oblong’s length.
cautions:
  diamond: Deep contour can make a diamond’s cheeks look hollow. Blush alone is enough.
adjustments:
  straight-sides: add a touch of highlight above the shadow
  long-face: keep the line nearly level
  short-face: aim the line at the corner of your mouth
detail:
  - heading: Where it goes
    isOrdered: true
    paragraphs:
      - Feel for the hollow under your cheekbone.
      - Draw from the middle of your ear toward your mouth, stopping below the outer corner of your eye.
      - Blend upward, then check it in daylight.
  - heading: What to use
    paragraphs:
      - A matte, neutral shade one or two steps deeper than your skin. Cream suits dry skin and powder suits oily.
