title: High ponytail
aliases: [ponytail, high ponytail, pony tail, high pony]
tags:
  hairTextures: [straight, wavy, curly, coily]
  hairLengths: [long]
  styleExpression: feminine
favoredTraits: [short-face, wide-cheekbones]
reasons:
  oval: A sleek pony shows an oval from every angle.
  round: The upward pull lifts and lengthens a round face.
  diamond: Hair swept up makes a feature of a diamond’s cheekbones.
cautions:
  heart: Tight, high styles put all the focus on a heart shape’s forehead. Wear it low, with loose pieces.
adjustments:
  long-face: place the tie level with the tops of your ears
  narrow-forehead: leave some softness at the temples
  angular-jaw: leave two curved pieces out in front
detail:
  - heading: What to ask for
    paragraphs:
      - “Long layers that reach a ponytail, with two chin-length pieces in front.”
  - heading: How to style it
    paragraphs:
      - Brush up along the line of your cheekbones and tie at the crown. Wrap a strand around the tie and smooth the edges with gel.
  - heading: Upkeep
    paragraphs:
      - Use a snag-free tie and vary the height from day to day.
