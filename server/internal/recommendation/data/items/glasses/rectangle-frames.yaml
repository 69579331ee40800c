title: Rectangle frames
aliases: [rectangle frames, rectangular glasses, rectangle glasses, rectangular frames]
tags:
  styleExpression: neutral
bestFor: [round]
favoredTraits: [short-face, tapered-jaw]
reasons:
  oval: Clean horizontals add structure to an oval’s curves.
  round: Straight lines and crisp corners give a round face definition.
  heart: A slim, softly cornered pair keeps the top of a heart shape light.
cautions:
  square: Sharp rectangles repeat a square’s corners. Choose a pair with rounded edges.
  diamond: Narrow, boxy frames make a diamond’s cheekbones look wider. Try a curved rim.
  oblong: Shallow lenses leave an oblong face looking longer. Go deeper.
adjustments:
  long-face: pick lenses at least 36 mm deep
  short-face: keep the lenses under 35 mm deep
  wide-cheekbones: check that the frame reaches their full width
detail:
  - heading: What to look for
    paragraphs:
      - Lenses about 1.5 times as wide as they are deep, with a top rim just under your brows. Dark acetate draws the strongest line.
  - heading: Size
    paragraphs:
      - Start near 53-17-140. Those numbers, printed inside the arm, are lens width, bridge and arm length in mm.
  - heading: Fit check
    paragraphs:
      - The arms should run straight back without pressing on your temples.
