title: Side-swept pixie
aliases: [pixie, pixie cut, long pixie, bixie, side swept bangs, side bangs]
tags:
  hairTextures: [straight, wavy]
  hairLengths: [short]
  styleExpression: feminine
bestFor: [heart]
favoredTraits: [wide-forehead, wide-cheekbones]
reasons:
  oval: A pixie puts an oval’s eyes and cheekbones up front.
  round: A long diagonal fringe and a lifted crown lengthen a round face.
  square: Wispy edges and a slanted fringe play against a square jaw.
  heart: The sweeping fringe slims a heart shape’s forehead and points to the eyes.
  diamond: A long fringe fills in a diamond’s temples and shows its cheekbones.
  oblong: A low fringe across the forehead breaks up an oblong’s length.
  triangle: Layered fullness above the ears offsets a triangle’s jaw.
adjustments:
  long-face: keep the crown flat and the fringe at your brows
  short-face: tousle the crown for height
  angular-jaw: leave soft wisps in front of your ears
detail:
  - heading: What to ask for
    paragraphs:
      - “A long pixie with a 4 in (10 cm) side-swept fringe, 2.5 in (6 cm) layers at the crown and a close, scissor-cut nape.”
  - heading: How to style it
    paragraphs:
      - Dry the fringe first, brushing it across. Define the ends with a pea-sized dab of light wax.
  - heading: Upkeep
    paragraphs:
      - Trim every 4 to 6 weeks.
