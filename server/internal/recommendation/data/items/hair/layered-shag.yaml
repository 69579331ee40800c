title: Layered shag
aliases: [shag, shag cut, wolf cut, mullet, modern mullet]
tags:
  hairTextures: [straight, wavy, curly]
  hairLengths: [medium]
  styleExpression: neutral
bestFor: [square, triangle]
favoredTraits: [angular-jaw, long-face]
reasons:
  oval: Choppy layers give an oval’s smooth outline some edge.
  round: Lift at the crown and thinned-out sides make a round face look longer.
  square: Feathered ends blur the corners of a square face.
  diamond: A wispy fringe and flicked ends fill in above and below a diamond’s cheekbones.
  oblong: A fringe and side layers shorten and widen an oblong face at once.
  triangle: Short upper layers build volume high and thin out beside a triangle’s jaw.
adjustments:
  long-face: wear the fringe full, at brow level
  short-face: keep the fringe sheer and split
  angular-jaw: avoid a layer that ends right at the corner
detail:
  - heading: What to ask for
    paragraphs:
      - “A shag to the base of my neck, with 4 to 5 in (10 to 13 cm) crown layers, a wispy fringe and feathered ends.” Razor on straight hair, scissors on curls.
  - heading: How to style it
    paragraphs:
      - Scrunch in texture spray and rough-dry with your fingers.
  - heading: Upkeep
    paragraphs:
      - Trim every 8 weeks and the fringe every 4.
