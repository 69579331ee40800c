title: Cat-eye frames
aliases: [cat eye glasses, cat eye frames, cateye, cat eye sunglasses]
tags:
  styleExpression: feminine
bestFor: [diamond, triangle]
favoredTraits: [narrow-forehead, wide-cheekbones]
reasons:
  oval: The upward flick accents an oval’s cheekbones.
  round: Upswept corners lift a round face and add an angle.
  square: A curved cat-eye leads the eye up from a square jaw.
  diamond: The wings widen a diamond’s brow and echo its cheekbones.
  triangle: Flared top corners balance the width of a triangle’s jaw.
cautions:
  heart: Wide wings extend a heart shape’s broadest line. Keep the flick small.
adjustments:
  narrow-forehead: let the tips reach just past your temples
  angular-jaw: choose a rounded lower rim
  long-face: look for a deep lens
detail:
  - heading: What to look for
    paragraphs:
      - Outer corners that rise along the tail of your brow. A soft lift suits every day; a sharp point makes a statement.
  - heading: Size
    paragraphs:
      - "Start near 52-17-140: lens width, bridge and arm length in mm, printed inside the arm."
  - heading: Fit check
    paragraphs:
      - For progressive lenses, ask for at least 30 mm of depth.
