title: Trapezoid frames
aliases: [trapezoid frames, wayfarer, wayfarers, d frame]
tags:
  styleExpression: neutral
bestFor: [oval, triangle]
favoredTraits: [narrow-forehead, tapered-jaw]
reasons:
  oval: The gentle taper follows an oval’s own lines.
  round: Slanted sides and a flat top sharpen a round face.
  diamond: The broad top edge evens out a diamond’s forehead.
  oblong: Thick rims and arms add width to an oblong face.
  triangle: Wider on top than below, they mirror a triangle’s jaw.
adjustments:
  wide-forehead: try a translucent color
  narrow-forehead: look for bright rivets at the corners
  long-face: choose the deeper cut of the style
detail:
  - heading: What to look for
    paragraphs:
      - Medium-weight acetate with lenses that narrow toward the cheek, about 38 to 42 mm deep.
  - heading: Size
    paragraphs:
      - "Start near 52-18-145: lens width, bridge and arm length in mm, printed inside the arm."
  - heading: Fit check
    paragraphs:
      - "Acetate bridges barely adjust. Look down: if the pair slides, try a bridge 2 mm narrower."
