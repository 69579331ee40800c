title: Long hair with curtain bangs
aliases: [curtain bangs, curtain fringe, bottleneck bangs, wispy bangs]
tags:
  hairTextures: [straight, wavy, curly]
  hairLengths: [long]
  styleExpression: feminine
bestFor: [heart, oblong]
favoredTraits: [wide-forehead, long-face]
reasons:
  oval: Parted bangs point straight to an oval’s cheekbones.
  square: The soft arch rounds off a square forehead.
  heart: Bangs that open in the middle cover a heart shape’s widest corners.
  diamond: They drape over a diamond’s temples and ease into the cheekbones.
  oblong: Curtain bangs shorten an oblong face and sweep outward for width.
  triangle: Flicked out at the temples, they broaden the top of a triangle.
adjustments:
  long-face: start the shortest piece at your brows
  short-face: keep the bangs long and widely parted
  wide-cheekbones: let the longest pieces end just below them
detail:
  - heading: What to ask for
    paragraphs:
      - “Curtain bangs, shortest at the bridge of my nose and angled to my cheekbones, blended into long layers.”
  - heading: How to style it
    paragraphs:
      - Dry them forward over a round brush, roll them back, let them cool and split them with your fingers.
  - heading: Upkeep
    paragraphs:
      - Trim the bangs every 6 weeks and the length every 12.
