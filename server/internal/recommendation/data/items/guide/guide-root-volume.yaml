title: Put volume where you want it
aliases: [volume, root volume, flat hair, blow dry, blowout, diffuse]
tags:
  styleExpression: neutral
bestFor: [round, triangle]
favoredTraits: [narrow-forehead]
reasons:
  round: Lift at the crown, with smooth sides, lengthens a round face.
  square: Rounded lift on top stretches a square outline.
  heart: Volume kept low, around the jaw, balances a heart shape.
  diamond: Lift at the temples evens out a diamond’s cheekbones.
  oblong: Full sides and a flat crown balance an oblong face.
  triangle: Volume at the temples is the quickest way to balance a triangle.
adjustments:
  narrow-forehead: lift the roots along your front hairline too
  short-face: save a little mousse for the crown
  long-face: keep any height modest
detail:
  - heading: Step by step
    isOrdered: true
    paragraphs:
      - Keep conditioner off your roots, and blot with a towel.
      - Put mousse only where you want lift, and heat protectant everywhere.
      - Dry those roots against their growth on medium heat. For curls and coils, clip the roots and diffuse.
      - Hold the lift for 10 seconds under cool air.
      - Dry the rest downward. Revive it the next day with dry shampoo or a pick.
