title: Build a simple skin routine
aliases: [skin routine, skincare routine, skin care routine]
tags:
  styleExpression: neutral
bestFor: [oval]
reasons:
  oval: The swept-back cuts that suit an oval put skin on show, and three steps look after it.
  round: The lifted cuts that suit a round face bare the forehead, so take sunscreen to the hairline.
  square: A square jaw draws the eye, so carry your routine along it and down the neck.
  heart: The bangs that suit a heart shape leave product on the forehead, so cleanse it nightly.
  diamond: A diamond’s cheekbones catch the sun first, so give them a second pass of sunscreen.
  oblong: The bangs that suit an oblong face trap oil, so clip them back when you cleanse.
  triangle: The temple-lifting products that suit a triangle settle on skin, so cleanse to the hairline.
detail:
  - heading: Step by step
    isOrdered: true
    paragraphs:
      - In the morning, rinse or use a gentle cleanser with lukewarm water.
      - "Moisturize while your skin is damp: gel for oily skin, cream for dry, fragrance-free for sensitive."
      - Finish with broad-spectrum SPF 30 or higher, two finger-lengths for face and neck.
      - At night, cleanse and moisturize again.
      - Add one new product at a time, and try it on a small patch first. See a dermatologist about anything painful or lasting.
