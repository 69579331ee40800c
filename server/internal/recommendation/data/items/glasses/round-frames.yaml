title: Round frames
aliases: [round frames, round glasses, circle glasses, circular glasses, panto, wire frames]
tags:
  styleExpression: neutral
bestFor: [square]
favoredTraits: [angular-jaw, straight-sides]
reasons:
  oval: Fine circles pick up an oval’s own curves.
  square: Circles are the direct counterpoint to a square jaw.
  heart: Light, round rims soften a heart shape’s taper.
  diamond: Curves ease the angles of a diamond’s cheekbones.
  oblong: Deep, round lenses interrupt an oblong’s long, straight sides.
cautions:
  round: Circles repeat a round outline. A geometric frame is just as light, with corners.
adjustments:
  long-face: choose a larger, 49 to 51 mm lens
  wide-forehead: stay with thin metal
  narrow-forehead: try a thicker rim with high hinges
detail:
  - heading: What to look for
    paragraphs:
      - Thin metal, or a panto shape, which is slightly flatter on top and easier to wear than a true circle.
  - heading: Size
    paragraphs:
      - "Round lenses run small, so start near 48-21-145: lens width, bridge and arm length in mm, printed inside the arm."
  - heading: Fit check
    paragraphs:
      - Your pupils should sit near the middle of each lens, with your brows above the rim.
