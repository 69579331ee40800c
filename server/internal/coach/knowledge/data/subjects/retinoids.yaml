topic: skincare
answers:
  - question: How do I start using retinol?
    phrasings: >-
      retinol; start retinol; what does retinol do; retinol strength; how much retinol; apply
      retinol; should i use retinol; retinol what age; first retinol; which retinol to buy; is
      retinol safe; retinol sensitive skin; retinol for acne; retinol at 20; does retinol thin
      skin; retinol wet or dry skin; retinol neck
    text: >-
      Retinol smooths texture, unclogs pores and softens lines. Start with 0.2 to 0.3%, two nights
      a week. Spread a pea-sized amount over dry skin, avoiding the eyelids and the corners of
      your nose and mouth, then moisturize. Build up slowly, wear sunscreen every morning, and
      give it 12 weeks. It isn't for use in pregnancy.

  - question: How often should I use retinol?
    phrasings: >-
      how often retinol; retinol every night; retinol morning or night; how often adapalene;
      increase retinol; retinol in summer; when to apply retinol; when retinol
    text: >-
      Use retinol at night, twice a week for the first 2 to 3 weeks. If your skin stays
      comfortable, move to every other night, and after another month to nightly if you want.
      Three nights a week is enough to see results. Drop back a step whenever you get dry or
      stingy.

  - question: How long does retinol take to work?
    phrasings: >-
      how long retinol; retinol results; retinol not working; how long adapalene; retinol
      noresults
    text: >-
      Expect smoother skin in 4 to 6 weeks, fewer breakouts in 8 to 12 weeks, and softer lines and
      marks in 3 to 6 months. It can look a little worse in the first month. Steady use matters
      more than strength, so take a photo now and compare at 12 weeks.

  - question: Why is retinol making me peel?
    phrasings: >-
      retinol flaky; retinol irritation; retinol sting; retinol dry skin; retinol redness;
      sandwich method; adapalene peeling
    text: >-
      Mild dryness and flaking are common for the first 2 to 4 weeks. Take a few nights off, then
      restart twice a week with a pea-sized amount on fully dry skin. Try the sandwich method:
      moisturizer, retinol, moisturizer. Pause acids and scrubs, and stop if it's raw or swollen.

  - question: Is it purging or a breakout?
    phrasings: >-
      purging; skin purge; retinol acne worse; new product breaking me out; how long purging; acne
      worse after starting; purging vs breakout; started adapalene skin worse; started retinol
      breaking out; skin worse since new product; salicylic making acne worse; more pimples since
      starting; niacinamide breaking me out; worse before better; skin worse after starting
      routine
    text: >-
      Purging happens only with products that speed up cell turnover, such as retinoids and acids.
      It shows up where you usually break out and settles in 4 to 6 weeks. Pimples in new places,
      itching, or a flare from a moisturizer or oil mean the product disagrees with you, so stop
      it. The same goes for anything lasting past 8 weeks.

  - question: What can I combine with retinol?
    phrasings: >-
      combine retinol; retinol with vitamin c; retinol with salicylic; retinol with glycolic;
      retinol with benzoyl peroxide; ingredients not to mix; retinol and exfoliant same night; add
      retinol to benzoyl; benzoyl and retinol; retinol and azelaic; adapalene and benzoyl; retinol
      with aha
    text: >-
      Retinol pairs well with niacinamide, hyaluronic acid and ceramides. Use vitamin C or benzoyl
      peroxide in the morning and retinol at night. Keep exfoliating acids, such as glycolic and
      salicylic, for alternate nights, since together they cause irritation. One strong active per
      routine is a good rule.

  - question: Can I use niacinamide with retinol?
    phrasings: >-
      niacinamide retinol; combine niacinamide retinol; hyaluronic with retinol; niacinamide
      before or after retinol
    text: >-
      Niacinamide and retinol work well together, and it's safe to use both in one routine.
      Niacinamide supports the skin barrier, which reduces irritation from retinol, and hyaluronic
      acid helps too. Apply the serum first, let your skin dry, then retinol, then moisturizer.

  - question: What is the difference between the retinoids?
    phrasings: >-
      adapalene; retinol vs adapalene; retinol vs tretinoin; bakuchiol; retinol alternative; start
      adapalene
    text: >-
      Retinoids are all forms of vitamin A. Retinol is the mildest and suits texture and early
      lines; retinal is a step stronger. Adapalene 0.1% (Differin) is over the counter in the US
      and the best pick for acne: a pea-sized amount every other night, for 12 weeks. Tretinoin is
      the strongest and needs a prescription. Bakuchiol is a gentler plant alternative with less
      evidence.
