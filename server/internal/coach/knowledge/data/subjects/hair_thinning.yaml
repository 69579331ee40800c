topic: hair
answers:
  - question: What can I do about thinning hair?
    phrasings: >-
      hairloss; am i going bald; fix hair loss; thinning crown; fix receding hairline; hair loss
      women; widening part; see my scalp; balding at 22; hair getting thin on top; hair thinner
      than it used to be; crown thin; part getting wider; scalp visible under light; stop balding;
      save my hair; losing hair young; ponytail thinner; thinning temples options; can hair grow
      back; receding what can i do; what works for receding hairline; crown hairloss; hairloss
      treatment that works; hairloss in photos crown; receding hairline anything that works;
      receding hairline work; thin ponytail; menopause hair thinning; hair thinning at 50; hair
      falling from the front
    text: >-
      Gradual thinning is very common, and acting early keeps the most hair. Take photos of your
      hairline, part and crown monthly in the same light. Over-the-counter minoxidil has the best
      evidence for adults and takes 3 to 6 months to show. A dermatologist can confirm the cause
      and discuss other options. Meanwhile, a shorter textured cut and matte products make it look
      fuller.

  - question: Which haircut works with a receding hairline?
    phrasings: >-
      haircut for receding hairline; hide receding hairline; widows peak; haircut temples
      receding; style receding hairline; uneven hairline haircut; haircut balding; buzz receding
      hairline; bad hairline haircut; fringe receding hairline; high temples; hairline uneven one
      side higher; what to ask barber for receding hairline
    text: >-
      Go shorter and add texture. A textured crop or French crop worn forward blurs the corners,
      and a crew cut or buzz cut with a fade lowers the contrast so the top looks denser. Use
      matte clay or powder. Long comb-overs, slick backs and wet-look gel show the temples most.

  - question: How do I make thinning hair look fuller?
    phrasings: >-
      haircut for thinning hair; hide thinning; hide bald spot; hair fibers; thinning crown
      haircut; product for thinning hair; toppik; scalp shows; crown showing through; hide thin
      hair on top
    text: >-
      Keep the sides shorter than the top, and the top short and textured; on longer hair, choose
      a blunt cut and a zigzag or side part. Blow-dry with mousse and use matte products, since
      gel and oil clump strands and show scalp. Keratin hair fibers or root powder hide a thin
      crown or part until your next wash.

  - question: Is my hairline receding or just maturing?
    phrasings: >-
      mature hairline; is my hairline receding; receding hairline; hairline; signs of balding;
      temples receding normal; short hairs at temples; miniaturized hairs; norwood 2; is my
      hairline normal; hairline at 18; hairline corners; widows peak sign of balding; corners
      going back
    text: >-
      Most men's hairlines move back about half an inch to an inch between 17 and 30, evenly, and
      then stop; that's a mature hairline. Recession keeps going, deepens into an M, and leaves
      finer, shorter hairs at the temples or crown. Take a photo with your hair pulled back every
      3 months in the same light, and get it checked early if it keeps moving.

  - question: How much shedding is normal?
    phrasings: >-
      shedding; hair in the shower drain; how many hairs a day normal; hair on my pillow; hair
      comes out when i brush; postpartum shedding; shed a lot; is it normal to lose hair in the
      shower; hair falling out after baby; seasonal shedding; shedding vs balding; lose hair every
      shower; strands in shower; lose 60 hairs
    text: >-
      Losing 50 to 100 hairs a day is normal, and it looks like more on wash days or with long
      hair. Stress, illness, childbirth or dieting can cause heavier shedding about 3 months
      later, which usually settles within 6 months. If it lasts longer or your part is widening,
      ask a doctor to check your iron and thyroid.

  - question: Does minoxidil work?
    phrasings: >-
      minoxidil; how to use minoxidil; minoxidil how long; minoxidil shedding; minoxidil side
      effects; stop minoxidil; minoxidil foam or liquid; how often minoxidil; quit minoxidil what
      happens; minoxidil forever; minoxidil worth it; minoxidil women; minoxidil safe; minoxidil
      cats; minoxidil hairline; start minoxidil; minoxidil missed a day; quit minoxidil
    text: >-
      Minoxidil slows thinning and regrows some hair for many adults. The over-the-counter 5%
      version goes on a dry scalp once or twice a day, as the label directs. Extra shedding in the
      first 2 to 8 weeks is common, results take 3 to 6 months, and they fade within months if you
      quit. It can irritate the scalp and is toxic to cats and dogs. Ask a doctor or pharmacist
      first, especially with a heart condition; it isn't for under-18s or pregnancy.

  - question: Does rosemary oil grow hair?
    phrasings: >-
      rosemary oil; castor oil hair growth; scalp massage; rice water; onion juice hair; natural
      remedies hair loss; oil for hair growth; caffeine shampoo; microneedling hair; saw palmetto;
      pumpkin seed oil; peppermint oil hair; batana oil
    text: >-
      The evidence for natural growth remedies is thin. Rosemary oil rests mostly on one small
      study, scalp massage on even less, and castor oil and rice water have none for growth,
      though they can make hair feel smoother. If you try rosemary, dilute a few drops in a
      carrier oil, patch test, and give it 6 months. For real thinning, minoxidil is far better
      proven.

  - question: Do biotin or hair vitamins help?
    phrasings: >-
      biotin; hair vitamins; hair gummies; supplements for hair; diet for hair; collagen hair;
      vitamins hair growth
    text: >-
      Hair vitamins help only if you're low in something, and a biotin deficiency is rare.
      High-dose biotin can also distort blood tests. Hair does need enough calories, protein,
      iron, zinc and vitamin D, so eggs, fish, beans, nuts and leafy greens do more than gummies.
      If you suspect a shortage, get tested before you supplement.

  - question: Do hats cause hair loss?
    phrasings: >-
      hat hair loss; hat make you bald; gel cause hair loss; washing hair cause hair loss;
      creatine hair loss; masturbation hair loss; hair products balding; cap make you go bald;
      beanie every day hair loss; helmet hair loss; dry shampoo hair loss; hat receding hairline;
      hot water hair loss
    text: >-
      It's a myth that hats, washing, styling products or masturbation cause baldness, and the
      creatine worry comes from one small study that never measured hair. Pattern hair loss is
      driven by genetics and the hormone DHT. Only steady, tight pulling on the hair can thin it.

  - question: Is baldness inherited?
    phrasings: >-
      hair loss genetic; my dad is bald; balding mothers side; bald runs in family; grandad bald;
      grandpa bald; father bald will i be; uncle bald
    text: >-
      Pattern hair loss is largely inherited, but from both sides of the family and through many
      genes, so no single relative predicts yours. About half of men and many women see some
      thinning by 50. A photo of your hairline and crown twice a year will show any change early,
      when treatment works best.

  - question: Is a hair transplant worth it?
    phrasings: >-
      hair transplant; transplant turkey; toupee; hair system; scalp micropigmentation
    text: >-
      A transplant moves your own follicles, takes about a year to show, and works best once hair
      loss has stabilized, usually after 25. It's surgery, so consult a board-certified
      dermatologist or hair surgeon and ask who performs each step. Non-surgical options are a
      hair system, refitted monthly, or scalp micropigmentation for a buzzed look.

  - question: Does trimming make hair grow faster?
    phrasings: >-
      trim grow faster; cutting hair makes it grow thicker; trim hair growth myth
    text: >-
      It's a myth that trims speed up growth. Hair grows from the follicle, which can't tell what
      happens at the ends. Trims remove split ends before they break higher up, so you keep more
      length and the ends look thicker. Every 10 to 12 weeks is enough while you're growing it.

  - question: Does stress or diet cause hair loss?
    phrasings: >-
      stress hair loss; low iron hair; vegan hair loss; protein hair loss; lost weight hair
      shedding; hair loss after covid; will hair grow back after stress
    text: >-
      A big stress, illness, fast weight loss or too little protein or iron can push many hairs
      into shedding about 2 to 3 months later. It's usually temporary, and regrowth starts within
      3 to 6 months of the cause passing. Eat regular meals with enough protein, be gentle with
      your hair, and have your iron checked if it carries on.

  - question: When is it time to buzz or shave thinning hair?
    phrasings: >-
      when to shave head balding; buzz it or keep it thinning; comb over or shave; should i shave
      it thinning; at what point shave it all; give up and shave my head
    text: >-
      A good sign is when you spend more effort hiding it than styling it. Shorter hair lowers the
      contrast between thin and full areas, so try a #3 buzz cut, then a #2 or #1. It grows back
      in a couple of months if you change your mind. Stubble or a short beard balances the look,
      and your scalp will need sunscreen.
