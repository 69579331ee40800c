title: Asymmetrical bob
aliases: [asymmetrical bob, asymmetric bob, angled bob, a line bob, inverted bob]
tags:
  hairTextures: [straight, wavy]
  hairLengths: [medium]
  styleExpression: feminine
bestFor: [round]
favoredTraits: [short-face, straight-sides]
reasons:
  round: A long diagonal cuts across a round face and adds an angle.
  square: Uneven lengths break up the boxed outline of a square face.
  heart: The deep part slims a heart shape’s forehead, and the long side adds weight by the chin.
adjustments:
  short-face: take the long side to your collarbone
  angular-jaw: keep even the short side past the corner
  wide-cheekbones: let the long side skim your cheek
detail:
  - heading: What to ask for
    paragraphs:
      - "“An asymmetrical bob on a deep side part: just under my jaw on the short side, 2 in (5 cm) longer on the other.”"
  - heading: How to style it
    paragraphs:
      - Blow-dry smooth with heat protectant. Keep the ends straight and tuck the short side behind your ear.
  - heading: Upkeep
    paragraphs:
      - Trim every 6 weeks. The cut depends on its part, so choose the side first.
