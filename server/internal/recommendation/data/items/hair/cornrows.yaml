title: Cornrows
aliases: [cornrows, cornrow, canerows, straight backs, stitch braids]
tags:
  hairTextures: [curly, coily]
  hairLengths: [medium, long]
  styleExpression: neutral
bestFor: [oval]
favoredTraits: [short-face, angular-jaw]
reasons:
  oval: Close rows leave an oval’s whole outline on show.
  round: Straight-back lines and flat sides lengthen a round face.
  square: Neat rows match the definition of a square jaw.
cautions:
  triangle: Flat sides make the top of a triangle look narrower. Loose braids or locs add fullness there.
adjustments:
  short-face: run the rows straight back
  long-face: ask for rows that curve to the side
  wide-forehead: leave a few soft edges out
detail:
  - heading: What to ask for
    paragraphs:
      - “Six to eight straight-back cornrows, with light tension at the hairline.” You need at least 3 to 4 in (7.5 to 10 cm) of hair. They should never hurt, so speak up if they pull.
  - heading: Upkeep
    paragraphs:
      - Tie them down with satin at night and mist the parts with leave-in. Take them out after 2 to 4 weeks.
