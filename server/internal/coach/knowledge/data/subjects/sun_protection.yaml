topic: skincare
answers:
  - question: Do I really need sunscreen?
    phrasings: >-
      sunscreen; sunscreen indoors; sunscreen in winter; sunscreen cloudy; is sunscreen necessary;
      sunscreen dark skin need; sunscreen every day; sunscreen vitamin d; what does sunscreen do;
      why wear sunscreen; sunscreen at night; sunscreen in the car; sunscreen black skin; never
      burn need sunscreen
    text: >-
      Sunscreen is worth wearing on any day you're outside or beside a window. UVA passes through
      clouds and glass all year, and it drives most wrinkles and dark spots on every skin tone.
      Use a broad-spectrum SPF 30 or higher as your last morning step. Indoors, one application is
      enough.

  - question: How much sunscreen, and how often?
    phrasings: >-
      how much sunscreen; reapply sunscreen; how often sunscreen; reapply sunscreen over makeup;
      spf 30 or 50; spf in makeup enough; apply sunscreen; spf 100; spf 15 enough; higher spf
      better; what spf number
    text: >-
      Use two finger-lengths, about a quarter to half a teaspoon, for your face and neck, and
      include your ears. Reapply every 2 hours outdoors, and after swimming or sweating; a stick
      or a sponge works over makeup. SPF 30 blocks about 97% of UVB and SPF 50 about 98%. The SPF
      in makeup is too thin to rely on.

  - question: Which sunscreen should I choose?
    phrasings: >-
      mineral or chemical sunscreen; sunscreen oily skin; sunscreen breaks me out; sunscreen
      greasy; sunscreen stings eyes; sunscreen acne; choose sunscreen; sunscreen toxic
    text: >-
      The best sunscreen is a broad-spectrum SPF 30 or higher that you'll wear. Chemical formulas
      are lighter and clear; mineral ones, with zinc oxide, suit sensitive skin and sting the eyes
      less. For oily or acne-prone skin, pick an oil-free gel or fluid labeled non-comedogenic,
      and wash it off at night.

  - question: How do I avoid a white cast?
    phrasings: >-
      whitecast; sunscreen white cast; sunscreen for dark skin; sunscreen looks gray; sunscreen in
      beard; sunscreen pilling; sunscreen makes face white; sunscreen gray on brown skin
    text: >-
      A white cast comes from the minerals zinc oxide and titanium dioxide. Choose a chemical
      sunscreen or a clear gel, which also disappears in a beard, or a tinted mineral one, whose
      iron oxides help against dark marks too. Apply two thin layers, and let moisturizer dry
      first so it won't pill.

  - question: How do I soothe a sunburn?
    phrasings: >-
      sunburn; sunburned face; sunburn peeling; got too much sun; aloe vera; got burnt at the
      beach; face burnt in the sun
    text: >-
      Cool a sunburn with damp cloths, apply aloe or a plain moisturizer often, drink extra water
      and stay out of the sun. Pause retinol, acids and scrubs for about a week, and let any
      peeling come off by itself. Blisters, fever or feeling faint need medical care.

  - question: How do I get a tan safely?
    phrasings: >-
      tan; selftan; tan safely; selftan face; pale skin; base tan; does sun clear acne; remove tan
    text: >-
      Any UV tan is skin damage, and sun only masks acne for a while, so get the color from a
      bottle. Exfoliate the day before, mix 2 or 3 self-tan drops into your moisturizer, blend
      into your hairline and neck, and wash your hands. It lasts about 5 days and gives no
      protection, so keep wearing sunscreen.

  - question: Does sunscreen go before or after moisturizer?
    phrasings: >-
      sunscreen before or after moisturizer; sunscreen moisturizer order; sunscreen instead of
      moisturizer; moisturizer with spf; sunscreen before makeup; mix sunscreen with foundation;
      wash off sunscreen
    text: >-
      Sunscreen is the last skincare step: after moisturizer and before makeup. Give it a few
      minutes to set, and never mix it into other products, which thins the protection. A
      moisturizer with SPF 30 counts if you use the full two finger-lengths. Wash it off at night.
