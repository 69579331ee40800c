title: Aviators
aliases: [aviators, aviator, aviator glasses, pilot glasses, navigator glasses]
tags:
  styleExpression: neutral
bestFor: [heart, oblong]
favoredTraits: [wide-forehead, long-face]
reasons:
  oval: An oval has the length to wear a teardrop lens well.
  square: Sloping curves relax a square jaw.
  heart: Teardrop lenses carry width downward, toward a heart shape’s chin.
  oblong: Deep lenses and a double bridge cut across an oblong’s length.
  triangle: A strong top bar adds a wide line above a triangle’s jaw.
cautions:
  round: Drooping lenses follow a round face’s cheeks. A squared navigator gives more shape.
adjustments:
  long-face: go for the full teardrop
  short-face: keep the lenses under 47 mm deep
  narrow-forehead: choose a bold top bar
detail:
  - heading: What to look for
    paragraphs:
      - Thin metal with adjustable nose pads and lenses 45 to 50 mm deep. Large lenses thicken strong prescriptions, so ask before you order.
  - heading: Size
    paragraphs:
      - "Aviators run large. Start near 56-14-140: lens width, bridge and arm length in mm, printed inside the arm."
  - heading: Fit check
    paragraphs:
      - The lenses should clear your cheeks when you smile.
