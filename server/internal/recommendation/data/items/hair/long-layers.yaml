title: Long face-framing layers
aliases: [long layers, layers, layered hair, face framing layers, butterfly cut, long hair]
tags:
  hairTextures: [straight, wavy]
  hairLengths: [long]
  styleExpression: neutral
bestFor: [round, square]
favoredTraits: [short-face, angular-jaw]
reasons:
  oval: Long layers trace an oval and keep length from looking heavy.
  round: Layers that start below the chin draw long lines beside a round face.
  square: Tapered pieces curve around a square jaw and soften it.
  heart: Layers from the chin down add body where a heart shape narrows.
  diamond: Chin-level pieces fill in beneath a diamond’s cheekbones.
adjustments:
  long-face: add one shorter piece at each cheekbone
  short-face: keep the overall length past your collarbone
  angular-jaw: ask for feathered ends at jaw level
detail:
  - heading: What to ask for
    paragraphs:
      - “Keep the length, with long layers in back and face-framing pieces that start just below my chin. I still want to tie it up.”
  - heading: How to style it
    paragraphs:
      - Blow-dry the front pieces over a large round brush, or air-dry with a light cream.
  - heading: Upkeep
    paragraphs:
      - Trim 0.5 in (1 cm) every 10 to 12 weeks.
