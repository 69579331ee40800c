title: Blush on the apples
aliases: [apple blush, apples of the cheeks, cream blush, round blush]
tags:
  skinTypes: [normal, dry, combination, sensitive]
  styleExpression: feminine
bestFor: [square, diamond]
favoredTraits: [angular-jaw, wide-cheekbones]
reasons:
  oval: A centered flush makes an oval look fresh and rested.
  square: Round spots of color bring curves to a square face.
  heart: Blush set slightly low softens a heart shape’s taper.
  diamond: Color at the front of the cheeks draws a diamond’s width inward.
  oblong: Soft, round color fills out the middle of an oblong face.
cautions:
  round: Circles of color echo a round face. Start further out and blend upward.
adjustments:
  wide-cheekbones: stop at the outer corner of your eye
  long-face: make the spot wider than it is tall
  short-face: keep the circle small
detail:
  - heading: Where it goes
    isOrdered: true
    paragraphs:
      - Smile to find the fullest part of your cheek, then relax.
      - Tap on a dot of cream blush below your pupil, no lower than the tip of your nose.
      - Blend in small circles until there is no edge.
  - heading: What to use
    paragraphs:
      - A dewy cream or balm, applied before any powder.
