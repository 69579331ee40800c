topic: skincare
answers:
  - question: How do I clear up acne?
    phrasings: >-
      acne; fix acne; acne routine; keep breaking out; clear skin; why do i get pimples; acne
      products; acne on cheeks; acne oily skin; face covered in spots; acne will not go away; what
      causes acne; mild acne; best thing for pimples; acne in my twenties; prevent breakouts; acne
      at 30; acne annoying; so much acne; which cream for acne
    scanDetail: skinQuality
    text: >-
      Use a gentle cleanser twice a day, a light moisturizer and sunscreen, and add one treatment:
      salicylic acid for clogged pores, 2.5% benzoyl peroxide for red pimples, or adapalene at
      night for both. Spread it over the whole area, and try not to pick. Give it 8 to 12 weeks;
      if it's no better, a dermatologist can help.

  - question: How do I shrink a pimple fast?
    phrasings: >-
      pimple overnight; big pimple; pimple before event; pimple tomorrow; fix pimple fast; pimple
      under the skin; pimple on my nose; woke up with a zit; red pimple go down; blind pimple; ice
      pimple; zit emergency; pimple date tonight; reduce pimple redness; how long does a pimple
      last; how long pimple go away
    text: >-
      Hold wrapped ice on the pimple for 5 minutes to bring down swelling. If it has a head, wear
      a hydrocolloid pimple patch overnight; if not, dab on 2.5% benzoyl peroxide. For one under
      the skin, use a warm compress for 10 minutes, three times a day. Squeezing makes it bigger,
      so use concealer tomorrow instead.

  - question: Should I pop a pimple?
    phrasings: >-
      pop acne; popped a pimple; pop whitehead; picking my skin; stop touching my face; picked at
      a spot; pop; popped it now scab; pimple scab; heal popped pimple
    text: >-
      A pimple is best left alone, since squeezing pushes inflammation deeper and turns a few
      days' pimple into a mark or scar that lasts months. A hydrocolloid patch drains it and keeps
      fingers off. If you've already popped it, wash gently, cover it with a patch or petroleum
      jelly, and use sunscreen while it heals.

  - question: Do pimple patches work?
    phrasings: >-
      pimplepatch; how long pimplepatch; pimplepatch overnight
    text: >-
      Patches work on pimples that have come to a head. The hydrocolloid absorbs fluid and stops
      you picking. Put one on clean, dry skin before other products and leave it for 6 to 8 hours,
      until it turns white. They do little for blackheads or deep bumps.

  - question: How do I get rid of blackheads?
    phrasings: >-
      blackhead; blackheads on nose; pore strips; clogged pores; squeeze blackheads; pore vacuum;
      nose full of dots; gunk in pores; blackheads keep coming back; nose strips; blackheads chin;
      how long blackheads; how long until blackheads clear
    text: >-
      Use 2% salicylic acid (BHA) 2 to 3 times a week, and add a retinoid on other nights if
      they're stubborn; allow 6 to 8 weeks. The even gray dots on most noses are sebaceous
      filaments, which are normal and refill within days. Pore strips and squeezing clear them
      only briefly and can irritate.

  - question: How do I clear tiny bumps on my forehead?
    phrasings: >-
      whitehead; forehead acne; bumpy forehead; forehead bumps; fungal acne; hairline acne
    text: >-
      Small, skin-colored bumps are usually clogged pores. Use salicylic acid 3 nights a week, or
      adapalene, for 8 weeks. Keep hair oils, pomade and conditioner off your forehead, wash your
      face after rinsing your hair, and clean hats often. If they're itchy and all the same size,
      yeast may be the cause, which needs a different treatment.

  - question: Why do I break out on my chin and jaw?
    phrasings: >-
      hormonal acne; chin acne; jawline acne; acne before period; adult acne; acne around mouth
    text: >-
      Breakouts along the chin and jaw that flare around your period are often hormonal. Adapalene
      at night or azelaic acid helps when used all month, not just during flares. Clean your phone
      and keep your hands off your chin. If they're deep or keep returning after 12 weeks, a
      dermatologist has treatments aimed at hormones.

  - question: How do I clear back or chest acne?
    phrasings: >-
      bacne; acne on my back; acne shoulders; acne chest; spots all over my back; back breakouts;
      pimples on back; acne on neck and back; butt acne; acne all over back; spots all over back
      from gym
    text: >-
      Use a 4 to 5% benzoyl peroxide wash in the shower and leave it on for 2 minutes before
      rinsing. Wash your back after you rinse out conditioner, shower soon after sweating, and
      wear loose, clean shirts. Allow 6 to 8 weeks, and use white towels, since it bleaches
      fabric.

  - question: What helps acne marks and scars?
    phrasings: >-
      fade acne marks; acne scars; acne marks; red marks after acne; scar; pitted scars; marks
      left from pimples; dark spots from acne; pimples leave marks; post acne redness; ice pick
      scars; holes in cheeks from acne; acne pits; old acne spots fade; pie pih; dents from acne;
      craters from acne; how long acne marks
    text: >-
      Flat red or brown marks fade over 3 to 12 months, and faster with daily sunscreen plus
      azelaic acid, niacinamide, vitamin C or a retinoid. Indented scars are different: creams
      only soften them, while professional microneedling or laser can improve them a lot. Calm
      active breakouts first, and avoid picking.

  - question: Does diet affect my skin?
    phrasings: >-
      diet acne; dairy acne; sugar acne; chocolate acne; diet for clear skin; whey protein acne;
      greasy food acne; milk acne; coffee skin; chocolate cause spots; food cause pimples; soda
      acne; fast food acne; skipping breakfast skin; diet bad for skin; what to eat for skin
    text: >-
      Diet affects some people's skin a little. The best evidence links acne with high-sugar,
      high-glycemic diets, and more weakly with skim milk and whey protein. Greasy food and
      chocolate have little. If you suspect one thing, swap it out for 4 to 6 weeks and watch,
      rather than cutting out food groups. Vegetables, fish and whole grains are a good base.

  - question: Can pillowcases or phones cause acne?
    phrasings: >-
      pillowcase; how often change pillowcase; silk pillowcase; phone acne; towel face; acne only
      on one side; acne left cheek; acne right cheek only
    text: >-
      Pillowcases and phones can add to acne, especially on one cheek, though they're rarely the
      main cause. Change your pillowcase once or twice a week, wipe your phone daily and use a
      clean face towel. Silk reduces friction on hair and skin, but it needs washing just as
      often.

  - question: Does toothpaste or lemon work on pimples?
    phrasings: >-
      toothpaste acne; lemon juice face; baking soda face; apple cider vinegar face; home remedies
      acne; tea tree oil; rubbing alcohol acne; garlic acne; turmeric mask; honey face; lemon dark
      spots
    text: >-
      Skip kitchen remedies. Toothpaste, lemon juice, baking soda, vinegar, garlic and rubbing
      alcohol irritate skin and can leave a burn or a dark mark, and lemon reacts with sunlight. A
      hydrocolloid patch or 2.5% benzoyl peroxide is cheap and works. Diluted 5% tea tree oil has
      a little evidence, and honey is harmless.

  - question: Why do I keep breaking out in the same place?
    phrasings: >-
      pimple same spot; acne keeps coming back; face mapping acne; acne location meaning; wash my
      face but still get acne; is acne from being dirty
    text: >-
      Acne comes from oil, dead cells, bacteria and hormones rather than dirt, and face maps
      linking spots to organs are a myth. A repeat spot is usually a pore that never fully
      cleared, or something touching it, like a hand, phone or strap. Treat the whole area nightly
      with adapalene or salicylic acid, even when it's clear.
