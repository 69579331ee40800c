answers:
  - question: Which makeup suits my face shape?
    phrasings: >-
      makeup; makeup for my face shape; makeup tips suit me; makeup placement; what makeup suits
      me; makeup that suits my face; best makeup for me
    matches: makeup
    shapeNotes:
      oval: >-
        On an oval, follow your bone structure: soft contour under the cheekbones and blush
        blended upward.
      round: >-
        On a round face, work on the diagonal: contour under the cheekbones, with blush swept up
        to the temples.
      square: >-
        On a square face, soften the corners: blush on the apples and a little contour at the jaw
        and temples.
      heart: >-
        On a heart face, bronze the temples and sides of the forehead, and keep the chin light.
      diamond: >-
        On a diamond face, highlight the forehead and chin, with blush on the apples.
      oblong: >-
        On an oblong face, work sideways: horizontal blush, with bronzer at the hairline and chin.
      triangle: >-
        On a triangle face, contour the sides of the jaw and highlight the temples.
    text: >-
      Darker shades make an area recede and lighter ones bring it forward. Start with less than
      you think, and check in daylight.

  - question: Where should I contour?
    phrasings: >-
      contour; contour for my face shape; how to contour; contour placement; start contour;
      contour slim face; contour cheekbones; contour chubby cheeks; fake cheekbones makeup; makeup
      slim face; contour big forehead; where to put contour; make forehead look smaller with
      makeup; makeup big forehead; makeup shorten long face; bronzer face shape
    shapeNotes:
      oval: >-
        On an oval, a soft line under the cheekbones is all you need.
      round: >-
        On a round face, contour under the cheekbones on a diagonal, at the temples and along the
        sides of the jaw.
      square: >-
        On a square face, contour the corners of the jaw and the sides of the forehead.
      heart: >-
        On a heart face, contour the temples and sides of the forehead, lightly under the
        cheekbones, and just the tip of the chin.
      diamond: >-
        On a diamond face, shade only the outer edge of the cheekbones, and highlight the forehead
        and chin.
      oblong: >-
        On an oblong face, contour along the hairline and under the chin, and keep the cheek line
        horizontal.
      triangle: >-
        On a triangle face, contour along the sides of the jaw and leave the temples light.
    text: >-
      Use a matte, cool-toned shade one or two steps deeper than your skin. On the cheeks, start
      at the ear, stop below the outer corner of your eye, and blend upward until there's no edge.
      Shading along the hairline makes a forehead look smaller.

  - question: Where should I put blush?
    phrasings: >-
      blush; blush placement; blush for my face shape; apply blush; blush color; cream or powder
      blush
    shapeNotes:
      oval: >-
        On an oval, start on the apples and blend up along the cheekbones.
      round: >-
        On a round face, place blush high on the cheekbones and sweep it up toward the temples.
      square: >-
        On a square face, blend blush in soft circles on the apples of the cheeks.
      heart: >-
        On a heart face, put blush on the outer apples, just below the cheekbones, and curve it in
        a C toward the temples.
      diamond: >-
        On a diamond face, keep blush on the apples and blend it outward, level.
      oblong: >-
        On an oblong face, sweep blush horizontally from the apples toward the ears.
      triangle: >-
        On a triangle face, sweep blush high, toward the temples.
    text: >-
      Keep blush two fingers away from your nose and build in thin layers. Cream suits dry skin
      and powder lasts on oily skin. Pink and peach flatter lighter skin; berry, brick and orange
      glow on deeper skin.

  - question: What is the difference between bronzer and contour?
    phrasings: >-
      bronzer vs contour; bronzer; cream or powder contour; bronzer shade
    text: >-
      Contour imitates shadow, so it's matte and cool-toned and goes in the hollows: under the
      cheekbones and jaw. Bronzer imitates sun, so it's warm and goes on the high points:
      forehead, cheeks and nose. If contour looks orange, it's too warm; if muddy, use less and
      blend upward. Put creams on before powder.

  - question: Where does highlighter go?
    phrasings: >-
      highlighter; apply highlighter; highlighter face shape; highlighter texture
    styleId: center-highlight
    text: >-
      Tap a little on the tops of the cheekbones, the inner corners of the eyes and the cupid's
      bow. Shine emphasizes texture, so keep it off breakouts and large pores. Pearl suits fair
      skin, champagne medium, and gold or bronze deep skin.

  - question: How do I contour my nose?
    phrasings: >-
      nose contour; slim nose makeup; make nose smaller with makeup; contour wide nose
    text: >-
      With a small brush and a cool, matte shade, draw two thin lines down the sides of the
      bridge; closer lines look narrower. Shade under the tip to shorten it. Blend with a
      fingertip, then add a thin line of light concealer down the center. It should be barely
      visible in daylight.

  - question: How do I contour my jaw?
    phrasings: >-
      contour jawline; contour double chin; makeup for jawline; makeup hide double chin; makeup
      define jawline
    text: >-
      Sweep a matte, cool-toned shade just under the jawbone from ear to chin, and blend it down
      onto the neck so there's no stripe. For the area under the chin, shade a soft triangle
      pointing toward the throat. Keep shimmer away from it, and set with powder.

  - question: Which makeup should I avoid?
    phrasings: >-
      makeup to avoid for my face shape; makeup mistakes; worst makeup
    stylesToAvoid: makeup
    text: >-
      These are tendencies, not rules. Makeup washes off, so try it and take a photo in daylight.

  - question: Which contour and blush suit deep skin?
    phrasings: >-
      contour dark skin; contour looks ashy; deep skin tone contour; makeup looks gray on dark
      skin; blush for dark skin; foundation ashy; bronzer deep skin; powder flashback; brown skin
      makeup
    text: >-
      Ashiness comes from shades that are too light, too gray or made on a white base. For
      contour, choose a rich espresso or red-brown cream about two shades deeper than your skin; a
      deeper foundation or concealer works well. Berry, brick and orange blush stay vivid, and a
      tinted or yellow-toned powder sets without a cast.

  - question: Why does my contour look muddy?
    phrasings: >-
      contour looks muddy; contour looks dirty; contour orange; contour shade; contour patchy;
      contour stripe; blend contour; contour too harsh; contour pale skin; contour color
    text: >-
      Muddy contour is usually too much product, a shade that's too dark or too warm, or blending
      downward. Choose a cool taupe just one or two shades deeper than your skin, pick it up from
      the back of your hand, and tap and blend upward with a clean brush. Keep cream on cream and
      powder on powder.

  - question: Where does bronzer go?
    phrasings: >-
      where to put bronzer; apply bronzer; bronzer placement
    text: >-
      Bronzer goes where the sun would land: the top of the forehead, the high part of the cheeks
      and lightly across the nose. Sweep a soft 3 shape from forehead to cheekbone to jaw on each
      side, with a fluffy brush and a warm shade one or two steps deeper than your skin. Blend a
      little onto your neck.
