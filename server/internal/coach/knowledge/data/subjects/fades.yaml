topic: hair
answers:
  - question: Would a fade suit me?
    phrasings: >-
      fade; fade for my face shape; should i get a fade; skin fade suit; thinking of getting a
      fade; taper suit my face shape; low taper fade; mid fade face shape; high fade suit me; low
      fade suit me; what to ask for fade; fade with curly hair; fade makes my head look long; fade
      head looks like an egg; fade looks bad on me; fade with blond hair; fade light hair; fade
      thin hair; ask barber for fade
    shapeNotes:
      oval: >-
        An oval can wear a fade at any height.
      round: >-
        A mid or high fade with height on top slims a round face.
      square: >-
        Any fade sharpens a square jaw; a mid fade is the classic.
      heart: >-
        On a heart face, choose a low fade or taper with some fringe, since tight sides make the
        upper face look wider.
      diamond: >-
        On a diamond face, choose a low fade or taper with some fringe, since tight sides make the
        upper face look wider.
      oblong: >-
        On an oblong face, keep it to a low fade or taper with little height, as bare sides add
        length.
      triangle: >-
        On a triangle face, a low taper keeps useful width at the temples.
    text: >-
      Ask for three things: the height (low, mid or high), the shortest length (skin, #0.5 or #1)
      and the length on top. For a first one, "a low taper to a #1, 2 inches on top" is easy to
      wear.

  - question: How often does a fade need redoing?
    phrasings: >-
      how often cut fade; fade upkeep; how long does a fade last; how often taper; skin fade grow
      out; fade barber how often
    text: >-
      Plan on every 2 to 3 weeks to keep a fade crisp, or nearer 2 for a skin fade. A taper grows
      out more softly and lasts 3 to 4 weeks. To save money, alternate a full cut with a cheaper
      cleanup of just the sides and neckline.

  - question: What is the difference between a taper and a fade?
    phrasings: >-
      taper vs fade; taper or fade; what is a taper; taper
    text: >-
      A taper shortens gradually at the sideburns and neckline only, and keeps your natural
      hairline around the ears. A fade goes shorter and higher all the way around, often down to
      the skin. A taper is subtler and lasts about 4 weeks; a fade has more contrast and needs a
      touch-up in 2 to 3 weeks.

  - question: Should I get a low, mid or high fade?
    phrasings: >-
      low fade vs mid fade; low or high fade; types of fade; drop fade; burst fade; mid taper or
      low taper; low or mid taper; high taper
    shapeNotes:
      round: >-
        A mid or high fade works well on a round face.
      square: >-
        A mid or high fade works well on a square face.
      heart: >-
        A low fade is the best fit for a heart face.
      diamond: >-
        A low fade is the best fit for a diamond face.
      oblong: >-
        A low fade is the best fit for an oblong face.
      triangle: >-
        A low fade is the best fit for a triangle face.
    text: >-
      A low fade starts just above the ears and keeps width at the temples. A mid fade starts at
      the temples. A high fade starts above them, with the most contrast and the most lengthening
      effect. A drop fade dips behind the ear, and a burst fade curves around it and leaves the
      back longer.

  - question: Would an undercut suit me?
    phrasings: >-
      undercut; undercut face shape; disconnected undercut; grow out undercut; ask for undercut;
      ask barber for undercut
    shapeNotes:
      round: >-
        An undercut's narrow sides and height work well on a round face.
      square: >-
        An undercut's narrow sides and height work well on a square face.
      oval: >-
        An undercut's narrow sides and height work well on an oval face.
      heart: >-
        On a heart face, keep the sides at a #3 or longer and wear the top low or forward.
      diamond: >-
        On a diamond face, keep the sides at a #3 or longer and wear the top low or forward.
      oblong: >-
        On an oblong face, keep the sides at a #3 or longer and wear the top low or forward.
      triangle: >-
        On a triangle face, keep the sides at a #3 or longer and wear the top low or forward.
    text: >-
      An undercut keeps one short length on the sides, with no blend into a top of 3 to 6 inches.
      It suits straight or wavy hair with some thickness. Clip the sides every 3 to 4 weeks. To
      grow it out, keep the top the same length until the sides catch up.

  - question: Should I get a line-up?
    phrasings: >-
      lineup; lineup hairline; barber pushed back my hairline; how often lineup
    text: >-
      A line-up squares off the hairline and temples, and looks best on dense, curly or coily
      hair. Ask your barber to follow your natural hairline rather than push it back, or you'll
      see stubble within days. It stays crisp for 1 to 2 weeks. If it was pushed back, leave it
      for 4 to 6 weeks.

  - question: How do I get 360 waves?
    phrasings: >-
      360 waves; durag; wave brush; wolfing; get waves with durag
    text: >-
      Waves need curly or coily hair cut to about a #1.5 or #2, with the grain. Brush outward from
      the crown for 10 to 15 minutes twice a day, use a light moisturizer or pomade, and sleep in
      a durag. Wash weekly, brushing in the same pattern. Ripples usually show in 4 to 6 weeks.
