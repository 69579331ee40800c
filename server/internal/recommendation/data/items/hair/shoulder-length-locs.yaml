title: Shoulder-length locs
aliases: [locs, dreadlocks, dreads, sisterlocks]
tags:
  hairTextures: [curly, coily]
  hairLengths: [medium, long]
  styleExpression: neutral
bestFor: [diamond]
favoredTraits: [tapered-jaw, wide-cheekbones]
reasons:
  oval: Locs frame an oval well, loose or tied back.
  round: Locs that hang past the chin give a round face long lines.
  square: A loose side part lets locs curve over a square’s corners.
  heart: Their weight falls around a heart shape’s narrower jaw.
  diamond: Full roots and shoulder-level ends flank a diamond’s cheekbones.
  oblong: Shoulder length and natural body widen an oblong face.
  triangle: Layered locs stay full at the crown, above a triangle’s jaw.
adjustments:
  long-face: let a few shorter locs fall forward
  short-face: tie the top section up
  narrow-forehead: leave the roots full between retwists
detail:
  - heading: What to ask for
    paragraphs:
      - Ask a loctician for “pencil-width locs, started with coils or two-strand twists.” They take 12 to 18 months to mature. Faux locs give the look in a day.
  - heading: Upkeep
    paragraphs:
      - Wash every 1 to 2 weeks and dry them fully. Retwist every 6 to 8 weeks, and skip heavy wax.
