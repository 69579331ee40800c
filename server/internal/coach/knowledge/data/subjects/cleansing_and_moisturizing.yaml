topic: skincare
answers:
  - question: How should I wash my face?
    phrasings: >-
      cleanser; how often wash face; which cleanser; hot or cold water face; bar soap on face;
      body wash on face; wash face in shower; cleanser for oily skin; wash face twice a day; wash
      face too much; wash face with just water; washcloth face; cleansing brush; shampoo on face;
      cleanser for dry skin; squeaky clean face
    text: >-
      Wash at night, and in the morning too if you're oily; more than twice a day dries skin out.
      Massage a gentle cleanser in with your fingertips for 30 to 60 seconds, rinse with lukewarm
      water and pat dry. Gel suits oily skin and cream suits dry. Bar soap and body wash are
      usually too stripping.

  - question: Which moisturizer should I use?
    phrasings: >-
      moisturizer; choose moisturizer; how much moisturizer; body lotion on face; how often
      moisturizer; moisturizer for dry skin
    text: >-
      Match the texture to your skin: gel for oily, lotion for normal or combination, and cream
      for dry. Look for glycerin, ceramides or hyaluronic acid, with no fragrance. Use a
      nickel-sized amount on slightly damp skin, morning and night. Body lotion can be too heavy
      for a face that breaks out.

  - question: Do I need moisturizer if my skin is oily?
    phrasings: >-
      moisturizer oily skin; skip moisturizer; moisturizer acne; moisturizer makes me greasy; non
      comedogenic
    text: >-
      Oily skin usually still needs moisturizer. Oil isn't water, so it can still be dehydrated,
      and acne treatments are much easier to tolerate with a moisturizer. Choose a lightweight,
      oil-free gel labeled non-comedogenic, which means it's made not to clog pores. In the
      morning, a moisturizing sunscreen can do both jobs.

  - question: Do I need toner or serum?
    phrasings: >-
      toner; serum; what does toner do; witch hazel; essence; which serum; rose water
    text: >-
      Neither toner nor serum is essential. A toner adds a little hydration or mild exfoliation;
      skip those based on alcohol or witch hazel if they leave you tight. A serum is worth it for
      one specific goal: vitamin C for dullness, niacinamide for oil, retinol for lines, or
      hyaluronic acid for dryness.

  - question: How often should I exfoliate?
    phrasings: >-
      exfoliate; how to exfoliate; chemical or physical exfoliant; face scrub; apricot scrub;
      exfoliate every day
    text: >-
      Once or twice a week suits most skin, and 3 times at most if it's oily. A leave-on acid is
      gentler and more even than a gritty scrub: salicylic for clogged pores, lactic or glycolic
      for dullness. Use it at night, on a different night from retinol, and cut back if you feel
      tight or stingy.

  - question: How do I repair my skin barrier?
    phrasings: >-
      barrier; damaged skin barrier; over exfoliated; moisturizer stings; skin stings; too many
      actives; everything burns when i put it on; new product stings; overdid acids; acids sting;
      used too many products stings; scrub retinol glycolic every night stings; skin shiny but dry
      tight; cream stings now; did too much skincare; wrecked my skin with products; face red and
      tight after exfoliating; acid irritation
    text: >-
      Stop all acids, retinol, vitamin C and scrubs for at least 2 weeks. Use only a gentle
      cleanser, a fragrance-free ceramide moisturizer and sunscreen, with a thin layer of
      petroleum jelly at night. Once nothing stings, bring back one active at a time, twice a
      week. If it keeps getting worse, have it looked at.

  - question: Is slugging with Vaseline a good idea?
    phrasings: >-
      vaseline; vaseline on face; vaseline clog pores; slugging acne
    text: >-
      Slugging suits dry skin. A pea of petroleum jelly over your night moisturizer seals in
      water, and it doesn't clog pores by itself. Skip it if you're oily or breaking out, and on
      nights with retinol or acids, since it can make them more irritating.

  - question: Are face masks worth it?
    phrasings: >-
      face mask; clay mask; sheet mask; charcoal mask; peel off mask; steam face; facial;
      hydrafacial; how often face mask
    text: >-
      Masks are a pleasant extra with short-lived results. A clay mask once a week for 10 minutes
      absorbs oil, and a sheet mask plumps dry skin for a day. Peel-off masks and long steaming
      tend to irritate. A professional facial can clear clogs, but your daily routine does far
      more.

  - question: Is coconut oil good for my face?
    phrasings: >-
      coconut oil face; face oil; jojoba; rosehip oil; squalane; beef tallow; olive oil on face;
      natural oils skin
    text: >-
      Coconut oil, olive oil and tallow are heavy and can clog pores, so keep them off a face that
      breaks out. Squalane, jojoba and rosehip are lighter. Oils seal in moisture rather than add
      it, so press 2 or 3 drops over your moisturizer at night.

  - question: Do men need different skincare?
    phrasings: >-
      men skincare different; use girlfriends skincare; products for men; skincare after shaving;
      women products on men; exfoliate and shave same day; retinol and shaving; exfoliate before
      or after shaving; skincare and shaving order
    text: >-
      Skin needs the same three things whoever it belongs to: cleanser, moisturizer and sunscreen.
      "For men" mostly means scent and packaging, so choose by skin type. If you shave, do it
      after cleansing, follow with an alcohol-free moisturizer, and keep acids and retinol for
      another time of day.
