answers:
  - question: Which brow shape suits my face?
    phrasings: >-
      brow; brow shape face shape; eyebrows for my face; brows suit me; arched or straight brows;
      what eyebrow shape should i go for; brow shape
    shapeNotes:
      oval: >-
        On an oval, a soft, gently angled arch keeps the balance.
      round: >-
        On a round face, a higher, defined arch adds length and angles.
      square: >-
        On a square face, a softly curved, fuller brow offsets the jaw.
      heart: >-
        On a heart face, a soft, rounded brow with a low arch balances the chin.
      diamond: >-
        On a diamond face, a curved brow softens the cheekbones.
      oblong: >-
        On an oblong face, flat, straight brows with a longer tail add width.
      triangle: >-
        On a triangle face, a fuller brow with a long, outward arch widens the upper face.
    text: >-
      Stay close to your natural shape. Hold a pencil at the side of your nose: straight up marks
      the start, through the outer edge of the iris the arch, and past the eye's corner the tail.

  - question: How do I tidy my eyebrows?
    phrasings: >-
      pluck brows; unibrow; groom brows; men eyebrows; bushy brows; trim brows; threading or
      waxing brows; shape brows at home; clean up brows; eyebrows meet in the middle; messy
      eyebrows; thick brows tidy; shave between brows; how often pluck brows; shape my brows
      myself
    text: >-
      After a shower, tweeze between the brows, keeping the gap about as wide as the bridge of
      your nose. Brush them up and snip only the tips that stand above the line, then pluck
      obvious strays underneath. Step back from the mirror every few hairs. Repeat every 2 to 3
      weeks; threading or waxing lasts about 4.

  - question: How do I fill in sparse brows?
    phrasings: >-
      thin brows; fill brows; overplucked brows; grow brows; thick brows; brow pencil; patchy
      brows; castor oil brows; brow gel; overplucked never grew back; barely any eyebrows; light
      eyebrows; brow tails missing; gap in eyebrow; do my brows with pencil; brow color; brows
      darker or lighter than hair; brow pencil shade
    text: >-
      Draw short, hair-like strokes with a fine pencil close to your brow color, keeping the inner
      end lightest, then brush through and set with tinted gel. To regrow them, put the tweezers
      away for 3 to 4 months. Castor oil adds shine but has no evidence for growth.

  - question: How do I even out my brows?
    phrasings: >-
      uneven brows; one eyebrow higher; brows not match
    text: >-
      Nearly everyone's brows differ, often because one side lifts more when you talk. Relax your
      face and mark the start, arch and tail on both. Fill a little above the lower brow and a
      little below the higher one, rather than plucking them to match.

  - question: Is brow lamination or microblading worth it?
    phrasings: >-
      brow lamination; microblading; brow tint; soap brows
    text: >-
      A tint darkens fine hairs for 3 to 4 weeks, and lamination sets them upward for 6 to 8.
      Microblading is a tattoo that lasts 1 to 2 years and can blur on oily skin, so use a
      licensed artist and ask for photos of healed work. Try a strong-hold gel first to see if you
      like the look.
