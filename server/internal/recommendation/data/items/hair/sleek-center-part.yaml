title: Sleek center part
aliases: [center part, centre part, long straight hair, sleek hair, one length hair]
tags:
  hairTextures: [straight]
  hairLengths: [long]
  styleExpression: neutral
bestFor: [round]
favoredTraits: [short-face, wide-cheekbones]
reasons:
  oval: Two clean lines make a simple frame for an oval.
  round: Straight panels cover the sides of a round face and lengthen it.
cautions:
  diamond: Flat roots narrow the top of a diamond. A side part gives it more width.
  oblong: Long, flat lines make an oblong face read longer. Add waves or bangs.
adjustments:
  short-face: keep the length past your collarbone
  long-face: tuck both sides behind your ears
  wide-cheekbones: wear your hair forward over your ears
detail:
  - heading: What to ask for
    paragraphs:
      - “One length, about 4 in (10 cm) below my collarbone, with blunt ends, balanced for a center part.”
  - heading: How to style it
    paragraphs:
      - Part in line with your nose. Use heat protectant, blow-dry downward and smooth a drop of serum over the ends.
  - heading: Upkeep
    paragraphs:
      - Trim every 10 weeks.
