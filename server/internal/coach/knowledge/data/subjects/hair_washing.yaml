topic: hair
answers:
  - question: How often should I wash my hair?
    phrasings: >-
      how often shampoo; wash hair every day bad; wash hair; how often wash curly hair; wash hair
      after gym; shampoo daily
    text: >-
      Go by your scalp. Fine or oily hair often needs washing every day or two, most straight and
      wavy hair every 2 to 3 days, curly hair once or twice a week, and coily hair every 7 to 10
      days. Daily washing with a gentle shampoo is fine if you need it. After a light workout, a
      rinse is often enough.

  - question: Why does my hair get greasy so fast?
    phrasings: >-
      oily hair; oily scalp; oily roots dry ends; hair greasy after one day; fix greasy hair;
      train hair to be less oily; hair looks oily next day; roots oily by evening; hair still
      greasy after washing
    text: >-
      Scalp oil is mostly down to genes and hormones, and you can't train it away, so wash as
      often as you need. Massage shampoo into the scalp for a full minute, keep conditioner on the
      ends, and rinse well. Use a clarifying shampoo every week or two, put dry shampoo on at
      night, and touch your hair less.

  - question: How do I get rid of dandruff?
    phrasings: >-
      dandruff; dandruff shampoo; itchy scalp; scalp flaky; flakes on my shoulders; flakes on my
      shirt; snow on my shoulders; head itches; scalp peeling; head and shoulders; nizoral;
      ketoconazole; flaky head; flakes hair; snow on shirt from head; which shampoo for dandruff
    text: >-
      Use an anti-dandruff shampoo with ketoconazole, zinc pyrithione or selenium sulfide 2 to 3
      times a week, and leave it on your scalp for 5 minutes before rinsing. Once it clears,
      weekly is enough. Skip scalp oils, which can feed it. Small, dry flakes with a tight scalp
      call for a gentler shampoo instead. If nothing changes in a month, have it checked.

  - question: How do I use conditioner?
    phrasings: >-
      conditioner; do i need conditioner; conditioner short hair; shampoo or conditioner first; 2
      in 1; how often conditioner; conditioner on scalp
    text: >-
      Use conditioner after every shampoo if your hair is longer than an inch or two. Squeeze out
      the water, spread a coin-sized amount from the mid-lengths to the ends, wait 2 minutes and
      rinse. Keep it off the roots if your hair is fine or oily. A 2-in-1 is fine for very short
      hair.

  - question: Which shampoo should I use?
    phrasings: >-
      shampoo; choose shampoo; sulfates bad; sulfate free; silicones; expensive shampoo worth it;
      hair care routine; basic hair routine
    text: >-
      Choose shampoo for your scalp and conditioner for your ends. An oily scalp does well with a
      regular or volumizing shampoo; dry, curly or colored hair with a sulfate-free one. Sulfates
      and silicones are safe, and price matters little. A full routine is just shampoo,
      conditioner, and a leave-in or heat protectant.

  - question: How do I use dry shampoo?
    phrasings: >-
      dryshampoo; dryshampoo bad; dryshampoo white residue; how often dryshampoo; dryshampoo
      damage; dryshampoo every day
    text: >-
      Spray dry shampoo at the roots from about 8 inches away, wait 2 minutes, then massage and
      brush it through. It works best applied the night before. It does no harm in moderation, but
      it doesn't clean, so wash after two days of it. Tinted versions avoid a gray cast on dark
      hair.

  - question: Do I need a leave-in or hair mask?
    phrasings: >-
      leavein; hair mask; deep condition; hair oil; argan oil; oiling hair; coconut oil hair
    text: >-
      A leave-in helps any dry, long, curly or colored hair: put a little on damp ends after each
      wash. Use a mask once a week in place of conditioner, for 5 to 20 minutes. Oil adds shine
      and reduces breakage; 2 or 3 drops of argan on the ends is plenty, and coconut oil works
      best before shampooing.

  - question: How do I remove product buildup?
    phrasings: >-
      buildup; clarifying shampoo; hard water hair; hair feels waxy; chlorine hair; swimming hair;
      wash out pomade; scalp scrub; swimming damage hair; pool hair; ocean hair; hair feels
      coated; sticky hair after washing; wash out wax before bed; sleep with product in hair
    text: >-
      Use a clarifying shampoo every 2 to 4 weeks, lathering twice, and follow with conditioner.
      For hard water or chlorine, choose a chelating shampoo with EDTA. Before swimming, soak your
      hair in tap water and add conditioner so it absorbs less. To shift oil-based pomade, work
      conditioner through dry hair first.

  - question: Is it better to skip shampoo?
    phrasings: >-
      no poo; water only hair washing; stop using shampoo; co wash; shampoo bad for hair; cold
      water rinse hair; wash hair with only conditioner; conditioner instead of shampoo; cowash
    text: >-
      Most scalps do better with shampoo. Water alone leaves oil and product behind, which can
      bring itching and flakes. Dry curls and coils may do well washing with conditioner between
      shampoos. Otherwise, use a gentle shampoo with lukewarm water. A cold rinse is harmless but
      does very little.

  - question: How do I fix dry, damaged hair?
    phrasings: >-
      damaged hair; dry hair; hair like straw; breakage; brittle hair; bleach damage; heat damage;
      olaplex; shiny hair; dull hair; hair breaking; soft hair; bleached hair damaged; hair fried
      from bleach; hair feels rough; hair snapping; crunchy ends; repair hair; dry ends; hair mask
      for damage; bleach straw; moisturize hair
    text: >-
      Damage can be smoothed but not undone, so protect what's there while new hair grows. Use a
      deep conditioning mask weekly and a leave-in after each wash, and try a bond-repair
      treatment if it's bleached. Pause bleach, keep hot tools under 350°F with heat protectant,
      and trim half an inch every 8 weeks.

  - question: Can split ends be repaired?
    phrasings: >-
      splitends; fix splitends; prevent splitends; splitends without cutting; ends frayed; ends
      look ratty; fix ends without haircut
    text: >-
      Only a trim removes split ends; serums just seal them until the next wash. Ask for a
      "dusting" of a quarter inch every 8 to 12 weeks to keep your length. To prevent them,
      condition, use heat protectant, blot instead of rubbing, and detangle from the ends up.

  - question: How should I brush and detangle?
    phrasings: >-
      tangled hair; detangle; knots in hair; which hair brush; brush wet hair; comb; matted hair;
      tie hair up wet; wet hair breakage; towel dry hair
    text: >-
      Start at the ends and work up in small sections, holding the hair above the knot. Use a
      wide-tooth comb or flexible brush with conditioner or detangling spray. Wet hair breaks
      easily, so blot it and let it mostly dry before tying it up. Straight hair is best brushed
      when nearly dry, and curls only when wet. A loose braid at night prevents most tangles.

  - question: Why is my hair static or flyaway?
    phrasings: >-
      static hair; baby hairs; hair static winter; little hairs sticking up
    text: >-
      Static comes from dry air and friction, and short flyaways are mostly new growth or
      breakage. Use conditioner and a leave-in, and swap a plastic brush for wood or boar bristle.
      To flatten them, mist hairspray on a clean toothbrush and smooth it over, or use a wax
      stick.

  - question: Is it dandruff or a dry scalp?
    phrasings: >-
      dandruff or dry scalp; dry scalp; tight scalp; oil my scalp; flakes or product buildup;
      scalp care
    text: >-
      Dandruff flakes are larger, oily and white or yellowish, on an itchy scalp, and they respond
      to a ketoconazole or zinc pyrithione shampoo. Dry-scalp flakes are tiny and white, with
      tightness, often in winter; wash less often with a gentle shampoo and cooler water. Flakes
      that appear only after styling are product.
