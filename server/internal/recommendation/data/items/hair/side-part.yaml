title: Classic side part
aliases: [side part, side parting, comb over, combover, gentleman's cut]
tags:
  hairTextures: [straight, wavy]
  hairLengths: [short]
  styleExpression: masculine
bestFor: [oblong, triangle]
favoredTraits: [long-face, straight-sides]
reasons:
  oval: A clean part gives an oval’s soft curves some structure.
  round: An off-center line brings an angle to a round face.
  square: The diagonal sweep offsets a square hairline and keeps the look sharp.
  heart: Hair combed across divides a heart shape’s forehead into uneven, slimmer parts.
  diamond: Full, combed sides add width at a diamond’s temples.
  oblong: A low top and fuller sides add width to an oblong face, not height.
  triangle: Scissor-cut sides build out the temples above a triangle’s jaw.
adjustments:
  long-face: comb the top flat
  short-face: lift the front an inch
  narrow-forehead: set the part low and keep the temples full
detail:
  - heading: What to ask for
    paragraphs:
      - "“A side part on my natural part: 3 in (7.5 cm) on top, sides scissor-cut to about a #4, with a tapered neck. No shaved-in line.”"
  - heading: How to style it
    paragraphs:
      - Comb damp hair forward and see where it splits. Part it there, comb across and set with a dime-sized amount of cream or light pomade.
  - heading: Upkeep
    paragraphs:
      - Trim every 4 weeks.
