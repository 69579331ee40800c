title: High puff
aliases: [high puff, puff, afro puff, pineapple]
tags:
  hairTextures: [curly, coily]
  hairLengths: [medium, long]
  styleExpression: feminine
bestFor: [round]
favoredTraits: [short-face, narrow-forehead]
reasons:
  round: Smooth sides and a tall puff lengthen a round face.
  square: A soft, round puff lifts a square outline.
  triangle: A wide puff up high offsets a triangle’s jaw.
adjustments:
  short-face: pick the puff upward
  narrow-forehead: spread the puff wide and forward
  long-face: set the puff further back
detail:
  - heading: What to ask for
    paragraphs:
      - “An even, rounded trim that still gathers into a puff.” You need about 6 in (15 cm) of stretched hair.
  - heading: How to style it
    paragraphs:
      - Mist, then brush the sides up with a little gel. Loop an adjustable band around your head, slide it toward the crown and fluff.
  - heading: Upkeep
    paragraphs:
      - Keep the band comfortable, and take it out at night.
