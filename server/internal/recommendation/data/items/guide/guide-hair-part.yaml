title: Find your part
aliases: [hair part, parting, part my hair, which side to part]
tags:
  styleExpression: neutral
bestFor: [square, heart]
favoredTraits: [wide-forehead]
reasons:
  oval: An oval takes any part, so follow the way your hair grows.
  round: A deep side part adds height and a diagonal to a round face.
  square: A soft, off-center part breaks up a square hairline.
  heart: A side part sweeps hair across a heart shape’s widest point.
  diamond: A low side part widens a diamond’s forehead.
  oblong: A low side part carries hair across an oblong face and shortens it.
  triangle: A side part with lifted roots fills out the top of a triangle.
adjustments:
  wide-forehead: let the fuller side fall forward
  short-face: part against the growth for lift
  long-face: sweep the front low across your forehead
detail:
  - heading: Step by step
    isOrdered: true
    paragraphs:
      - Comb wet hair straight back, then nudge it forward with your palm. It splits at your natural part.
      - "With a tail comb, try three lines: above your nose, your pupil and the arch of your brow."
      - Photograph each one from the front.
      - Clip your favorite in place and dry the roots that way.
      - Repeat after each wash. A new part settles in 2 to 3 weeks.
