title: Rimless frames
aliases: [rimless, rimless glasses, frameless glasses]
tags:
  styleExpression: neutral
bestFor: [heart]
favoredTraits: [wide-forehead, angular-jaw]
reasons:
  square: Soft-edged lenses add no more lines to a square face.
  heart: With no rim, nothing adds weight to the top of a heart shape.
  diamond: Barely-there lenses leave a diamond’s cheekbones in full view.
cautions:
  triangle: Invisible rims leave all the emphasis on a triangle’s jaw. A defined top rim balances it.
adjustments:
  angular-jaw: have the lenses cut as soft ovals
  tapered-jaw: ask for a gently squared lens
  long-face: have the lenses cut 2 to 3 mm deeper
detail:
  - heading: What to look for
    paragraphs:
      - A titanium bridge and arms, with Trivex or polycarbonate lenses, which resist cracking at the drill holes. Add an anti-reflective coating.
  - heading: Size
    paragraphs:
      - "Start near 51-18-140: lens width, bridge and arm length in mm."
  - heading: Upkeep
    paragraphs:
      - Take them off with both hands, and have the mounts tightened twice a year.
