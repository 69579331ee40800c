title: Soft jaw contour
aliases: [jaw contour, jawline contour, chin contour]
tags:
  styleExpression: neutral
bestFor: [square, triangle]
favoredTraits: [angular-jaw, narrow-forehead]
reasons:
  round: A shadow just beneath the bone defines a round face’s jaw.
  square: A little shade rounds the corners of a square jaw.
  triangle: Shading the outer jaw brings a triangle’s base in line with its forehead.
cautions:
  heart: Shading the sides narrows a heart shape’s jaw further. Leave it bright.
adjustments:
  angular-jaw: concentrate on the corner below each ear
  tapered-jaw: use a light hand at the corners
  long-face: add a touch under the tip of your chin
detail:
  - heading: Where it goes
    isOrdered: true
    paragraphs:
      - Sweep from below your ear along the jaw, stopping halfway to your chin.
      - Blend down onto your neck so there is no line.
      - Set it with translucent powder to keep it off collars.
  - heading: What to use
    paragraphs:
      - A matte shade one step deeper than your skin, on a fluffy angled brush.
