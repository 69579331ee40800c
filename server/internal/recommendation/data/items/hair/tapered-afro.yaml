title: Tapered afro
aliases: [tapered afro, tapered cut, twa, short afro, mini afro]
tags:
  hairTextures: [curly, coily]
  hairLengths: [short]
  styleExpression: neutral
bestFor: [round, triangle]
favoredTraits: [short-face, narrow-forehead]
reasons:
  oval: A close, sculpted shape follows an oval and shows the cheekbones.
  round: Close sides and a fuller crown draw a round face upward.
  square: A softly domed top rounds off a square outline.
  heart: Coils shaped forward, with close temples, slim the top of a heart shape.
  diamond: Fullness at the temples evens out a diamond’s cheekbones.
  oblong: Cut low on top and fuller above the ears, it widens an oblong face.
  triangle: Its widest point sits high, opposite a triangle’s jaw.
adjustments:
  long-face: keep the crown under 2.5 in (6 cm)
  short-face: leave an extra inch at the crown
  wide-forehead: bring a few coils over the hairline
detail:
  - heading: What to ask for
    paragraphs:
      - "“A tapered natural cut, shaped dry: 3 in (7.5 cm) at the crown, 1 in (2.5 cm) above the ears and a #2 at the nape.”"
  - heading: How to style it
    paragraphs:
      - Smooth leave-in and gel through wet hair. Once it is dry, lift only the roots with a pick.
  - heading: Upkeep
    paragraphs:
      - Reshape every 4 to 6 weeks and deep-condition weekly.
