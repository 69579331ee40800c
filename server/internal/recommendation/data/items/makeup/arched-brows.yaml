title: Softly arched brows
aliases: [arched brows, arched eyebrows, brow arch, high arch]
tags:
  styleExpression: neutral
bestFor: [round]
favoredTraits: [short-face, angular-jaw]
reasons:
  oval: A gentle arch follows the top of an oval.
  round: A clear arch adds height and an angle to a round face.
  square: A curved arch softens the straight lines of a square.
  heart: A low, rounded arch softens a heart shape’s pointed chin.
  diamond: A curved brow eases a diamond’s angles.
  triangle: An arch set wide, with a long tail, opens up a triangle’s forehead.
cautions:
  oblong: A high arch lengthens an oblong face. Keep the brow flatter.
adjustments:
  short-face: brush the hairs upward for lift
  long-face: keep the arch low
  angular-jaw: round off the peak
detail:
  - heading: Where it goes
    isOrdered: true
    paragraphs:
      - Brush the hairs up. Find the peak, above the outer edge of your iris.
      - Fill toward it with short strokes, then taper the tail.
      - Set with clear gel.
  - heading: What to use
    paragraphs:
      - A fine pencil that matches your brows or is one shade lighter.
