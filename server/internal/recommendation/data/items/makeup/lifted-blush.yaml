title: Lifted blush
aliases: [lifted blush, blush, blusher, blush draping, draping]
tags:
  styleExpression: feminine
bestFor: [round, oval, triangle]
favoredTraits: [short-face, straight-sides]
reasons:
  oval: Color along the cheekbones follows an oval’s natural line.
  round: A diagonal sweep gives a round face lift and length.
  square: A soft upward sweep draws the eye above a square jaw.
  triangle: Blush carried to the temples widens the top of a triangle.
cautions:
  oblong: A steep diagonal lengthens an oblong face. Sweep it straight across.
adjustments:
  short-face: make the angle a little steeper
  long-face: keep the angle shallow
  wide-cheekbones: blend on top of the bone, not beyond it
detail:
  - heading: Where it goes
    isOrdered: true
    paragraphs:
      - With your face relaxed, dot blush on the cheekbone below the outer corner of your eye.
      - Blend up toward the temple, staying two fingers from your nose.
      - Build a second thin layer only if you need it.
  - heading: What to use
    paragraphs:
      - Cream on dry skin, powder on oily skin.
