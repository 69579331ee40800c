topic: skincare
answers:
  - question: Can I shrink my pores?
    phrasings: >-
      pore; big pores; open pores; shrink pores; pores on nose; cold water close pores
    text: >-
      Pore size is mostly genetic, and pores don't open or close with hot or cold water. They look
      smaller when they're clear: use salicylic acid 2 to 3 times a week, niacinamide daily, or a
      retinoid, plus sunscreen to keep the skin around them firm. A blurring primer helps for a
      day. Everyone has visible pores up close.

  - question: What helps dark spots?
    phrasings: >-
      fade dark spots; darkspot; uneven skin tone; melasma; even out skin tone; dark around mouth;
      dark patches; darkspot upper lip; darkspot cheeks; darkspot from sun; sun damage; fade marks
      dark skin; two toned face; darkspot forehead
    text: >-
      Daily sunscreen comes first, ideally tinted SPF 50, or they keep coming back. Add one fading
      ingredient: vitamin C in the morning, or azelaic acid, niacinamide or retinol at night.
      Expect 8 to 12 weeks for a visible change. Go gently, because irritation darkens marks,
      especially on deeper skin tones.

  - question: How do I calm redness?
    phrasings: >-
      redness; red nose; face gets red easily; redness around nose; broken capillaries; calm skin
    text: >-
      Use lukewarm water, a fragrance-free cleanser and moisturizer, and a mineral sunscreen.
      Azelaic acid, niacinamide and centella calm skin over 4 to 8 weeks. Notice your triggers,
      commonly heat, alcohol, spicy food and scrubs. A green-tinted primer hides it. Redness that
      stays or comes with bumps is worth having checked.

  - question: How do I get glowing skin?
    phrasings: >-
      glow; dull skin; skin looks dull; glowing skin; skin looks tired; healthy looking skin; skin
      dull and gray
    text: >-
      Glow is a smooth, hydrated surface reflecting light. Exfoliate once or twice a week with
      lactic or glycolic acid, use vitamin C and sunscreen in the morning, and put a hyaluronic
      acid serum under moisturizer on damp skin. With 7 to 9 hours of sleep, most people see a
      change in about 4 weeks.

  - question: How do I smooth uneven texture?
    phrasings: >-
      skin texture; rough skin; bumpy skin; smooth skin; textured skin; uneven texture; texture on
      cheeks; texture on forehead; texture on chin
    text: >-
      Use a gentle acid once or twice a week, salicylic if you're oily and lactic if you're dry,
      and retinol on two other nights. Moisturize daily and allow 8 to 12 weeks. Real skin always
      has some texture, and overhead light exaggerates it; the poreless look online is a filter.

  - question: How do I prevent wrinkles?
    phrasings: >-
      wrinkle; forehead wrinkles; look younger; anti aging routine; when to start anti aging;
      wrinkles without botox; wrinkles under eyes; lines on forehead; lines around eyes; skin at
      40; skincare in my 30s; skincare at 50; elevens between brows; aging skin; keep skin young;
      turned 30 what to add; turned 40 skincare; add to routine at 30
    text: >-
      Daily sunscreen does the most, since sun causes the majority of visible aging. Retinol at
      night is the best-proven way to soften fine lines, over 3 to 6 months, and moisturizer
      plumps them right away. Take both down your neck, wear sunglasses and avoid smoking. Lines
      from expression are a normal part of a face.

  - question: What helps smile lines or sagging?
    phrasings: >-
      smileline; jowls; sagging skin; loose skin face; firm skin; tighten skin; marionette lines
    text: >-
      Smile lines come from the way cheeks are built, and people have them at every age.
      Sunscreen, retinol and moisturizer keep the skin firmer and soften them a little, but no
      cream or exercise lifts tissue. Light from the front, blush placed high, and layers or a
      short beard at the jaw all change how they read.

  - question: What helps dark circles?
    phrasings: >-
      darkcircle; undereye; fix dark circles; look tired; tired eyes; hollow under eyes; dark
      circles even with sleep; always look exhausted; purple under eyes; shadows under eyes;
      sunken eyes; tear troughs; look less tired; eyes look dead; darkcircle color
    text: >-
      Dark circles are often genetic: thin skin, pigment, or a hollow that casts a shadow. Get 7
      to 9 hours of sleep, treat any allergies and avoid rubbing. Caffeine serum or a cold
      compress helps bluish circles, and sunscreen with vitamin C or a gentle retinol helps brown
      ones. For hollows, a peach corrector and concealer work best.

  - question: How do I reduce puffy eyes?
    phrasings: >-
      eyebag; eye bags morning; undereye puffy; puffy eyes after crying; fix eye bags; bags under
      eyes; swollen eyes in the morning
    text: >-
      Hold a cold compress or chilled spoons on your eyes for 5 to 10 minutes, then tap on a
      caffeine serum. Sleep with your head slightly raised, and go easy on salt and alcohol in the
      evening. Bags that stay all day are usually inherited fat pads, which creams can't remove,
      though concealer in the shadow below softens them.

  - question: Do I need an eye cream?
    phrasings: >-
      eye cream; retinol under eyes; caffeine eye serum; dry under eyes; retinol around eyes;
      retinol near eyes
    text: >-
      An eye cream is not usually needed. A fragrance-free moisturizer and sunscreen work around
      the eyes too. An eye cream makes sense if your face products sting there, or if you want
      caffeine for puffiness or a low-strength retinol for lines. Tap a rice-grain amount along
      the bone with your ring finger.

  - question: What are the hard white bumps near my eyes?
    phrasings: >-
      milia; white bumps under eyes; hard white bumps
    text: >-
      Tiny, hard white beads are often milia, which are trapped keratin. They can't be squeezed
      out, and many clear in a few months. Use a lighter eye cream, and a gentle exfoliant or
      retinol away from the lids; a professional can lift stubborn ones in seconds. Rough bumps on
      the arms respond to lotion with urea or lactic acid.

  - question: Should I do anything about freckles or moles?
    phrasings: >-
      freckles; fade freckles; hide freckles; beauty mark; get rid of a mole
    text: >-
      Freckles and beauty marks are normal, and plenty of people draw them on. Freckles darken
      with sun, so daily SPF 50 and a hat keep them lighter, and a skin tint softens them without
      hiding them. Moles should only ever be removed by a professional, and any that change need
      checking.

  - question: How do I care for my neck, hands and body?
    phrasings: >-
      body skincare; dry hands; neck skincare; dark neck; strawberry legs; body lotion; dark
      elbows; dark underarms; stretch marks; neck different color to face; neck darker than face;
      face darker than body; rough bumps on arms; bumps on upper arms; keratosis pilaris
    text: >-
      Take your moisturizer and sunscreen down your neck and over the backs of your hands. For the
      body, keep showers warm rather than hot, and apply lotion while you're still damp. One with
      urea or lactic acid smooths rough or darker areas such as elbows in 4 to 8 weeks; scrubbing
      tends to darken them.

  - question: Why is the skin around my nose or mouth flaky?
    phrasings: >-
      flaky around nose; dry around mouth; flaky eyebrows; dry corners of nose; peeling around
      mouth
    text: >-
      Those creases catch cleanser, toothpaste and actives, so they dry out first. Keep retinol
      and acids away from them, rinse well, and dab on petroleum jelly at night. Greasy flakes
      that keep returning to the nose creases and brows can be related to dandruff, which is worth
      having checked.
