title: Ducktail beard
aliases: [ducktail, ducktail beard, pointed beard, tapered beard]
tags:
  styleExpression: masculine
bestFor: [round]
favoredTraits: [short-face, straight-sides]
reasons:
  round: Short cheeks and a tapered point lengthen a round face.
  square: The point draws a square jaw into a longer, softer line.
cautions:
  heart: A pointed beard sharpens a heart shape’s chin. Square or round off the base.
  diamond: A point narrows a diamond’s chin further. Keep the base broad.
  oblong: A long point extends an oblong face. Keep the length at the sides instead.
adjustments:
  short-face: let the point reach 2 in (5 cm)
  long-face: stop the point at 1 in (2.5 cm)
  angular-jaw: blend the corners into the taper
detail:
  - heading: What to ask for
    paragraphs:
      - "“A ducktail: a #3 (3/8 in, 10 mm) on the cheeks, getting longer toward a soft point 1.5 in (4 cm) below my chin.” Allow about 3 months of growth."
  - heading: Upkeep
    paragraphs:
      - Brush it toward the point with balm each day. Trim the cheeks weekly and reshape monthly.
