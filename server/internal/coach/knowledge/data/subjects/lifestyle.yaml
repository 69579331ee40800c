answers:
  - question: Does drinking water clear skin?
    phrasings: >-
      drink water skin; how much water; water acne; gallon of water; hydration skin; drink more
      water face
    text: >-
      Water alone does less than people hope. Being dehydrated can make skin look dull, but extra
      water beyond your thirst won't clear acne or cure dryness; the evidence is thin. Drink
      enough that your urine is pale, around 6 to 8 cups a day for most people, and rely on
      moisturizer for your skin.

  - question: How does sleep affect my face?
    phrasings: >-
      sleep skin; beauty sleep; how many hours sleep; lack of sleep face; stress skin; stress
      acne; cortisol face; cortisol puffy face; lower cortisol
    text: >-
      Short sleep shows up within a day as puffiness, darker circles and duller skin, and stress
      can trigger breakouts. Aim for 7 to 9 hours at regular times, with screens and caffeine cut
      back beforehand. A daily walk helps with stress. The "cortisol face" you see online is
      nearly always ordinary puffiness.

  - question: Do smoking and alcohol affect my face?
    phrasings: >-
      smoking skin; alcohol skin; alcohol face; vaping acne; quit smoking face; alcohol puffy
    text: >-
      Smoking and nicotine reduce blood flow and break down collagen, which brings dullness,
      slower healing and earlier lines. Alcohol causes puffiness, redness and poor sleep. Cutting
      back on alcohol often shows in 1 to 2 weeks, and skin color improves within a month or so of
      quitting smoking.

  - question: How do I get whiter teeth?
    phrasings: >-
      teeth; whiten teeth; yellow teeth; whitening strips; charcoal toothpaste; better smile; bad
      breath; crooked teeth; braces
    text: >-
      Brush twice a day for 2 minutes, floss, clean your tongue, and rinse after coffee or tea.
      Peroxide whitening strips lift a few shades in about 2 weeks; pause if your teeth get
      sensitive. Charcoal, lemon and scrubbing wear down enamel. A dentist can do a cleaning and
      advise on straightening.

  - question: How do I stick to a routine?
    phrasings: >-
      keep forgetting routine; stay consistent; motivation habits; build a habit; too lazy for
      skincare; consistency
    text: >-
      Make the habit tiny and attach it to something you already do: keep your cleanser and
      moisturizer beside your toothbrush. Start with two habits in Plan and set the daily reminder
      in Settings. Missing one day changes nothing, so just aim not to miss two in a row.
