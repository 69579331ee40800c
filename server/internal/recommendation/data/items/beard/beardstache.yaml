title: Beardstache
aliases: [beardstache, mustache with stubble, moustache and stubble]
tags:
  styleExpression: masculine
bestFor: [oblong]
favoredTraits: [long-face, narrow-forehead]
reasons:
  square: Stubble keeps a square jaw visible beneath a bold mustache.
  heart: Stubble fills out a heart shape’s jaw, and the mustache lowers the focus.
  diamond: A wide mustache over stubble adds breadth below a diamond’s cheekbones.
  oblong: A strong mustache adds width, and stubble adds no length to an oblong.
  triangle: The weight sits on the lip while a triangle’s jaw stays lightly shaded.
adjustments:
  tapered-jaw: "keep the stubble at a #2"
  narrow-forehead: "take the cheeks down to a #0.5"
  long-face: let the mustache grow wide
detail:
  - heading: What to ask for
    paragraphs:
      - "“Leave the mustache full, at 1/2 to 3/4 in (13 to 20 mm), and take the rest to a #1 (1/8 in, 3 mm) with a tapered neck.”"
  - heading: Upkeep
    paragraphs:
      - Trim the stubble twice a week and the lip line weekly.
