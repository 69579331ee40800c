title: Choose earrings and necklaces
aliases: [earrings, earring, necklace, jewelry, jewellery, hoops]
tags:
  styleExpression: neutral
bestFor: [heart, diamond]
favoredTraits: [wide-cheekbones, tapered-jaw]
reasons:
  oval: Studs, hoops and drops all suit an oval, so choose by scale.
  round: Long, slim drops and pendants lengthen a round face.
  square: Hoops and curved pieces soften a square jaw.
  heart: Teardrops, widest at the bottom, fill in beside a heart shape’s chin.
  diamond: Small hoops and short drops add width below a diamond’s cheekbones.
  oblong: Wide studs and short chains add breadth to an oblong face.
  triangle: Studs and ear climbers keep the sparkle above a triangle’s jaw.
adjustments:
  angular-jaw: favor curved shapes
  long-face: keep drops under 1 in (2.5 cm)
  tapered-jaw: try a faceted design for contrast
detail:
  - heading: Step by step
    isOrdered: true
    paragraphs:
      - Wear your hair as usual, then hold an earring beside one ear and compare sides.
      - Notice where it ends. The eye stops there, and the face looks wider at that level.
      - For hoops, 12 to 20 mm is subtle and 30 to 50 mm makes a statement.
      - For chains, 16 in (41 cm) sits at the base of the neck, and 20 to 24 in (51 to 61 cm) makes a lengthening V.
      - Let one piece lead. With bold glasses, keep earrings small.
