title: Statement lip
aliases: [lipstick, bold lip, red lip, statement lip, lip liner, lip color]
tags:
  styleExpression: feminine
bestFor: [heart]
favoredTraits: [wide-forehead, wide-cheekbones]
reasons:
  oval: An oval carries one bold color with little else.
  square: A rounded lip line brings a curve to a square’s lower half.
  heart: Strong color low on the face balances a heart shape’s forehead.
  diamond: A full lip adds width beneath a diamond’s cheekbones.
  oblong: Color taken right to the corners adds a horizontal to an oblong face.
cautions:
  triangle: A dark lip draws the eye to a triangle’s jaw. Pair a softer shade with stronger eyes.
adjustments:
  tapered-jaw: line all the way to the corners
  angular-jaw: round off the cupid’s bow
  wide-forehead: keep your eye makeup light
detail:
  - heading: Where it goes
    isOrdered: true
    paragraphs:
      - Apply balm, wait a minute and blot.
      - Trace your natural edge with a matching liner.
      - Fill in, blot and add a second coat.
  - heading: What to use
    paragraphs:
      - Satin for dry lips, matte for long wear. Try brick, berry or a blue-red in daylight.
