title: Center highlight
aliases: [highlight, highlighter, strobing, illuminator]
tags:
  skinTypes: [normal, dry, sensitive]
  styleExpression: neutral
bestFor: [diamond]
favoredTraits: [short-face, wide-cheekbones]
reasons:
  round: A line of light down the middle lengthens a round face.
  square: A glowing center lets a square’s corners recede.
  heart: A wide touch of light on the chin rounds out a heart shape’s point.
  diamond: Light on the forehead and chin opens up a diamond’s narrower ends.
  triangle: A bright forehead brings the top of a triangle forward.
cautions:
  oblong: A bright vertical line lengthens an oblong face. Highlight the cheekbones only.
adjustments:
  narrow-forehead: fan the glow out above your brows
  long-face: keep each spot short and wide
  wide-forehead: use only a dot between your brows
detail:
  - heading: Where it goes
    isOrdered: true
    paragraphs:
      - Tap a little onto the center of your forehead.
      - Add a thin line down your nose, stopping before the tip, and a dot on your chin.
      - Press the edges in with a fingertip.
  - heading: What to use
    paragraphs:
      - A glitter-free liquid or balm. If you get shiny there, use a concealer one shade lighter instead.
