title: Curly bob
aliases: [curly bob, coily bob]
tags:
  hairTextures: [curly, coily]
  hairLengths: [medium]
  styleExpression: feminine
bestFor: [heart, diamond]
favoredTraits: [tapered-jaw, long-face]
reasons:
  oval: A bouncy, chin-length shape frames an oval evenly.
  heart: Curls are fullest at the jaw, which balances a heart shape’s forehead.
  diamond: Chin-level curls fill out the lower half of a diamond.
  oblong: Springy side volume widens an oblong face.
cautions:
  triangle: Curls gather beside a triangle’s jaw and widen it. Ask for higher layers.
adjustments:
  long-face: add a few curly bangs
  wide-forehead: flip the part to one side
  angular-jaw: let the curls land just past the corner
detail:
  - heading: What to ask for
    paragraphs:
      - “A curly bob that sits at my chin when dry, with a few long layers so it doesn’t stack up at the ends.” Arrive with your curls dry and loose.
  - heading: How to style it
    paragraphs:
      - Scrunch gel into soaking-wet hair, diffuse on low, then scrunch again to soften it.
  - heading: Upkeep
    paragraphs:
      - Trim every 8 to 10 weeks.
