title: Long layered curls
aliases: [long curls, long curly hair, layered curls, curly layers, curly hair, perm]
tags:
  hairTextures: [curly, coily]
  hairLengths: [long]
  styleExpression: neutral
bestFor: [square]
favoredTraits: [angular-jaw, straight-sides]
reasons:
  oval: Layered curls surround an oval without swamping it.
  round: Long layers let curls fall past a round face instead of widening it.
  square: Spirals along the sides soften a square jaw.
  heart: Curls that build below the chin balance a heart shape’s forehead.
  diamond: Fullness at the shoulders evens out a diamond’s cheekbones.
  oblong: Wide, springy layers give an oblong face breadth.
  triangle: Shorter top layers keep the volume above a triangle’s jaw.
adjustments:
  long-face: add a few shorter curls at cheek level
  short-face: lift the roots at the crown
  narrow-forehead: clip the roots at your temples as they dry
detail:
  - heading: What to ask for
    paragraphs:
      - “A dry cut with long, rounded layers, keeping it below my shoulders when curly. No razor or thinning shears.”
  - heading: How to style it
    paragraphs:
      - Detangle with conditioner in. Rake leave-in and gel through wet sections, scrunch and diffuse.
  - heading: Upkeep
    paragraphs:
      - Trim every 12 weeks. Gather it loosely on top of your head at night.
