title: Long hair with full bangs
aliases: [bangs, fringe, full bangs, blunt bangs, straight bangs, full fringe]
tags:
  hairTextures: [straight, wavy]
  hairLengths: [long]
  styleExpression: feminine
bestFor: [oblong]
favoredTraits: [long-face, narrow-forehead]
reasons:
  oval: An oval has room for a bold line above the eyes.
  oblong: A full fringe takes the forehead out of an oblong’s length.
  triangle: Bangs cut temple to temple make a triangle’s forehead look wider.
cautions:
  round: A solid fringe shortens a round face. Side-swept bangs keep its length.
  square: A straight fringe boxes in a square face. Curtain bangs are softer.
adjustments:
  long-face: keep the bangs thick and just below your brows
  narrow-forehead: have the bangs cut past the outer corners of your eyes
  angular-jaw: ask for longer, rounded corners
detail:
  - heading: What to ask for
    paragraphs:
      - “Full bangs at brow length, cut dry, slightly longer at the corners.” Point out any cowlick first.
  - heading: How to style it
    paragraphs:
      - Dry them right after washing, brushing left and then right so they lie flat. Use dry shampoo between washes.
  - heading: Upkeep
    paragraphs:
      - Trim the bangs every 3 weeks.
