title: Van Dyke
aliases: [van dyke, vandyke, anchor beard, chin beard]
tags:
  styleExpression: masculine
bestFor: [round]
favoredTraits: [short-face, straight-sides]
reasons:
  round: The pointed chin piece gives a round face a sharper finish.
  square: A narrow point tapers a square chin.
  triangle: A slim, central shape makes a triangle’s jaw look less wide.
cautions:
  oblong: A narrow point lengthens an oblong face. A mustache alone adds width instead.
adjustments:
  short-face: grow the point to 1 in (2.5 cm)
  long-face: keep the point short and blunt
  narrow-forehead: keep the mustache no wider than your mouth
detail:
  - heading: What to ask for
    paragraphs:
      - "“A Van Dyke: a separate mustache, and a chin beard tapered to a point about 3/4 in (2 cm) long. Clean-shaven everywhere else.” Allow 6 weeks of growth."
  - heading: Upkeep
    paragraphs:
      - Shave your cheeks every day or two. Shape the point and mustache with a little wax.
