topic: hair
answers:
  - question: Would a bob suit me?
    phrasings: >-
      bob; bob face shape; should i get a bob; bob or lob; can i pull off a bob; ask barber for
      bob
    styleId: chin-length-bob
    text: >-
      The eye goes to wherever a bob ends. Chin length adds width at the jaw, while a lob at the
      collarbone lengthens and still ties back. Blunt ends make fine hair look thicker, and hidden
      layers keep thick hair from forming a triangle. Trim every 6 to 8 weeks.

  - question: Would a wolf cut suit me?
    phrasings: >-
      wolfcut; wolfcut face shape; shag; wolfcut straight hair; ask for wolfcut; wolfcut vs
      mullet; wolfcut vs shag; wolfcut fine hair; wolfcut thick hair; wolfcut curly hair; ask
      barber for wolfcut
    styleId: layered-shag
    text: >-
      A wolf cut is a shag with short, choppy layers at the crown, wispy ends and usually curtain
      bangs; it keeps more length at the sides than a mullet. It falls into place on wavy or thick
      hair. Straight hair needs salt spray and a quick blow-dry, and fine hair does better with
      fewer layers. Reshape it every 8 to 10 weeks.

  - question: Should I get layers?
    phrasings: >-
      layers; layers face shape; face framing layers; layers or blunt; butterfly cut; where should
      layers start; layers make hair look thinner; layers fine hair; layers thick hair; ask barber
      for layers
    styleId: long-layers
    text: >-
      Layers remove weight and add movement, so they help thick, wavy and curly hair most. Fine
      hair looks fuller with a blunt base and a few face-framing pieces. The shortest layer draws
      the eye: start it at the cheekbone to highlight that, or below the chin to lengthen the
      face.

  - question: Should I wear a middle part or a side part?
    phrasings: >-
      middlepart or sidepart; middlepart suit me; middlepart face shape; sidepart face shape;
      which way to part my hair; middlepart; sidepart; change my part
    shapeNotes:
      oval: >-
        An oval can wear either a middle or a side part.
      round: >-
        On a round face, a deep side part adds angles, and a middle part works when the hair falls
        below the chin.
      square: >-
        On a square face, an off-center or side part softens the angles.
      heart: >-
        On a heart face, a side part or a soft middle part with curtain pieces narrows the
        forehead.
      diamond: >-
        On a diamond face, a side part adds useful width up top.
      triangle: >-
        On a triangle face, a side part adds useful width up top.
      oblong: >-
        On an oblong face, a side part adds width, while a flat middle part adds length.
    text: >-
      A middle part emphasizes symmetry and length; a side part adds volume and softens
      differences between the two sides. To change yours, set it on wet hair, blow-dry it in place
      and clip it for 10 minutes. It settles in about 2 weeks.

  - question: Would a bun or ponytail suit me?
    phrasings: >-
      bun; ponytail; hair up or down; bun face shape; how long for a man bun; tie my hair back;
      hair up suit
    styleId: top-knot
    text: >-
      A high bun or ponytail adds height, and a low one keeps the face's length as it is. Leave a
      few pieces loose at the temples to soften the outline. A bun takes about 8 to 10 inches of
      hair. Use a fabric tie, keep it loose and vary the position to protect your hairline.

  - question: How do I get through the awkward stage?
    phrasings: >-
      growout; growout awkward phase; awkward length; growing out my hair; growout buzz cut;
      growout pixie; grow long hair men; growout fade; how long from buzz to long hair; buzz to
      middlepart; how long growout buzz; growing hair looks bad; in between length; how long to
      grow a flow; growout undercut; should i trim while growing out; growout mullet; growout
      layers; growout bob; hair in my eyes too short to tie; trims while growing out; awkward
      stage hair; hair looks like a helmet growing
    text: >-
      Months 3 to 8 are the awkward ones. Keep getting a small trim every 8 to 10 weeks, and say
      "I'm growing it out, just tidy the neck and ears," so the top can catch up. Push it back
      with a light cream or salt spray, and use hats, headbands or clips on bad days. At half an
      inch a month, ear length takes about a year.

  - question: How can I make my hair grow faster?
    phrasings: >-
      hair grow fast; how fast does hair grow; how long to grow hair; hair not growing; grow
      longer hair; hair stuck at same length; how long for hair to grow back; hair grows slow;
      hair growth tips; inches per month hair; hair will not get longer; length retention
    text: >-
      Hair grows about half an inch a month, or 6 inches a year, and no product speeds that up
      much. What you can do is keep the length you grow: condition every wash, limit heat and
      bleach, detangle gently and trim split ends before they travel. Eat enough protein and iron,
      since a shortage slows growth.

  - question: Are hair extensions a good idea?
    phrasings: >-
      extensions; clip in extensions; tape ins; wig; weave; extensions damage
    text: >-
      Clip-ins and halo extensions are gentlest, because they come out at night. Tape-ins and
      sew-ins need moving up every 6 to 8 weeks, and can strain fine hair. Match the color to your
      ends in daylight. They should never feel tight; if they pull, have them loosened. A glueless
      wig over a satin cap puts the least strain on your hairline.
