title: Balbo
aliases: [balbo, balbo beard, extended goatee]
tags:
  styleExpression: masculine
favoredTraits: [tapered-jaw, wide-cheekbones]
reasons:
  round: Clean cheeks and a sculpted base add structure to a round face.
  square: With the corners shaved, it tapers a square jaw toward the chin.
  heart: A wide band of hair broadens a heart shape’s chin.
  diamond: It widens a diamond’s chin and leaves the cheekbones bare.
adjustments:
  tapered-jaw: extend the beard 1 in (2.5 cm) past each corner of your mouth
  short-face: "leave the chin at a #4"
  long-face: "trim the chin to a #2"
detail:
  - heading: What to ask for
    paragraphs:
      - "“A Balbo at a #3 (3/8 in, 10 mm): no sideburns, a detached mustache, and a soul patch joined to a wide chin beard.” Grow a full beard for 4 weeks first."
  - heading: Upkeep
    paragraphs:
      - Edge it every 2 to 3 days, working out from the center so both sides match.
