title: Chin-length bob
aliases: [bob, bob cut, blunt bob, chin length bob, short bob]
tags:
  hairTextures: [straight, wavy]
  hairLengths: [medium]
  styleExpression: feminine
bestFor: [heart, diamond]
favoredTraits: [tapered-jaw, wide-cheekbones]
reasons:
  oval: A blunt line at the chin gives an oval a crisp frame.
  heart: Its weight sits at the jaw, right where a heart shape narrows.
  diamond: Full ends widen a diamond’s jawline to match its cheekbones.
  oblong: A strong horizontal edge stops the eye on an oblong face.
cautions:
  round: Ends that curve in at the chin repeat a round outline. Go 2 in (5 cm) longer.
  square: A blunt edge at the jaw doubles a square’s corners. Try a softer, longer bob.
  triangle: It ends at a triangle’s widest point. Go shorter than the jaw or well below it.
adjustments:
  tapered-jaw: flip the ends slightly outward
  wide-forehead: move the part further to one side
  long-face: add a bend at cheek level
detail:
  - heading: What to ask for
    paragraphs:
      - “A one-length bob that ends at my chin when dry, parted just off center. Remove weight from the inside only.”
  - heading: How to style it
    paragraphs:
      - Use heat protectant, blow-dry downward with a paddle brush and finish with a drop of oil.
  - heading: Upkeep
    paragraphs:
      - Trim every 6 weeks to keep the line sharp.
