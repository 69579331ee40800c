title: Sun-kissed blush
aliases: [sun kissed blush, horizontal blush, sunburn blush, nose blush]
tags:
  styleExpression: feminine
bestFor: [oblong]
favoredTraits: [long-face, straight-sides]
reasons:
  oval: An oval has the length for a wide, outdoorsy flush.
  heart: Color across the center shifts focus down from a heart shape’s forehead.
  oblong: A band of color across the middle shortens an oblong face.
  triangle: A high, wide band broadens a triangle at the cheekbones.
cautions:
  round: A horizontal band widens a round face. Angle it toward the temples.
  diamond: Color out to the ears stretches a diamond’s widest line. Keep it central.
adjustments:
  long-face: carry the color almost to your ears
  short-face: keep the band narrow and high
  wide-cheekbones: fade the color before the widest point
detail:
  - heading: Where it goes
    isOrdered: true
    paragraphs:
      - Start under each pupil and blend straight out toward the middle of your ear.
      - Tap what is left over the bridge of your nose.
      - Soften the edges with a clean sponge.
  - heading: What to use
    paragraphs:
      - A sheer tint in warm rose, terracotta or berry.
