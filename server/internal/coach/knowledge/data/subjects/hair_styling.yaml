topic: hair
answers:
  - question: Which styling product should I use?
    phrasings: >-
      hair product; clay vs pomade; wax or gel; pomade; clay; gel; wax; matte hair product; paste;
      hair product not greasy; style my hair; styling cream; hair product for natural look;
      product for thick hair; product for straight hair; hold without shine; water based or oil
      based pomade; product for short hair; what product to style; best product thick hair;
      product asian hair; product fine hair men; wax every day bad
    text: >-
      Choose by finish. Clay or paste gives matte texture and suits short or fine hair. Pomade
      gives shine for side parts and slick backs. Cream gives soft control on longer or wavy hair,
      mousse adds volume, and gel sets firm or defines curls. If you buy one for short hair, make
      it a matte clay.

  - question: How much product should I use?
    phrasings: >-
      how much clay; how much pomade; apply hair product; hair product wet or dry hair; apply
      clay; gel crunchy; how much hair product
    text: >-
      Start with a pea-sized amount for short hair or a dime for medium. Rub it between your palms
      until it disappears, then work from the back to the front, roots first. Clay and wax go on
      dry hair; cream, gel and mousse on damp. If it looks greasy or stiff, you've used too much.

  - question: How do I make my style last all day?
    phrasings: >-
      hair will not hold; hair falls flat during the day; hairspray; hair not stay in place; hold
      all day; hat hair; helmet hair; wind messes my hair; hair goes flat by lunch; hairstyle
      collapses; hair loses shape after an hour; stronger hold; hair flops; hair never holds a
      style; style does not hold
    text: >-
      Set the shape with heat, and use product only to keep it. Put mousse or salt spray on damp
      hair, blow-dry into shape and finish with cool air. Add a little clay, then hairspray from
      10 inches away, and stop touching it. After a hat or helmet, dampen your fingers and lift
      the roots.

  - question: How do I use sea salt spray or texture powder?
    phrasings: >-
      saltspray; texture powder; saltspray damage; styling powder; mousse; hair powder; hair looks
      better dirty; hair too soft after washing; clean hair too slippery
    text: >-
      Mist 4 to 6 sprays of salt spray on damp hair, scrunch, and air-dry or blow-dry for a
      gritty, wavy finish. Tap texture powder onto dry roots and rub it in for instant lift.
      Mousse gives softer volume: use a golf ball of it on damp hair. Salt and powder can be
      drying, so condition when you wash.

  - question: How do I blow-dry my hair?
    phrasings: >-
      blowdry; blowdry damage; airdry or blowdry; blowdry at home; round brush; make hair dry
      faster; hair takes forever to dry
    text: >-
      Blot with a towel, add heat protectant, and rough-dry to about 80% on medium heat, 6 inches
      away. Then brush in sections, pointing the nozzle from roots to ends for smoothness, or
      lifting the roots for volume. Finish with cool air to set it. At medium heat, regular
      blow-drying does little harm.

  - question: How do I use heat without damage?
    phrasings: >-
      heat protectant; straighten hair; straighten damage; curling iron temperature; straighten
      every day; hot tools; protect hair when curling; curling wand damage
    text: >-
      Use heat protectant every time, and irons only on fully dry hair. Stay near 300°F (150°C)
      for fine or bleached hair, 350°F for medium, and under 400°F for coarse. One slow pass does
      less harm than three quick ones. Keep it to once or twice a week.

  - question: How can I curl my hair without heat?
    phrasings: >-
      heatless curls; curls will not hold; beach waves; curl straight hair; overnight waves; curl
      my hair with a wand
    text: >-
      On slightly damp hair, add mousse, then wrap sections around a robe belt or satin rod, or
      make two braids, and sleep on it. Unwrap when fully dry and separate with your fingers. If
      you use a wand and curls drop, pin each one until it cools and add hairspray.

  - question: How do I style short hair day to day?
    phrasings: >-
      style short hair; style crew cut; style crop; style middlepart; style curtains; hair never
      looks like when barber did it; recreate barber style at home; style hair men morning; style
      pixie; style wolfcut; style bob; style mullet; middlepart goes flat; keep middlepart in
      place; curtains fall flat
    text: >-
      Start from damp hair, since that's what your barber does. Add a little salt spray or mousse,
      then blow-dry in the direction you want, lifting at the roots with your fingers, and finish
      on cool. Warm a pea of matte clay or cream in your palms and work it in from back to front.
      It takes about 3 minutes.

  - question: What can I do on a bad hair day?
    phrasings: >-
      bad hair day; no time to wash hair; hairstyles for greasy hair; quick hairstyles; easy
      hairstyles for school; second day hair; hairstyle for gym; claw clip
    text: >-
      For short hair, wet it fully, towel it off and restyle, which takes 2 minutes. For longer
      hair, put dry shampoo on the roots, then go for a low bun, a braid, a half-up style or a
      claw clip, with a few pieces left out at the front. Switching your part hides flat, oily
      roots.
