title: Get the haircut you asked for
aliases: [talk to my barber, ask my stylist, haircut consultation, guard numbers, clipper guards]
tags:
  styleExpression: neutral
bestFor: [oval, oblong]
reasons:
  oval: With so many cuts open to an oval, a clear brief matters most.
  round: “Height on top, close at the sides” is the brief for a round face.
  square: For a square face, decide first whether to sharpen the jaw or soften it.
  heart: “Light at the forehead, fuller by the jaw” is the brief for a heart shape.
  diamond: “Fullness at the temples and chin” is the brief for a diamond.
  oblong: “Width at the sides, no extra height” is the brief for an oblong face.
  triangle: “Volume above the ears, little at the jaw” is the brief for a triangle.
adjustments:
  long-face: ask how bangs would sit
  wide-cheekbones: ask where the shortest layer will land
  short-face: ask how to keep lift at the crown
detail:
  - heading: Step by step
    isOrdered: true
    paragraphs:
      - Bring two or three photos of hair with your texture, and one of a cut you don’t want.
      - Arrive with your hair as you usually wear it, and say how long you spend on it.
      - Show lengths with your fingers, and say whether you mean “take off” or “leave.”
      - "For clippers, give a number. Each guard is 1/8 in (3 mm), so a #4 leaves 1/2 in (13 mm)."
      - Check the back before you stand up, and photograph a good cut for next time.
