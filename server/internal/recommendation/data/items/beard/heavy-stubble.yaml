title: Heavy stubble
aliases: [heavy stubble, scruff, ten day beard, thick stubble]
tags:
  styleExpression: masculine
bestFor: [oval, heart]
favoredTraits: [tapered-jaw, wide-cheekbones]
reasons:
  oval: Dense stubble firms up an oval’s jaw and keeps its proportions.
  round: With a low, straight cheek line, it carves an angle into a round face.
  square: A little depth takes the hard edge off a square jaw.
  heart: Even density adds weight to a heart shape’s narrower jaw.
  diamond: It fills the hollow under a diamond’s cheekbones.
  oblong: Full cheeks and a close chin suit an oblong’s length.
  triangle: Faded on the sides, it keeps a triangle’s jaw trim.
adjustments:
  short-face: leave the chin one guard longer
  long-face: take the chin one guard shorter
  wide-cheekbones: go one guard longer on the lower half
detail:
  - heading: What to ask for
    paragraphs:
      - "“A #1.5 (3/16 in, 4.5 mm) all over, with clean cheeks and the neckline one finger above my Adam’s apple.” Allow about 10 days of growth."
  - heading: Upkeep
    paragraphs:
      - Trim twice a week. A few drops of beard oil keep it soft.
