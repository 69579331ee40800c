title: Swept-back flow
aliases: [flow, bro flow, slick back, slicked back, swept back, hockey hair]
tags:
  hairTextures: [straight, wavy, curly]
  hairLengths: [medium]
  styleExpression: masculine
bestFor: [oval, diamond]
favoredTraits: [wide-cheekbones, tapered-jaw]
reasons:
  oval: Pushed back, it shows an oval from hairline to chin.
  round: Swept up and tucked behind the ears, it opens and lengthens a round face.
  square: Relaxed length takes the formality out of a square jaw.
  heart: Ends that flick out below the ears fill in around a heart shape’s chin.
  diamond: Length behind the ears adds width beside a diamond’s narrow jaw.
adjustments:
  long-face: push the top back loosely, without height
  wide-forehead: let a piece or two fall forward
  tapered-jaw: grow the back until it flicks out
detail:
  - heading: What to ask for
    paragraphs:
      - "“Scissors only: 6 in (15 cm) on top, layered to fall backward, with sides long enough to tuck and the back at my collar.”"
  - heading: How to style it
    paragraphs:
      - Rake a light cream through damp hair, push it back and let it air-dry.
  - heading: Upkeep
    paragraphs:
      - Trim every 8 to 10 weeks. From a short cut, allow about 9 months to grow it.
