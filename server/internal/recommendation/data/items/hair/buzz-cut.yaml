title: Buzz cut
aliases: [buzz cut, buzzcut, buzzed hair, shaved head, shave my head, bald]
tags:
  hairTextures: [straight, wavy, curly, coily]
  hairLengths: [short]
  styleExpression: neutral
bestFor: [square]
favoredTraits: [angular-jaw, short-face]
reasons:
  oval: An oval needs no help from hair, so a close crop simply shows off its outline.
  square: With nothing to compete, a square jaw becomes the main feature.
cautions:
  round: One short length all over traces a round outline. Leave extra on top and fade the sides.
  oblong: Bare sides make an oblong face read longer. A crop with a fringe is just as easy.
  triangle: Clipped temples make a triangle’s jaw look wider. Keep some fullness above the ears.
adjustments:
  long-face: "keep the sides at a #2 instead of fading to skin"
  short-face: "go up to a #4 on top"
  tapered-jaw: add a crisp line-up at the temples
detail:
  - heading: What to ask for
    paragraphs:
      - "“A #3 (3/8 in, 10 mm) on top and a #2 (1/4 in, 6 mm) on the sides, tapered to a #1 at the neck and ears.”"
      - "First buzz? Start with a #4. You can always go shorter."
  - heading: Upkeep
    paragraphs:
      - Clip every 2 to 3 weeks, on dry hair and against the growth. Wear sunscreen or a hat outdoors.
