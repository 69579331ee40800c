topic: skincare
answers:
  - question: What does niacinamide do?
    phrasings: >-
      niacinamide; how to use niacinamide; how often niacinamide; niacinamide percent
    text: >-
      Niacinamide, a form of vitamin B3, reduces oil, calms redness, fades marks and strengthens
      the skin barrier. A strength of 2 to 5% is enough, and 10% irritates some people. Use it
      once or twice a day before moisturizer. It's fine with vitamin C, acids and retinol, and
      takes about 8 weeks to show.

  - question: What does vitamin C do?
    phrasings: >-
      vitaminc; vitaminc serum; vitaminc morning or night; vitaminc turned orange; how often
      vitaminc; how long vitaminc
    text: >-
      Vitamin C is an antioxidant that brightens skin and fades dark spots over 8 to 12 weeks. Use
      3 or 4 drops of a 10 to 15% serum each morning, before moisturizer and sunscreen. Keep it
      closed and out of the light, and replace it when it turns dark orange. If it stings, use it
      every other day.

  - question: What does hyaluronic acid do?
    phrasings: >-
      hyaluronic; how to use hyaluronic; hyaluronic damp skin; glycerin; snail mucin; hydrating
      serum; hyaluronic wet or dry face; hyaluronic makes skin dry; hyaluronic sticky; hyaluronic
      every day
    text: >-
      Hyaluronic acid is a humectant: it holds water in the skin's surface so it looks plumper,
      and despite the name it doesn't exfoliate. Apply it to damp skin and seal it with
      moisturizer, once or twice a day. It goes with every other ingredient. Glycerin and snail
      mucin do much the same job.

  - question: How do I use salicylic acid?
    phrasings: >-
      salicylic; what does salicylic do; how often salicylic; salicylic cleanser; how long
      salicylic; salicylic morning or night
    text: >-
      Salicylic acid (BHA) dissolves oil inside pores, so it suits blackheads, small bumps and
      oily skin. Use a 2% leave-on 2 to 3 times a week at night, building to every other day if
      comfortable, or a wash once daily. Follow with moisturizer. Expect results in 4 to 6 weeks.

  - question: How do I use glycolic or lactic acid?
    phrasings: >-
      glycolic; aha vs bha; glycolic or salicylic; how often glycolic; glycolic toner; peeling
      solution; acid; which acid should i use; exfoliating acids; chemical exfoliant start
    text: >-
      AHAs such as glycolic and lactic acid exfoliate the surface, for dullness, rough texture and
      marks; BHA (salicylic) goes into pores, for oil and blackheads. Use 5 to 10% once or twice a
      week at night, then moisturize. Lactic and mandelic are gentler, including on deeper skin
      tones. They raise sun sensitivity, so wear sunscreen.

  - question: How do I use benzoyl peroxide?
    phrasings: >-
      benzoyl; benzoyl or salicylic; benzoyl bleach towels; how often benzoyl; benzoyl strength;
      benzoyl drying me out; benzoyl dry skin; benzoyl irritation
    text: >-
      Benzoyl peroxide kills acne bacteria, so it's best for red, inflamed pimples, while
      salicylic acid is best for blackheads and clogged pores. A 2.5% gel works as well as 10%
      with less dryness. Use a thin layer once a day and give it 6 weeks. If it leaves you dry,
      moisturize after it and drop to every other day. It bleaches fabric, so use white towels.

  - question: What does azelaic acid do?
    phrasings: >-
      azelaic; how to use azelaic; how often azelaic; tranexamic acid; alpha arbutin; kojic acid
    text: >-
      Azelaic acid calms redness, clears mild acne and fades dark marks, and it's gentle on most
      skin tones. Use a pea of 10% once or twice a day before moisturizer; brief tingling at first
      is normal. Give it 8 to 12 weeks. Tranexamic acid, arbutin and kojic acid are other options
      for marks.

  - question: What do ceramides and peptides do?
    phrasings: >-
      ceramide; peptide; copper peptides; centella; cica; panthenol
    text: >-
      Ceramides are fats that your skin barrier is built from, so a cream with them helps dryness
      and irritation. Centella and panthenol soothe. Peptides may firm skin slightly, with much
      less evidence than retinol. All are gentle enough for twice a day and go with any other
      ingredient.

  - question: Do collagen or skin supplements work?
    phrasings: >-
      collagen; collagen supplements; supplements for skin; zinc for acne; vitamins for skin;
      collagen cream; chlorophyll
    text: >-
      The evidence for skin supplements is modest. Some studies, many funded by makers, show
      slightly better hydration after 8 to 12 weeks of collagen powder, and collagen in creams
      only moisturizes. Other supplements help mainly if you're short of something. Sunscreen,
      retinol and enough protein do more for your own collagen.

  - question: Do LED masks or microneedling work?
    phrasings: >-
      led mask; red light therapy; microneedling; microcurrent; skincare devices; microneedling at
      home
    text: >-
      Red LED has modest evidence for fine lines and blue for mild acne, with use 3 to 5 times a
      week for 3 months. Microcurrent gives a brief lift at best. Microneedling helps scars when a
      professional does it; home rollers are too shallow to do much and can spread bacteria. Get
      the basics steady first.

  - question: Can I use niacinamide with vitamin C or acids?
    phrasings: >-
      combine niacinamide vitaminc; niacinamide with vitamin c; niacinamide with salicylic;
      combine niacinamide salicylic; combine niacinamide azelaic; combine niacinamide glycolic;
      niacinamide vitaminc order; combine niacinamide benzoyl; combine niacinamide
    text: >-
      Niacinamide and vitamin C are fine together; the old warning came from tests at high heat.
      Niacinamide also goes with salicylic, glycolic and azelaic acid and with benzoyl peroxide.
      Apply the thinner product first, wait a minute, then moisturize. If the pair stings or
      flushes your skin, use one in the morning and the other at night.

  - question: What can I combine with hyaluronic acid?
    phrasings: >-
      combine hyaluronic; hyaluronic with vitamin c; combine hyaluronic vitaminc; combine
      hyaluronic niacinamide; hyaluronic with salicylic; hyaluronic vitaminc order
    text: >-
      Hyaluronic acid is safe with everything, including vitamin C, niacinamide, exfoliating acids
      and retinol, because it only hydrates. Put vitamin C or an exfoliant on first, then
      hyaluronic acid on slightly damp skin, then moisturizer.
