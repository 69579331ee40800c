title: Curly pixie
aliases: [curly pixie, short curls, short curly hair, finger coils]
tags:
  hairTextures: [wavy, curly, coily]
  hairLengths: [short]
  styleExpression: feminine
bestFor: [diamond, triangle]
favoredTraits: [angular-jaw, narrow-forehead]
reasons:
  oval: Short curls frame an oval without covering it.
  round: Piled high and kept close at the ears, curls lift a round face.
  square: Small, soft curls are a gentle contrast to a square jaw.
  heart: Loose curls along the hairline blur a heart shape’s widest point.
  diamond: Curls at the temples round out the top of a diamond.
  oblong: Curls left full over the ears give an oblong face width.
  triangle: A cap of curls adds width exactly where a triangle is narrowest.
adjustments:
  long-face: pull a few curls onto your forehead
  short-face: pile the curls higher on top
  wide-cheekbones: keep the fullness above your ears
detail:
  - heading: What to ask for
    paragraphs:
      - "“A curly pixie, cut dry, curl by curl: 3 to 4 in (7.5 to 10 cm) on top, 2 in (5 cm) at the sides and a soft nape.”"
  - heading: How to style it
    paragraphs:
      - Scrunch mousse into wet hair, twirl the front pieces around a finger and leave it alone until dry.
  - heading: Upkeep
    paragraphs:
      - Trim every 6 weeks.
