title: Chevron mustache
aliases: [mustache, moustache, chevron, stache]
tags:
  styleExpression: masculine
bestFor: [oblong, triangle]
favoredTraits: [long-face, angular-jaw]
reasons:
  oval: An oval has room for one bold feature.
  oblong: A thick horizontal line divides an oblong’s length.
  triangle: It moves attention up from a triangle’s jaw to the center of the face.
adjustments:
  long-face: grow the ends a little past the corners of your mouth
  short-face: angle the ends slightly down
  angular-jaw: a clean shave elsewhere will show the line
detail:
  - heading: What to ask for
    paragraphs:
      - "“A chevron: full thickness, scissor-trimmed to just touch my top lip, sloping to the corners of my mouth.” Allow 6 to 8 weeks of growth."
  - heading: Upkeep
    paragraphs:
      - Comb it down daily. Trim the lip line weekly, dry and with your mouth relaxed.
