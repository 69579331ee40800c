title: Map your brows
aliases: [brow mapping, eyebrow shape, shape my eyebrows, eyebrows, brows, tweezing]
tags:
  styleExpression: neutral
bestFor: [oval]
reasons:
  oval: A soft, natural arch is all that an oval needs.
  round: A defined peak gives a round face lift.
  square: Full brows with a curved peak match a square jaw.
  heart: Rounded brows of medium length soften a heart shape.
  diamond: A gentle curve with a long tail widens a diamond’s forehead.
  oblong: Flatter, longer brows add width to an oblong face.
  triangle: Full tails broaden the top of a triangle.
adjustments:
  narrow-forehead: leave the tails as long as they grow
  long-face: avoid tweezing under the arch
  short-face: tidy just beneath the peak
detail:
  - heading: Step by step
    isOrdered: true
    paragraphs:
      - Hold a pencil upright against the side of your nose. Mark where the brow starts.
      - Pivot it across the outer edge of your iris. That is the peak.
      - Pivot it to the outer corner of your eye. That is the end.
      - Brush the hairs up and snip only the longest tips.
      - Tweeze strays outside your marks, stepping back every few hairs. Repeat every 2 to 3 weeks.
