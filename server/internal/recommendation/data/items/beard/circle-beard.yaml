title: Circle beard
aliases: [circle beard, goatee, door knocker]
tags:
  styleExpression: masculine
bestFor: [square]
favoredTraits: [angular-jaw, straight-sides]
reasons:
  oval: A compact ring gives an oval a focal point, even if the cheeks grow in thin.
  round: Bare cheeks and a dark center pull a round face downward.
  square: A rounded patch at the center softens a square chin.
  triangle: It draws the eye inward, away from the corners of a triangle’s jaw.
cautions:
  heart: Hair on the chin alone narrows a heart shape further. Let it run along the jaw.
adjustments:
  short-face: leave the bottom a little longer
  long-face: trim closely under your chin
  angular-jaw: curve the lower edge
detail:
  - heading: What to ask for
    paragraphs:
      - "“A circle beard at a #2 (1/4 in, 6 mm), joined to the mustache and just wider than my mouth. Shave the cheeks and neck.” Allow 3 to 4 weeks of growth."
  - heading: Upkeep
    paragraphs:
      - Shave around it every other day and trim weekly.
