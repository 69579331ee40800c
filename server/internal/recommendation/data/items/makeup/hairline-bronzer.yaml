title: Hairline bronzer
aliases: [bronzer, bronzing, forehead contour, temple contour]
tags:
  skinTypes: [normal, oily, combination]
  styleExpression: neutral
bestFor: [heart, oblong]
favoredTraits: [wide-forehead, long-face]
reasons:
  oval: A soft halo warms an oval without reshaping it.
  square: Bronzer on the upper corners rounds a square hairline.
  heart: Warmth at the temples narrows a heart shape’s forehead.
  oblong: Shade along the hairline takes length off an oblong face.
cautions:
  diamond: Shading the temples narrows the top of a diamond. Highlight them instead.
  triangle: Dark temples narrow a triangle’s forehead. Keep them bright.
adjustments:
  wide-forehead: focus on the outer corners
  long-face: bring the color 1 in (2.5 cm) down from your hairline
  short-face: leave the top center bare
detail:
  - heading: Where it goes
    isOrdered: true
    paragraphs:
      - Swirl a large brush in bronzer and tap off the excess.
      - Buff from each temple along the hairline, right into the roots.
      - Dust what is left over your cheekbones.
  - heading: What to use
    paragraphs:
      - A matte powder one or two shades warmer than your skin. It also takes down shine.
