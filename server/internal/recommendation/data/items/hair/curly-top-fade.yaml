title: Curly top with a fade
aliases: [curly top, curly fade, fade, skin fade, low fade, mid fade, curly fringe]
tags:
  hairTextures: [curly, coily]
  hairLengths: [short]
  styleExpression: masculine
bestFor: [round, square]
favoredTraits: [short-face, angular-jaw]
reasons:
  oval: Curls up top and clean sides keep an oval’s outline clear.
  round: Stacked curls over faded sides make a round face look longer.
  square: Loose curls soften a square hairline while the fade sharpens the jaw.
  heart: Curls that tumble forward cover the corners of a heart shape’s forehead.
  diamond: Over a low fade, curls widen the space above a diamond’s cheekbones.
  oblong: Worn forward over a low fade, curls take length off an oblong face.
adjustments:
  long-face: let the curls fall forward instead of up
  short-face: leave an extra inch of curl on top
  narrow-forehead: keep the fade below the temples
detail:
  - heading: What to ask for
    paragraphs:
      - "“Leave 3 in (7.5 cm) of curl on top and cut it dry. A low fade from a #0.5 to a #2. No thinning shears.”"
  - heading: How to style it
    paragraphs:
      - Scrunch curl cream into wet hair, then air-dry or diffuse. Revive it with a mist of water the next morning.
  - heading: Upkeep
    paragraphs:
      - Refresh the fade every 2 to 3 weeks and the top every 8.
