title: Side-swept waves
aliases: [side swept waves, long waves, hollywood waves, deep side part, wavy hair]
tags:
  hairTextures: [straight, wavy, curly]
  hairLengths: [long]
  styleExpression: feminine
bestFor: [square]
favoredTraits: [angular-jaw, straight-sides]
reasons:
  round: A deep part and long waves slant across a round face.
  square: Big curves and an off-center part soften every corner of a square.
  heart: The sweep crosses a heart shape’s forehead and gathers by the chin.
  diamond: A side sweep adds fullness at a diamond’s temple and softens one cheekbone.
  oblong: Wide waves fill out the sides of an oblong face.
  triangle: Lift at the part pulls attention to the top of a triangle.
adjustments:
  long-face: brush the waves out wide
  short-face: lift the root at the part
  angular-jaw: keep the waves large and loose
detail:
  - heading: What to ask for
    paragraphs:
      - “Long layers cut for a deep side part, with the shortest piece at my cheekbone.”
  - heading: How to style it
    paragraphs:
      - Part above the arch of one brow. With heat protectant, curl everything one way on a 1.5 in (38 mm) iron. Let it cool, then brush it out.
  - heading: Upkeep
    paragraphs:
      - Trim every 10 to 12 weeks.
