topic: skincare
answers:
  - question: What is a simple skincare routine?
    phrasings: >-
      skincare; skincare routine; start skincare; simple routine; routine; men skincare; what
      products do i need for my face; take care of my skin; i only use water on my face; skin;
      better skin; never done skincare; no idea about skincare; only wash face with water start;
      skincare essentials; 3 step routine; what do i put on my face; skincare for guys; simple
      skin; bare minimum for skin; bad skin; skin is a mess; fix my skin; never used anything on
      my face; least i can do for my face; older man skincare start; face care; improve skin; get
      better skin; what products should i use
    text: >-
      Three products are enough. In the morning, rinse or use a gentle cleanser, then moisturizer
      and sunscreen with SPF 30 or higher. At night, cleanser and moisturizer. Do that daily for 4
      weeks, then add one treatment if you have a specific goal, such as salicylic acid for
      breakouts or retinol for texture.

  - question: What order do skincare products go in?
    phrasings: >-
      skincare order; order products; serum or moisturizer first; moisturizer or sunscreen first;
      layer skincare; toner serum moisturizer order; wait between steps; retinol moisturizer
      order; routine order; which step first; sunscreen before moisturizer; what goes on last;
      serum before moisturizer; spot treatment before moisturizer; eye cream order; face oil
      order; order cleanser toner serum
    text: >-
      Go from thinnest to thickest: cleanser, toner if you use one, serum or treatment,
      moisturizer, and in the morning sunscreen last. At night, retinol or an exfoliant takes the
      treatment step, and any oil or ointment goes on top. About a minute between layers is
      plenty.

  - question: What should my morning routine be?
    phrasings: >-
      morning routine; morning skincare; only 5 minutes in the morning; wash face in the morning
    text: >-
      Rinse with lukewarm water, or use a gentle cleanser if you wake up oily. Add a vitamin C or
      niacinamide serum if you like, then moisturizer, and finish with two finger-lengths of SPF
      30 or higher. If you have time for just one step, make it sunscreen.

  - question: What should my night routine be?
    phrasings: >-
      night routine; night skincare; skincare before bed; night cream; skin cycling; separate
      night cream; need a night cream
    text: >-
      Cleanse to remove sunscreen and the day's oil, apply one treatment, then moisturizer. Rotate
      treatments rather than stacking them: for example, an exfoliant on night one, retinol on
      night two, then two nights of moisturizer alone. That pattern is called skin cycling, and
      it's a gentle way to begin.

  - question: What is my skin type?
    phrasings: >-
      skintype; is my skin oily or dry; find skin type; how to tell skin type
    text: >-
      Wash with a gentle cleanser, apply nothing and wait an hour. Shine all over means oily.
      Tightness or flakes mean dry. Shine on just the forehead and nose means combination, and
      comfortable all over means normal. If products often sting or turn you red, it's sensitive
      as well. It can shift with the seasons.

  - question: How do I manage oily skin?
    phrasings: >-
      oily skin; oily skin routine; face greasy by noon; oily face; oily forehead; oily nose;
      control shine; products for oily skin; face so shiny; face gets oily during the day; shiny
      by midday; t zone oily; reduce oil face; blotting; oily skin summer; face oily an hour after
      washing; oily right after cleanser; why is my face so oily
    text: >-
      Wash twice a day with a gentle gel or foaming cleanser, use a niacinamide serum, and follow
      with a light, oil-free moisturizer and a matte sunscreen. Salicylic acid 2 to 3 nights a
      week keeps pores clear. At midday, use blotting paper or a little powder. Harsh scrubs and
      alcohol toners only irritate.

  - question: How do I care for dry skin?
    phrasings: >-
      dry skin; dry skin routine; flaky skin; skin tight after washing; dry face; winter skin; dry
      patches on face; skin peeling around nose; cold weather skin; face peeling; skin feels
      tight; flakes on face; ashy skin; dry even after moisturizer; dry flaky cheeks
    text: >-
      Use a cream cleanser at night and just water in the morning. While your skin is still damp,
      apply a rich moisturizer with ceramides, glycerin or hyaluronic acid, and seal flaky spots
      with petroleum jelly at night. Keep showers short and lukewarm, pause exfoliants, and run a
      humidifier in winter.

  - question: How do I care for combination skin?
    phrasings: >-
      combination skin; oily t zone dry cheeks; combination routine; oily and dry at the same
      time; dehydrated skin; dry vs dehydrated; skin oily and flaky; oily but tight; oily but
      peeling; oily forehead dry cheeks; oily nose dry cheeks
    text: >-
      Use a gentle cleanser and a light moisturizer everywhere, then treat by zone: salicylic acid
      or niacinamide on the T-zone, and a second layer of cream on the cheeks. Skin that feels
      tight yet looks oily is often dehydrated, so ease off strong cleansers and add a glycerin or
      hyaluronic acid serum.

  - question: How do I care for sensitive skin?
    phrasings: >-
      sensitive skin; sensitive skin routine; fragrance in skincare; reactive skin
    text: >-
      For sensitive skin, keep your routine short and fragrance-free: a cream cleanser, a ceramide
      moisturizer and a mineral sunscreen with zinc oxide. Avoid essential oils, scrubs and hot
      water. Patch test anything new and add one product at a time, 2 weeks apart. Azelaic acid
      and low-strength niacinamide are the gentlest treatments.

  - question: Can I do skincare on a budget?
    phrasings: >-
      cheap skincare; cheap routine; expensive skincare worth it; skincare cost; which skincare
      brand; cerave or cetaphil; student budget skincare; the ordinary; korean skincare 10 step;
      one product worth buying; only one skincare product; cheap product; skincare under 30
      dollars; luxury cream worth it; dupes; cheap products that work; most important skincare
      product
    text: >-
      Price says little about skincare results, and a drugstore cleanser, moisturizer and
      sunscreen cost about $30 together and last 2 to 3 months. CeraVe, Cetaphil, Vanicream and
      store brands are all sound, and The Ordinary has inexpensive serums. If you can buy only one
      product, make it a moisturizing sunscreen.

  - question: What skincare is right for a teenager?
    phrasings: >-
      teen skincare; skincare at 14; skincare 15 years old; skincare routine i am 13; teen acne;
      am i too young for retinol; skincare 16
    text: >-
      Keep it simple: a gentle cleanser twice a day, a light moisturizer, and SPF 30 in the
      morning. For breakouts, add salicylic acid or 2.5% benzoyl peroxide once a day. Young skin
      has no need for anti-aging retinol or strong acids. If acne is getting you down, tell a
      parent, since good treatment exists.

  - question: How long until skincare works?
    phrasings: >-
      how long skincare results; how long to see results; skincare not working; when will my skin
      clear; how long acne treatment; how long before it works; routine noresults; skincare
      noresults; 2 weeks noresults switch or wait; cleanser moisturizer noresults; when to give up
      on a product; how long till it works acne; how long blackhead treatment works
    text: >-
      Moisturizer helps within days. Acne treatments take 6 to 8 weeks, dark marks 8 to 12 weeks,
      and retinol 3 to 6 months for texture and lines. Change one thing at a time and take a photo
      every 2 weeks in the same light. If there's no change after 12 weeks, try something else.

  - question: How do I patch test a product?
    phrasings: >-
      patchtest; try new product; introduce new skincare; test product first; test if i will
      react; check for reaction product; allergy test skincare
    text: >-
      Put a little behind your ear or on your inner forearm once a day for 7 days. If there's no
      redness, itching or bumps, use it on your face every other day, then build up. Add only one
      new product every 2 weeks, so you know what caused any change.

  - question: What skincare do I need around workouts?
    phrasings: >-
      skincare exercise; acne from sweat; break out after gym; acne exercise; wash face after gym;
      sweat breakouts; helmet acne; mask acne; sweating cause acne
    text: >-
      Take off makeup first, and wear sunscreen if you're outside. Blot sweat with a clean towel,
      then wash with a gentle cleanser soon afterward and moisturize. Change out of damp clothes,
      and wash headbands, masks and helmet pads often. A salicylic acid wash helps where gear
      rubs.

  - question: Does skin get used to products?
    phrasings: >-
      skin used to products; switch products; product stopped working; skincare summer vs winter;
      too many products; skin fasting; natural skincare better; clean beauty; parabens
    text: >-
      Skin doesn't build a tolerance to skincare, so keep what works. Needs do shift with the
      weather: go lighter in summer and richer in winter. More steps aren't better, and "natural"
      or "clean" labels say nothing about safety; essential oils are among the most common
      irritants. Three to five products is plenty.

  - question: Can I use several active ingredients at once?
    phrasings: >-
      too many actives; which actives together; combine acids; combine salicylic and benzoyl;
      combine vitaminc and glycolic; combine salicylic and glycolic; combine azelaic; how many
      serums
    text: >-
      Keep to one strong active per routine. A safe split is vitamin C, azelaic acid or benzoyl
      peroxide in the morning, and either a retinoid or an exfoliating acid at night, on alternate
      nights. Niacinamide, hyaluronic acid and ceramides go with everything. Stinging or flaking
      means cut back.

  - question: Why does my skincare pill or feel sticky?
    phrasings: >-
      skincare pilling; moisturizer pilling; products ball up; serum sticky; products rolling off;
      moisturizer not absorbing; niacinamide pills under sunscreen; pills under sunscreen; serum
      pills
    text: >-
      Pilling comes from too much product, or layering too quickly. Use less of each, wait a
      minute between layers, and pat rather than rub. Put water-based serums before anything with
      silicone or oil. If it keeps happening, drop a step or move one product to the evening.

  - question: What skincare helps when traveling or in a new climate?
    phrasings: >-
      travel skincare; skin on plane; skin broke out on vacation; moved and skin changed; hard
      water skin; summer skincare; humid weather skin
    text: >-
      Bring your usual products rather than trying new ones. In dry air or on a plane, add a
      thicker moisturizer and lip balm; in heat and humidity, switch to a gel and reapply
      sunscreen. If hard water leaves you tight, use a gentle liquid cleanser and moisturize right
      away. Skin usually settles in 2 to 4 weeks.
