title: Wavy lob
aliases: [lob, long bob, wavy bob, shoulder length hair, collarbone cut, beach waves]
tags:
  hairTextures: [straight, wavy]
  hairLengths: [medium]
  styleExpression: feminine
bestFor: [oval, square, heart]
favoredTraits: [angular-jaw, wide-forehead]
reasons:
  oval: Collarbone length follows an oval and works with any part.
  round: Ending well below the chin, it draws a round face downward.
  square: Loose bends pass a square jaw without stopping at it.
  heart: Waves in the lower half fill the space beside a heart shape’s chin.
  diamond: Movement below the ears balances a diamond’s cheekbones.
  oblong: Waves add width to an oblong face without very long lines.
adjustments:
  long-face: make the waves wide and full
  short-face: start the waves below your cheeks
  wide-forehead: set the part well off center
detail:
  - heading: What to ask for
    paragraphs:
      - “A lob at my collarbone, about 1 in (2.5 cm) longer in front, with long hidden layers and textured ends.”
  - heading: How to style it
    paragraphs:
      - Wrap sections around a 1.25 in (32 mm) iron, away from your face, leaving the ends out. If your hair waves naturally, scrunch in mousse instead.
  - heading: Upkeep
    paragraphs:
      - Trim every 8 to 10 weeks.
