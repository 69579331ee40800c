title: Oval frames
aliases: [oval frames, oval glasses]
tags:
  styleExpression: neutral
bestFor: [square, diamond, heart]
favoredTraits: [angular-jaw, wide-cheekbones]
reasons:
  square: Slim curves soften a square face and leave the jaw in charge.
  heart: With no top corners, ovals add no width to a heart shape’s forehead.
  diamond: Gentle ovals calm a diamond’s angles without hiding the cheekbones.
  triangle: A wide oval in a strong color softens a triangle and lifts the focus.
cautions:
  round: Small ovals make a round face look fuller. Look for a straighter top line.
adjustments:
  long-face: pick a deeper oval, around 40 mm
  short-face: a slim lens near 34 mm deep is enough
  wide-cheekbones: match the frame’s width to them
detail:
  - heading: What to look for
    paragraphs:
      - Lenses clearly wider than they are deep, in metal or slim acetate. The top curve should follow your brows.
  - heading: Size
    paragraphs:
      - "Start near 51-18-140: lens width, bridge and arm length in mm, printed inside the arm."
  - heading: Fit check
    paragraphs:
      - The outer edges should line up with the sides of your face.
