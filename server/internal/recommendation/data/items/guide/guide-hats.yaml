title: Pick a hat
aliases: [hat, hats, cap, beanie, fedora, bucket hat, baseball cap]
tags:
  styleExpression: neutral
bestFor: [oblong, triangle]
favoredTraits: [long-face]
reasons:
  oval: An oval suits nearly any hat with a brim narrower than the shoulders.
  round: A tall crown and an angled brim lengthen a round face.
  square: Round crowns and soft brims relax a square jaw.
  heart: A medium brim, tilted, slims a heart shape’s forehead.
  diamond: A shallow, wide crown adds width above a diamond’s cheekbones.
  oblong: A low crown and wide brim, worn level, shorten an oblong face.
  triangle: A full crown or upturned brim adds width above a triangle’s jaw.
adjustments:
  long-face: bring the brim down near your brows
  short-face: show a little forehead under the brim
  wide-cheekbones: pick a crown at least as wide as they are
detail:
  - heading: Step by step
    isOrdered: true
    paragraphs:
      - Measure around your head, 1/2 in (1 cm) above your brows and ears. Medium is usually 22.5 in (57 cm).
      - Between sizes, go up and add sizing tape.
      - "Choose the crown: tall adds length, low takes it away. A cuffed beanie counts as low."
      - "Choose the brim: level adds width, tilted adds an angle."
      - Check in a full-length mirror. One finger should fit under the band.
