answers:
  - question: What makeup does a beginner need?
    phrasings: >-
      start makeup; simple makeup; natural makeup; no makeup makeup look; everyday makeup; makeup
      for school; makeup kit; 5 minute makeup; makeup for work; clean girl makeup; first makeup
      products; learn makeup; makeup essentials; makeup without foundation; light makeup; cheap
      makeup
    text: >-
      Five things cover it: a skin tint or concealer, cream blush, brow gel, mascara and a tinted
      lip balm. After moisturizer and sunscreen, dab concealer only where you want it, tap on
      blush, brush your brows up and add one coat of mascara. It takes 5 minutes, and fingers work
      fine.

  - question: What order does makeup go in?
    phrasings: >-
      makeup order; concealer or foundation first; makeup steps; sunscreen under makeup order;
      primer order
    text: >-
      Skincare and sunscreen come first; wait a few minutes. Then primer if you use it,
      foundation, concealer, any cream contour and blush, powder, brows, eyes, lips and setting
      spray. The rule is thin to thick, and creams before powders.

  - question: How do I find my foundation shade?
    phrasings: >-
      foundation shade; foundation match; foundation looks orange; foundation oxidize; foundation
      too light; foundation; choose foundation; choose foundation color; right foundation color;
      foundation does not match neck; foundation too dark; foundation too pink
    text: >-
      Swipe three close shades along your jaw, wait 10 minutes in case they darken, and check in
      daylight. The right one disappears into both face and neck. If it looks orange, go cooler or
      lighter; if gray or pink, go warmer. Oily skin suits a matte formula and dry skin a
      hydrating one.

  - question: How do I find my undertone?
    phrasings: >-
      undertone; warm or cool; cool toned or warm toned; olive skin; veins undertone; skin tone
    text: >-
      Look at your wrist in daylight. Blue or purple veins suggest cool, green suggests warm, and
      a mix suggests neutral. Then try jewelry: silver tends to flatter cool skin and gold warm.
      If most foundations look too pink or too orange, you may be olive. Undertone stays the same
      when you tan.

  - question: Why does my foundation look cakey?
    phrasings: >-
      cakey; foundation patchy; makeup cakey; foundation clings to dry skin; makeup pilling;
      foundation settles in pores; makeup looks textured; apply foundation; foundation around nose
      breaks up; foundation flaky; foundation streaky; makeup looks heavy; powder looks dry;
      foundation sits on top of skin
    text: >-
      Cakey foundation usually means too much product or dry skin underneath. Moisturize and wait
      5 minutes, then press on half a pump with a damp sponge, adding thin layers only where
      needed. Powder just the T-zone, and finish with setting spray. If it pills or separates, use
      fewer layers and match your primer's base, water or silicone.

  - question: How do I make makeup last all day?
    phrasings: >-
      makeup melts; makeup oily skin; setting spray; setting powder; primer; makeup slides off;
      sweat proof makeup; makeup last longer; foundation oily skin; makeup gone by noon; makeup
      gets shiny; makeup in humidity; do i need primer; blush fades; makeup transfer; baking
      makeup; blush disappears; makeup disappears
    text: >-
      Use a light moisturizer, a mattifying or gripping primer and thin layers of long-wear
      foundation. Press translucent powder into the T-zone, then mist with setting spray. During
      the day, blot before adding any powder. In heat, wear less base and switch to waterproof
      mascara.

  - question: How do I cover dark circles?
    phrasings: >-
      concealer; hide dark circles; concealer creasing; color corrector; concealer under eyes;
      concealer shade; makeup dark circles
    text: >-
      Moisturize, then tap a little color corrector on the darkest part: peach for lighter skin,
      orange for deeper. Add a small dot of concealer, at most one shade lighter than your skin,
      at the inner and outer corner, and blend. Smooth out any creases, then set with very little
      powder. Less product creases less.

  - question: How do I cover a pimple or redness?
    phrasings: >-
      hide acne; concealer acne; makeup acne prone skin; hide redness; does makeup cause acne;
      green corrector; hide acne scars makeup; hide darkspot; cover dark spot with makeup; hide
      scar makeup
    text: >-
      Use a concealer that matches your skin exactly, since a lighter one highlights the bump. Dab
      it on with a small brush, wait 30 seconds, tap the edges and set with powder. A thin green
      corrector underneath cancels redness. Choose non-comedogenic formulas and remove them every
      night.

  - question: Can men wear subtle makeup?
    phrasings: >-
      makeup for men; men concealer; undetectable makeup; makeup without anyone noticing
    text: >-
      Makeup works on anyone, and done lightly nobody can tell. Tap a concealer that matches your
      skin on blemishes and under the eyes, add translucent powder where you shine, and tidy your
      brows with clear gel. Keep product out of stubble, check in daylight, and wash it off at
      night.

  - question: How should I remove makeup?
    phrasings: >-
      remove makeup; sleep in makeup; micellar water; makeup wipes; double cleanse; cleansing oil;
      cleansing balm; waterproof mascara remove; passed out with makeup on; fell asleep in makeup;
      forgot to take makeup off
    text: >-
      Massage a cleansing balm or oil onto dry skin for 30 to 60 seconds, rinse, then wash with
      your usual cleanser. That's a double cleanse, and you need it only for makeup or
      water-resistant sunscreen. Hold micellar water on your eyes for 10 seconds rather than
      rubbing. Keep wipes for travel, and try never to sleep in it.

  - question: How often should I clean brushes and replace makeup?
    phrasings: >-
      clean makeup brushes; makeup expire; beauty blender; brush or sponge; old makeup; skincare
      expire
    text: >-
      Wash brushes weekly and sponges after each use with gentle soap, and dry them flat. Replace
      mascara and sponges every 3 months, liquids and creams after 6 to 12 months, and powders
      after 2 years. The open-jar symbol on the pack gives the months. Toss anything that smells
      or separates.

  - question: How do I do makeup with glasses?
    phrasings: >-
      makeup with glasses; glasses rub off foundation; eye makeup glasses; lashes hit glasses
    text: >-
      Keep foundation thin on your nose, and set it with eye primer and powder where the pads sit.
      Curl your lashes so they clear the lenses, and conceal under the eyes, where frames cast a
      shadow. Match liner to the frame: thin with thin, bolder with bold.

  - question: Which makeup works on mature skin?
    phrasings: >-
      makeup mature skin; makeup over 50; makeup settles in wrinkles; makeup dry skin; powder
      settles in lines; foundation settles in lines
    text: >-
      Go for moisture and thin layers. Use a hydrating skin tint, cream blush placed high, and
      concealer only at the inner corners. Keep powder to the sides of the nose, since it settles
      into lines. Soft brown liner, filled brows and a satin lip bring back definition.

  - question: What is the difference between setting powder and spray?
    phrasings: >-
      setting powder vs setting spray; powder or spray; loose or pressed powder; do i need powder
    text: >-
      Powder absorbs oil and stops creasing, so press it on the T-zone and under the eyes. Setting
      spray melts the layers together and helps them resist rubbing, so it goes on last. Oily skin
      benefits from both; dry skin can often use spray alone. Baking, or leaving a thick layer on
      for 5 minutes, looks heavy off camera.

  - question: Should I wear foundation, a skin tint or just concealer?
    phrasings: >-
      foundation vs concealer; light coverage; full coverage; foundation feels heavy; foundation
      type dry skin; powder or liquid foundation
    text: >-
      Use the least that gives the look you want. Concealer alone handles a few marks, a skin tint
      or BB cream evens out tone and still looks like skin, and foundation gives medium to full
      coverage. Liquids and creams suit dry skin; powder and matte formulas suit oily skin.

  - question: How do I do makeup for photos or an event?
    phrasings: >-
      makeup for event; makeup for photos; wedding makeup; prom makeup; flashback makeup; night
      out makeup; glam makeup
    text: >-
      Do a trial run a week before, and photograph it with flash. Cameras wash out color, so go a
      little stronger on blush, brows and lashes. Use primer, thin long-wear layers and setting
      spray. Heavy silica powder and mineral SPF can flash back white, so keep them light.
