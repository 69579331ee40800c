title: Find your photo angles
aliases: [photo angles, selfie angle, posing, best angle, photogenic]
tags:
  styleExpression: neutral
bestFor: [round, square]
reasons:
  oval: An oval reads well straight on, so good light makes the difference.
  round: A slight turn and side light give a round face more contour.
  square: A three-quarter turn shows off the line of a square jaw.
  heart: A lens at eye level keeps a heart shape’s forehead and chin in balance.
  diamond: Soft front light shows a diamond’s cheekbones without deep shadows.
  oblong: A level chin and a little distance keep an oblong true to life.
  triangle: A lens just above eye level brings a triangle’s upper half forward.
adjustments:
  wide-forehead: skip the high overhead angle
  long-face: keep the phone upright, not tilted
  tapered-jaw: ease your chin forward a little
detail:
  - heading: Step by step
    isOrdered: true
    paragraphs:
      - Face a window and turn off overhead lights.
      - Prop the phone at eye level, 4 to 5 ft (1.2 to 1.5 m) away, and use 2x zoom. A close lens enlarges whatever is nearest.
      - Stand tall, then move your forehead slightly toward the camera.
      - Take one photo straight on, and one turned about 20 degrees each way.
      - Compare them the next day and remember the side you like.
