title: Find your frame size
aliases: [frame size, glasses size, frame measurements, glasses fit, bridge size]
tags:
  styleExpression: neutral
bestFor: [diamond]
favoredTraits: [wide-cheekbones]
reasons:
  oval: An oval suits most frames, so size matters more than style.
  round: Frames a touch wider than the cheeks make a round face look longer.
  square: On a square face, frames should be at least as wide as the jaw.
  heart: A heart shape looks best in frames no wider than the forehead.
  diamond: A diamond needs frames that reach, but don’t pass, the cheekbones.
  oblong: On an oblong face, lens depth matters as much as width.
  triangle: Frames slightly wider than the jaw balance a triangle.
adjustments:
  wide-cheekbones: do the smile test with every pair
  long-face: check the lens depth too
  wide-forehead: watch for arms that bow outward
detail:
  - heading: Step by step
    isOrdered: true
    paragraphs:
      - Look inside the arm of a pair that fits. 52-18-140 means 52 mm lenses, an 18 mm bridge and 140 mm arms.
      - In a mirror, hold a ruler level and measure from temple to temple. Most adults are 125 to 150 mm.
      - "Estimate a frame’s width: two lenses, plus the bridge, plus about 12 mm. Stay within 3 mm of your own."
      - Check that your eyes sit near the center of the lenses.
      - Smile and look down. If the pair lifts or slides, try nose pads or a low-bridge fit.
