title: French bob
aliases: [french bob, bob with bangs, micro bob]
tags:
  hairTextures: [straight, wavy, curly]
  hairLengths: [medium]
  styleExpression: feminine
bestFor: [oblong]
favoredTraits: [long-face, narrow-forehead]
reasons:
  oval: The short line frames an oval’s eyes and lips.
  oblong: Bangs and a lip-length line make an oblong face look shorter and fuller.
  triangle: It ends above a triangle’s jaw and puts the fullness at the cheeks.
cautions:
  round: Full bangs and cheek-level ends make a round face look shorter. A lob leaves more length.
adjustments:
  long-face: let the bangs graze your brows
  angular-jaw: ask for soft, point-cut ends
  narrow-forehead: have the bangs cut wide
detail:
  - heading: What to ask for
    paragraphs:
      - “A French bob level with my lips, with brow-length bangs and soft ends.” On curls, have it cut dry to allow for shrinkage.
  - heading: How to style it
    paragraphs:
      - Scrunch in a little cream and air-dry. Smooth only the bangs.
  - heading: Upkeep
    paragraphs:
      - Trim every 6 weeks and the bangs every 3.
