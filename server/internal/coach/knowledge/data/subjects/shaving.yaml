answers:
  - question: How do I get a good shave?
    phrasings: >-
      shave; how to shave; start shaving; shave with or against the grain; close shave; shave
      before or after shower; shave face; shaving cream; shaving routine; what to apply after
      shaving; shave properly; post shave; shave up or down
    text: >-
      Shave after a warm shower. Spread on shaving cream or gel and wait a minute. With a sharp
      blade, take short, light strokes with the grain, rinsing often. For a closer finish, lather
      again and go across the grain. Afterward, rinse with cool water and apply an alcohol-free
      balm or moisturizer.

  - question: How do I prevent razor burn?
    phrasings: >-
      razorburn; shaving irritation; neck red after shaving; sting after shaving; sensitive skin
      shaving; aftershave; itchy after shaving; neck stings when i shave; face burns after
      shaving; rash on neck from shaving; shave without irritation
    text: >-
      Razor burn comes from pressure, dull blades and too many passes. Soften the hair with warm
      water, use plenty of cream, and shave with the grain in one light pass; neck hair often
      grows sideways, so check. To calm it, use a cool compress and aloe or a fragrance-free,
      alcohol-free balm, and rest the skin for 2 to 3 days.

  - question: How do I stop razor bumps and ingrown hairs?
    phrasings: >-
      ingrown; bumps after shaving; ingrown on neck; bumps on neck shaving; acne after shaving;
      ingrown curly beard; red bumps on neck after shave; hairs growing into skin; shaving gives
      me pimples; curly hair shaving bumps
    text: >-
      Razor bumps and ingrown hairs happen when hair cut very short curls back into the skin.
      Shave with the grain using a single blade, without stretching the skin, or switch to a
      trimmer that leaves 1 mm. Exfoliate with salicylic or glycolic acid 2 to 3 times a week. For
      existing bumps, pause shaving, use a warm compress and leave the tweezers alone.

  - question: Which razor should I use?
    phrasings: >-
      razor; electric or razor; safety razor; electric shaver; how often change razor blade;
      trimmer or razor; cartridge razor; replace blades; how often replace razor; dull blade; foil
      or rotary; oneblade; how many blades; electric shaver vs blade
    text: >-
      A cartridge razor is the easiest close shave. A single-blade safety razor is cheaper to run
      and kinder to bump-prone skin, after some practice. An electric shaver is quickest and
      gentlest but less close. Change blades every 5 to 7 shaves, or as soon as they tug, and
      store them dry.

  - question: Does shaving make hair grow back thicker?
    phrasings: >-
      shave grow back thicker; shaving makes beard grow; shave more to grow beard; shave darker
      myth; shaving thick myth; shaving come in thicker; shave peach fuzz grow back darker;
      shaving speed up beard; shaving make beard thick
    text: >-
      It's a myth that shaving makes hair thicker. A razor cuts the hair at the surface and never
      reaches the follicle, so thickness, color and speed stay the same. The blunt tip just feels
      coarser as it grows out. Beards thicken with age, which is why it can seem as if shaving did
      it.

  - question: How often should I shave?
    phrasings: >-
      how often shave; shave every day bad; shadow after shaving; beard shadow
    text: >-
      Daily is fine if your skin stays calm; every 2 to 3 days is kinder if it's sensitive or
      prone to bumps. A shadow right after shaving is dark hair showing under the skin, so
      pressing harder won't remove it. A thin layer of peach color corrector will hide it.

  - question: How do I treat a shaving nick?
    phrasings: >-
      cut myself shaving; nick shaving; shaving cut; nicked razor
    text: >-
      Press a clean tissue on it for a couple of minutes, then rinse with cold water. A styptic
      pencil or alum block seals small nicks quickly, and a dab of petroleum jelly helps them
      heal. Shave around it for a few days. A fresh blade and lighter pressure prevent most nicks.

  - question: How do I remove peach fuzz or upper lip hair?
    phrasings: >-
      dermaplaning; upper lip hair; remove facial hair women; chin hairs; wax upper lip; laser
      hair removal; shave face women; threading face
    text: >-
      For fine fuzz, use a facial razor on clean skin at 45 degrees, in short downward strokes,
      every 2 to 4 weeks; it won't grow back thicker. Threading or waxing lasts 3 to 4 weeks, and
      laser or electrolysis is long-term. Avoid active breakouts, and pause retinol and acids for
      a few days on either side.

  - question: How do I deal with nose and ear hair?
    phrasings: >-
      nose hair; ear hair; trim nose hair; pluck nose hair
    text: >-
      Use a rotary trimmer or round-tipped scissors every 1 to 2 weeks, and take only what shows
      from the outside. Trim rather than pluck or wax inside the nose, since those hairs filter
      air and the follicles inflame easily. Most barbers will tidy ears if you ask.
