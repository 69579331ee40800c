title: Geometric frames
aliases: [geometric frames, geometric glasses, hexagon glasses, hexagonal glasses, octagon glasses]
tags:
  styleExpression: neutral
bestFor: [round]
favoredTraits: [tapered-jaw, short-face]
reasons:
  oval: An oval is a calm backdrop for an unusual lens.
  round: Short, straight facets add angles to a round face without weight.
  heart: Fine facets that stay wide at the base balance a heart shape’s chin.
  oblong: Tall, faceted lenses fill the middle of an oblong face.
adjustments:
  tapered-jaw: go for crisp corners
  angular-jaw: choose an octagon with soft corners
  long-face: look for lenses 44 mm deep or more
detail:
  - heading: What to look for
    paragraphs:
      - Six or eight sides in thin metal, with a flat top edge under your brows.
  - heading: Size
    paragraphs:
      - "Start near 50-20-145: lens width, bridge and arm length in mm, printed inside the arm."
  - heading: Fit check
    paragraphs:
      - Straight edges show any tilt, so have the optician level them on your face.
