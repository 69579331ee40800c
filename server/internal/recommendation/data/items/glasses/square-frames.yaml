title: Bold square frames
aliases: [square frames, square glasses, thick frames, chunky glasses]
tags:
  styleExpression: neutral
bestFor: [round, oval, oblong]
favoredTraits: [long-face, tapered-jaw]
reasons:
  oval: An oval can carry a thick, graphic frame without being overpowered.
  round: Bold corners are the clearest contrast to a round face.
  oblong: Deep, solid rims break an oblong face into shorter sections.
  triangle: A substantial frame gives the eyes as much weight as a triangle’s jaw.
cautions:
  square: Boxy frames double up on a square jaw. Rounder lenses give more contrast.
  heart: Heavy rims add weight where a heart shape is widest. Try a thinner or clear version.
adjustments:
  long-face: go for lenses 42 mm deep or more
  short-face: stay near 40 mm deep
  angular-jaw: look for softened corners
detail:
  - heading: What to look for
    paragraphs:
      - Acetate rims 4 to 6 mm thick, with lenses 40 to 45 mm deep. Tortoiseshell is gentler than black.
  - heading: Size
    paragraphs:
      - "Start near 51-20-145: lens width, bridge and arm length in mm, printed inside the arm."
  - heading: Fit check
    paragraphs:
      - Smile. If the rims lift, ask for a low-bridge fit or a shallower lens.
