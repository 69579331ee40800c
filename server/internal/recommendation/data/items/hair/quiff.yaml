title: Textured quiff
aliases: [quiff, spiky hair, brush up, faux hawk]
tags:
  hairTextures: [straight, wavy]
  hairLengths: [short]
  styleExpression: masculine
bestFor: [oval, round]
favoredTraits: [short-face, tapered-jaw]
reasons:
  oval: Hair lifted off the forehead shows the whole of an oval face.
  round: Height at the front and short sides lengthen a round face.
  square: Loose lift stretches a square outline and leaves the jaw on show.
  diamond: Swept to one side, it adds fullness above a diamond’s cheekbones.
  triangle: A wide, full front draws the eye up from a triangle’s jaw.
cautions:
  oblong: Extra height makes an oblong face read longer. Sweep the front sideways instead.
adjustments:
  long-face: keep the lift under 2 in (5 cm)
  short-face: take the front as high as it will hold
  wide-cheekbones: "leave the sides at a #4"
detail:
  - heading: What to ask for
    paragraphs:
      - "“A textured quiff: 4 in (10 cm) at the front, down to 2 in (5 cm) at the crown. A #2 on the sides, blended into the top.”"
  - heading: How to style it
    paragraphs:
      - Mist damp hair with salt spray. Blow-dry the front up and to one side with your fingers, then set it with matte clay.
  - heading: Upkeep
    paragraphs:
      - Tidy the sides every 3 weeks and the top every 6.
