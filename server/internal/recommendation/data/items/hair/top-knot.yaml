title: Top knot
aliases: [top knot, topknot, bun, man bun, high bun, messy bun, updo]
tags:
  hairTextures: [straight, wavy, curly, coily]
  hairLengths: [long]
  styleExpression: neutral
favoredTraits: [short-face, angular-jaw]
reasons:
  oval: With hair pulled clear, an oval’s outline does the work.
  round: A bun on the crown adds inches of height to a round face.
  square: A round knot lengthens a square face and shows the jaw.
cautions:
  oblong: A knot on top adds length to an oblong face. Tie it at the nape instead.
adjustments:
  long-face: set the knot on the back of your crown
  short-face: place the bun high enough to see from the front
  wide-forehead: pull a few strands loose at the temples
detail:
  - heading: What to ask for
    paragraphs:
      - “Long layers only, so everything reaches a high bun.” You need about 10 in (25 cm).
  - heading: How to style it
    paragraphs:
      - Gather hair at the crown, twist, coil it around its base and secure it with a soft tie.
  - heading: Upkeep
    paragraphs:
      - Keep it loose enough not to pull, and take it down to sleep.
