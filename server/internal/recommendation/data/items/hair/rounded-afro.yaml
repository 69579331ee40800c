title: Rounded afro
aliases: [afro, fro, round afro, natural hair]
tags:
  hairTextures: [curly, coily]
  hairLengths: [medium]
  styleExpression: neutral
bestFor: [square, triangle]
favoredTraits: [angular-jaw, long-face]
reasons:
  oval: An even halo repeats an oval’s curves on a bigger scale.
  square: A full circle of hair is the natural counterpoint to a square jaw.
  diamond: Fullness all around softens a diamond’s points.
  oblong: Shaped wider than it is tall, it balances an oblong face.
  triangle: A broad halo makes a triangle’s jaw look slimmer.
adjustments:
  long-face: pick the sides out more than the top
  short-face: make the shape a little taller than wide
  wide-cheekbones: set the widest point at your temples
detail:
  - heading: What to ask for
    paragraphs:
      - “Pick it out and shape it dry into an even round, 4 to 6 in (10 to 15 cm) all over. Take off only what the outline needs.”
  - heading: How to style it
    paragraphs:
      - Work in leave-in conditioner and a little oil. Lift from the roots with a pick and pat into shape.
  - heading: Upkeep
    paragraphs:
      - Reshape every 8 weeks. Twist it loosely under a satin bonnet at night.
