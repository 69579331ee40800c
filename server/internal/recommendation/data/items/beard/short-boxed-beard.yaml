title: Short boxed beard
aliases: [short boxed beard, boxed beard, short beard, corporate beard, trimmed beard]
tags:
  styleExpression: masculine
bestFor: [oval, round, diamond]
favoredTraits: [tapered-jaw, wide-forehead]
reasons:
  oval: Neat edges give an oval a more defined jaw.
  round: Sharp lines and squared corners build a jaw angle on a round face.
  heart: Squared corners broaden a heart shape’s chin.
  diamond: A boxed base brings a diamond’s jaw in line with its cheekbones.
  oblong: Kept full at the sides and short below, it widens an oblong face.
cautions:
  square: Hard corners on a square jaw can look blocky. Round off the base.
adjustments:
  tapered-jaw: leave extra length at the corners
  short-face: let the chin grow to 3/4 in (2 cm)
  long-face: keep the chin no longer than the sides
detail:
  - heading: What to ask for
    paragraphs:
      - "“A short boxed beard: a #4 (1/2 in, 13 mm) on the jaw and chin, a #2 at the sideburns, straight cheek lines and a neckline two fingers above my Adam’s apple.” Allow 4 to 6 weeks of growth."
  - heading: Upkeep
    paragraphs:
      - Trim weekly and shave the edges every 2 to 3 days.
