title: Full rounded beard
aliases: [full beard, long beard, big beard, garibaldi, bushy beard]
tags:
  styleExpression: masculine
bestFor: [heart, diamond]
favoredTraits: [wide-forehead, wide-cheekbones]
reasons:
  oval: An oval can take the extra bulk and stay in proportion.
  heart: Real volume at the jaw balances a heart shape’s forehead.
  diamond: A broad, rounded base fills out a diamond’s chin.
  oblong: Grown wide and trimmed short underneath, it fills out an oblong face.
cautions:
  round: Full cheeks add width to a round face. Keep the sides short and the length at the chin.
  triangle: Bulk on the sides widens a triangle’s jaw. Keep the cheeks close.
adjustments:
  long-face: stop 1 in (2.5 cm) below your chin
  tapered-jaw: let the corners fill out before shaping
  straight-sides: taper the sideburns closely
detail:
  - heading: What to ask for
    paragraphs:
      - "“Shape it freehand to 1.5 to 2 in (4 to 5 cm) with a rounded base. Blend the sideburns with a #4 and clear my lip.” Allow 3 to 4 months of growth."
  - heading: Upkeep
    paragraphs:
      - Oil and brush it daily, wash it two or three times a week, and have it shaped monthly.
