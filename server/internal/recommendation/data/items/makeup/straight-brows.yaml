title: Straight, full brows
aliases: [straight brows, straight eyebrows, flat brows, full brows, thick brows]
tags:
  styleExpression: neutral
bestFor: [oblong]
favoredTraits: [long-face, narrow-forehead]
reasons:
  diamond: Long, level brows make a diamond’s forehead look wider.
  oblong: Level brows draw a line across an oblong face and shorten it.
  triangle: Full brows give the top of a triangle more weight.
cautions:
  round: Flat brows make a round face look shorter. Keep a little arch.
adjustments:
  long-face: keep the tail level with the start
  narrow-forehead: extend the tails by 2 to 3 mm
  angular-jaw: leave a slight curve at the end
detail:
  - heading: Where it goes
    isOrdered: true
    paragraphs:
      - Fill in under the arch to flatten the lower edge.
      - Draw the tail outward instead of down.
      - Brush through and set. Try it with makeup before you tweeze anything.
  - heading: What to use
    paragraphs:
      - Brow powder for softness, then a tinted gel.
