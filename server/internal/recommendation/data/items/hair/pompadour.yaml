title: Pompadour
aliases: [pompadour, pomp, undercut]
tags:
  hairTextures: [straight, wavy]
  hairLengths: [short]
  styleExpression: masculine
bestFor: [round]
favoredTraits: [short-face, straight-sides]
reasons:
  oval: An oval can carry a tall, swept-back front with ease.
  round: A tall front over tight sides gives a round face a strong vertical line.
  square: The rounded roll adds height and a curve above a square jaw.
cautions:
  heart: Volume above a bare forehead makes a heart shape top-heavy. Let some hair fall forward.
  oblong: A tall roll over tight sides stretches an oblong face. A low side part is just as polished.
adjustments:
  long-face: keep the roll low and wide
  short-face: build the front to a full 3 in (7.5 cm)
  tapered-jaw: ask for squared corners on top
detail:
  - heading: What to ask for
    paragraphs:
      - "“A pompadour: 5 in (13 cm) at the front, 3 in (7.5 cm) at the crown. A mid fade from a #1 to a #3.”"
  - heading: How to style it
    paragraphs:
      - Blow-dry the front up and back over a round brush. Comb in water-based pomade from back to front, then nudge the roll forward.
  - heading: Upkeep
    paragraphs:
      - Refresh the fade every 2 to 3 weeks. Allow 10 minutes each morning.
