title: Short twists
aliases: [short twists, twists, two strand twists, starter locs]
tags:
  hairTextures: [curly, coily]
  hairLengths: [short]
  styleExpression: neutral
bestFor: [heart, oblong]
favoredTraits: [long-face, wide-forehead]
reasons:
  oval: Twists add movement and leave an oval’s cheeks and jaw clear.
  square: Falling at different angles, twists loosen a square hairline.
  heart: A few twists worn forward narrow a heart shape’s forehead.
  diamond: Twists that fan over the temples fill in above a diamond’s cheekbones.
  oblong: A fringe of twists shortens an oblong face.
  triangle: Twists spread wide on top balance a triangle’s jaw.
adjustments:
  long-face: let the front row hang toward your brows
  short-face: sweep the front row to one side
  narrow-forehead: have the twists start at the temples
detail:
  - heading: What to ask for
    paragraphs:
      - "“Pencil-width two-strand twists on top, with a low taper from a #1 to a #2.” You need about 4 in (10 cm) of stretched hair."
  - heading: How to style it
    paragraphs:
      - Mist with water and leave-in conditioner every few days, and wear a satin bonnet or durag at night.
  - heading: Upkeep
    paragraphs:
      - Wash and retwist every 2 to 3 weeks.
