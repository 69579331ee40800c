title: Browline frames
aliases: [browline, browline glasses, clubmaster, half rim, semi rimless]
tags:
  styleExpression: neutral
bestFor: [triangle, diamond]
favoredTraits: [narrow-forehead, wide-cheekbones]
reasons:
  oval: The accent on top gives an oval a focal point.
  round: A strong, straight brow gives a round face an edge.
  square: Rounded lower rims soften a square face under a confident brow.
  diamond: The bold bar broadens a diamond’s forehead and leaves the cheeks clear.
  oblong: A dark horizontal bar divides an oblong’s length.
  triangle: A heavy top and light base reverse a triangle’s proportions.
cautions:
  heart: A heavy top bar underlines a heart shape’s forehead. Choose an even, light rim.
adjustments:
  narrow-forehead: pick a dark bar with flared ends
  wide-forehead: keep the bar thin and close to your hair color
  long-face: choose lenses about 42 mm deep
detail:
  - heading: What to look for
    paragraphs:
      - An acetate top that runs parallel to your brows, with fine wire underneath.
  - heading: Size
    paragraphs:
      - "Start near 51-21-145: lens width, bridge and arm length in mm, printed inside the arm."
  - heading: Fit check
    paragraphs:
      - Have the nose pads adjusted until the bar sits just below your brows, not over them.
