topic: hair
answers:
  - question: What is my hair type?
    phrasings: >-
      hair type; is my hair wavy or curly; hair texture; what does 2b mean; curl pattern; fine or
      thick hair how to tell; figure out hair type; straight or wavy; hair density; is my hair
      wavy or frizzy; secretly wavy hair
    text: >-
      Wash your hair and let it air-dry with no product. Type 1 dries straight, type 2 forms
      S-shaped waves, type 3 forms ringlets, and type 4 forms tight coils or zigzags; the letters
      A to C run from looser to tighter. Then roll one strand between your fingers: if you can
      barely feel it, it's fine, and if it feels like thread, it's coarse.

  - question: How do I look after curly hair?
    phrasings: >-
      curly hair routine; curly hair; curly hair products; define curls; curly girl method; curly
      hair upkeep; curls dry; style curly hair; just found out my hair is curly; curls lose shape;
      curls not defined; curl cream or gel; brush curly hair; curls stringy; curls crunchy; men
      curly hair routine; gel cast crispy; curls crunchy gel; scrunch out the crunch
    text: >-
      Wash once or twice a week with a gentle shampoo, and detangle only when it's wet and full of
      conditioner. On soaking hair, rake in leave-in conditioner, then scrunch in curl cream or
      gel. Blot with a T-shirt, and air-dry or use a diffuser on low without touching it. Once
      it's fully dry, scrunch out the crunch.

  - question: How do I bring out my waves?
    phrasings: >-
      wavy hair routine; wavy hair; wavy hair products; waves fall flat; enhance waves; style wavy
      hair; waves only underneath; top layer straight waves
    text: >-
      Waves are easily weighed down, so keep products light. Condition only the ends, then scrunch
      mousse or a light gel into wet hair. Blot with a T-shirt and air-dry or diffuse on low, with
      no brushing once it's dry. Long layers help waves spring up, and sea salt spray revives them
      the next day.

  - question: How do I care for coily hair?
    phrasings: >-
      coily hair routine; coily hair; moisturize coily hair; coily hair dry; shrinkage; loc
      method; coily hair breakage; coily products; coily hair snapping; wash day; detangle coily
      hair; grow coily hair; afro care; transitioning to natural; keep afro moisturized; afro dry;
      moisturize afro; moisturize twists; afro shrinks; coils shrink
    text: >-
      Moisture and gentle handling come first. Wash every 7 to 10 days and deep condition for 20
      minutes. Detangle in sections, from the ends up, with conditioner in. On damp hair, layer
      leave-in, oil and cream (the LOC method), and sleep in a satin bonnet. Shrinkage is a sign
      of healthy coils; twists or banding stretch them without heat.

  - question: How do I stop frizz?
    phrasings: >-
      frizz; frizzy hair; frizz humidity; curly hair frizz; smooth hair; hair frizzy after
      washing; hair puffs up when it rains; hair gets huge in humidity; hair fuzzy; frizz after
      brushing; frizz after blowdry; wavy hair frizz; humidity hair; poodle hair humidity; hair
      when it rains
    text: >-
      Frizz is dry hair drawing moisture from the air. Condition every wash, blot with a
      microfiber towel or T-shirt instead of rubbing, and apply leave-in conditioner while it's
      still wet. Seal with gel on curls, or 2 drops of serum or oil on straight hair, then leave
      it alone while it dries. A satin pillowcase helps overnight.

  - question: How do I get more volume in fine hair?
    phrasings: >-
      flat hair; volume; fine hair volume; thin hair look thicker; hair lies flat; fine hair;
      straight hair no volume; root lift; thin hair; fine hair flat; fine hair look thicker; hair
      sticks to my head; no body in my hair; more volume on top; volume at the crown; make hair
      thicker; volume roots; product for fine hair; volume without blowdry; get more volume;
      volume without heat
    text: >-
      Use a light shampoo and keep conditioner off the roots. Put mousse or root spray on damp
      hair, blow-dry upside down or against the way it falls, and finish with cool air. Texture
      powder or dry shampoo at the roots adds grip, and switching your part gives instant lift.
      Oils and heavy creams flatten it.

  - question: Which haircut suits fine hair?
    phrasings: >-
      haircut for thin hair; haircut for fine hair; haircut to make hair look thicker; fine
      straight hair haircut
    text: >-
      Shorter and blunter looks thicker. A blunt bob or lob with few layers keeps the ends full,
      and a textured crop or crew cut with short sides makes the top look denser. Ask your stylist
      to skip thinning shears and razors, and style with mousse or a matte product.

  - question: How do I manage very thick hair?
    phrasings: >-
      thick hair; haircut for thick hair; hair too thick; coarse hair; too much hair; triangle
      hair; thinning shears; debulk; so much hair; hair too heavy; thick hair puffs out; thin out
      hair; thick hair frizz; thick hair goes out like a triangle
    text: >-
      Ask for long internal layers or point cutting to remove weight; heavy use of thinning shears
      can add frizz. Either keep enough length to weigh it down or go short with tapered sides.
      Use a rich conditioner and a smoothing cream on damp hair, and dry in sections with the
      nozzle pointing down.

  - question: How should curly hair be cut?
    phrasings: >-
      haircut for curly hair; curly haircut; dry cut curls; haircut for wavy hair; curly layers;
      haircut for coily hair
    matches: hair
    text: >-
      Find someone who cuts curls dry, in their natural pattern, since they shrink as they dry.
      Ask for layers to avoid a triangle shape, and no razor or thinning shears.

  - question: How do I keep curls overnight?
    phrasings: >-
      refresh curls; second day curls; sleep with curly hair; curls flat in the morning; bonnet;
      protect hair at night; pineapple hair; curls when i sleep; curls ruined in the morning; day
      2 curls; curls at night; silk pillowcase hair; tangled when i sleep; curls disappear next
      day; curls day two; curly routine morning
    text: >-
      Gather dry hair into a loose, high ponytail (a pineapple) or a loose braid, and sleep in a
      satin bonnet or on a silk pillowcase. In the morning, mist with water and a little leave-in,
      scrunch, and twirl any loose curls around a finger. Let hair dry before bed when you can,
      since it breaks more easily wet.

  - question: What is hair porosity?
    phrasings: >-
      porosity; low porosity; high porosity; products sit on my hair; protein or moisture
    text: >-
      Porosity is how easily hair takes in water. Low-porosity hair is slow to get wet and
      products sit on top, so use light formulas, warm water and an occasional clarifying wash.
      High-porosity hair, often bleached, soaks and dries fast, so it likes richer creams, a
      sealing oil and a protein treatment about once a month.

  - question: How do I use a diffuser?
    phrasings: >-
      diffuser; diffuse curls; diffuse without frizz; dry curly hair fast; plopping; dry curls;
      how do i dry my curls
    text: >-
      Apply your styler to wet hair, then set the dryer to low speed and low or medium heat. Hover
      around the roots for a few minutes to set the shape, then cup sections in the bowl, lift to
      the scalp and hold for 20 to 30 seconds. Stop at about 80% dry and keep your hands out until
      it's finished.

  - question: What works for very straight hair?
    phrasings: >-
      straight hair; poker straight; haircut for straight hair; style straight hair; pin straight
      hair; straight hair products; straight hair boring
    text: >-
      Straight hair shows every line of a cut, so the shape matters most. Short, it suits a side
      part, a textured crop or a two-block, point-cut so it doesn't look heavy. Longer, it suits a
      blunt bob or long layers. For grip and movement, use salt spray before blow-drying and a
      little texture powder or matte clay after.

  - question: Is it OK to sleep with wet hair?
    phrasings: >-
      sleep with wet hair; go to bed with wet hair; is sleeping with wet hair bad; sleep with wet
      curly hair; sleep with damp hair; wash hair at night
    text: >-
      Sleeping with wet hair is fine now and then, but wet strands stretch and break more easily,
      curls dry flattened, and a damp scalp can get flaky. Get it about 80% dry first, with a
      T-shirt or a diffuser. Then use a loose braid or a high, loose pineapple, with a satin
      bonnet or silk pillowcase.
