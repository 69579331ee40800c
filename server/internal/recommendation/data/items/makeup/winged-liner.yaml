title: Winged liner
aliases: [winged liner, winged eyeliner, eyeliner, cat eye liner, eye makeup]
tags:
  styleExpression: feminine
bestFor: [triangle]
favoredTraits: [narrow-forehead, tapered-jaw]
reasons:
  oval: A flick at each eye plays up an oval’s cheekbones.
  round: A sharp, rising wing adds an angle to a round face.
  diamond: Wings widen the eye line above a diamond’s cheekbones.
  oblong: A long, low wing stretches an oblong face sideways.
  triangle: Outward wings pull focus to the top half of a triangle.
adjustments:
  long-face: draw the wing out more than up
  short-face: tilt the wing toward the tail of your brow
  angular-jaw: smudge the line a little
detail:
  - heading: Where it goes
    isOrdered: true
    paragraphs:
      - Look straight ahead and extend your lower lash line by 4 to 6 mm.
      - Join the tip to your upper lashes and fill it in. On hooded lids, draw it with your eyes open.
      - Sharpen the edge with a damp cotton swab.
  - heading: What to use
    paragraphs:
      - A felt-tip pen, waterproof if your lids get oily.
