title: Choose necklines and collars
aliases: [neckline, necklines, collar, collars, v neck, turtleneck, crew neck]
tags:
  styleExpression: neutral
bestFor: [round, oblong]
favoredTraits: [short-face]
reasons:
  round: V-necks and point collars make a round face look longer.
  square: Scoop necks and rounded collars soften a square jaw.
  heart: Boat necks and spread collars add width under a heart shape’s chin.
  diamond: Crew and cowl necks give a diamond’s chin a broader base.
  oblong: Crew necks, turtlenecks and spread collars shorten an oblong face.
  triangle: An open V or a long point collar tapers a triangle’s jaw.
adjustments:
  long-face: start with your higher necklines
  short-face: leave the top button open
  angular-jaw: try softer fabrics at the neck
detail:
  - heading: Step by step
    isOrdered: true
    paragraphs:
      - Pull out a crew neck, a V-neck and a collared shirt in similar colors.
      - Photograph each from the chest up, in the same spot.
      - Compare the openings. Deep ones add length; high or wide ones add width.
      - "Look for contrast: curves under an angular jaw, points under a curved one."
      - Check a buttoned collar’s fit. Two fingers should slide inside.
