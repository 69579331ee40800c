title: High-top fade
aliases: [high top, high top fade, flat top, flattop, box fade]
tags:
  hairTextures: [coily]
  hairLengths: [short]
  styleExpression: masculine
bestFor: [round]
favoredTraits: [short-face, tapered-jaw]
reasons:
  oval: Its sharp geometry stands out against an oval’s curves.
  round: A flat top and straight sides give a round face height and corners.
  triangle: Flared slightly at the top, it mirrors the width of a triangle’s jaw.
cautions:
  oblong: A tall block adds length to an oblong face. Short twists worn forward keep the texture.
adjustments:
  long-face: stop at 2 in (5 cm) of height
  short-face: let the top grow past 3 in (7.5 cm)
  angular-jaw: have the top corners slightly rounded
detail:
  - heading: What to ask for
    paragraphs:
      - "“A high-top, 2 to 3 in (5 to 7.5 cm) tall, leveled freehand. Fade the sides from skin to a #2, and line up my natural hairline.”"
  - heading: How to style it
    paragraphs:
      - Mist with leave-in conditioner, pick upward from the roots and pat the top level.
  - heading: Upkeep
    paragraphs:
      - Reshape every 2 weeks. Sleep on a satin pillowcase.
