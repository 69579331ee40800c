topic: hair
answers:
  - question: Which haircut suits my face shape?
    phrasings: >-
      best haircut for my face; what haircut should i get; haircut; haircut ideas; what do i ask
      the barber for with my face shape; hair for my face shape; new haircut suit me; what should
      i do with my hair; hair; haircut for men face shape; haircut for women face shape; curly
      haircut for my face shape; haircut to balance face shape; want to change my hair; bored of
      my haircut; need a new look hair; trendy haircut; short haircut for my face shape; long
      haircut for my face shape; what cut for face shape; medium length haircut face shape; face
      shape want something short; what suits my face shape; haircut to soften jaw; haircut for
      sharper jawline; haircut for pointy chin; haircut for wide cheekbones; haircut for weak
      chin; make face look shorter haircut; what haircut should i get at 15; haircut for teen boy;
      haircut for teen girl; haircut for school; haircut over 50; haircut for older man; which
      haircut suits my face; hate my hair; what to do with my hair; bigger change haircut;
      dramatic new haircut; face shape men straight hair ideas; face shape women wavy hair ideas;
      what haircut suits me; what hairstyle would look good on me; hair suit me; best haircut for
      me; haircut that suits my face; new haircut; hair help; hair tips; what suits me
    matches: hair
    shapeNotes:
      oval: >-
        An oval is already balanced, so most cuts work. Keep some forehead showing and choose by
        your texture.
      round: >-
        For a round face, add height and keep the sides narrow: volume on top with a fade or taper
        if it's short, or long layers and a side part below the chin.
      square: >-
        For a square face, either show off the jaw with short, neat sides, or soften the angles
        with waves, layers and a side part.
      heart: >-
        For a heart face, soften the forehead and add width near the chin: a side-swept fringe or
        curtain bangs, with chin-length or medium layers and little height.
      diamond: >-
        For a diamond face, add width at the forehead and chin: a textured fringe, a side part or
        a chin-length cut, without very tight sides.
      oblong: >-
        For an oblong face, add width instead of height: a fringe or bangs, some length on the
        sides, and waves or layers at the cheeks.
      triangle: >-
        For a triangle face, build volume at the crown and temples, keep the sides full, and end
        the length above or well below the jaw.
    text: >-
      A good cut adds width where a face is narrow and stays close where it is wide: height
      lengthens, a fringe shortens and layers soften. Tell me your hair texture and the length you
      like for a closer pick.

  - question: Which haircuts should I avoid?
    phrasings: >-
      haircuts to avoid for my face shape; worst haircut for me; what hair to avoid; haircut that
      does not suit my face; haircut makes face look longer; haircut makes face look rounder; what
      not to do with hair face shape
    stylesToAvoid: hair
    text: >-
      These are tendencies, not rules. If you love a style, a stylist can usually adapt it by
      moving the part, the fringe or where the length ends.

  - question: Would short or long hair suit me?
    phrasings: >-
      short or long hair; should i cut my hair short; can i pull off short hair; long hair suit my
      face shape; short hair face shape; thinking of chopping it all off; big chop; medium length
      hair suit; how long should my hair be; what length hair suits me; scared to cut hair short;
      should i grow my hair long; shoulder length suit; would a short cut suit me; short haircut
      too severe
    shapeNotes:
      oval: >-
        An oval carries short and long equally well.
      round: >-
        On a round face, go either above the ears with height on top, like a textured pixie, or
        below the chin. A cut ending at the cheeks adds width.
      square: >-
        On a square face, pick lengths that end above or below the jaw, with soft layers.
      heart: >-
        On a heart face, chin to collarbone length fills in around the jaw, and short cuts work
        best with a side-swept fringe.
      diamond: >-
        On a diamond face, chin-length or longer with a fringe balances the cheekbones.
      oblong: >-
        On an oblong face, chin to shoulder length adds width, while very long, straight hair
        draws it out.
      triangle: >-
        On a triangle face, short cuts with a full top work well, as does length past the
        shoulders.
    text: >-
      To preview short hair, pin it under at the length you're considering and take a photo. Short
      cuts dry fast but need a trim every 4 to 6 weeks; long hair can go 10 to 12. If unsure, cut
      in two stages.

  - question: Which haircut slims a face?
    phrasings: >-
      haircut to make face look slimmer; haircut for chubby face; haircut for face fat; hair to
      hide chubby cheeks; haircut for double chin; make face look longer with hair; haircut for
      fat face; face look less round hair; haircut for full cheeks; plus size haircut
    text: >-
      Vertical lines do it. With short hair, ask for height on top and shorter sides, like a quiff
      with a taper or fade. With longer hair, choose a side part and long layers that start below
      the chin, or a lob at the collarbone. Skip blunt bangs and cuts that end right at the
      cheeks, which add width.

  - question: Which haircut suits a big forehead?
    phrasings: >-
      hide big forehead; big forehead; high forehead haircut; make forehead look smaller; wide
      forehead hair; high hairline; forehead; bangs for big forehead; insecure about forehead;
      tall forehead; forehead too wide
    text: >-
      A fringe is the simplest way to shorten a forehead: curtain bangs or side-swept bangs on
      longer hair, and a textured crop or French crop on short hair. A side part with soft pieces
      at the temples helps too, as does a little bronzer along the hairline. Slicked-back styles
      and tight ponytails show the most forehead.

  - question: Which haircut suits a small forehead?
    phrasings: >-
      small forehead; low hairline haircut; short forehead bangs; narrow forehead hair
    text: >-
      Lift hair up and away to open the forehead: a quiff, swept-back layers or a side part with
      root volume. If you want bangs, have them start farther back on the head and keep them wispy
      or parted in the middle, so some skin shows through.

  - question: Which haircut works with ears that stick out?
    phrasings: >-
      big ears haircut; hide ears; ears stick out; ears
    text: >-
      Keep some fullness on the sides so the ears sit within the outline: a scissor cut, a low
      taper, curtains or a shag that covers the top third of the ear. High skin fades and tight
      ponytails show ears the most. With long hair, leave a few loose pieces in front when you tie
      it back.

  - question: Which haircut balances a prominent nose?
    phrasings: >-
      big nose haircut; hair for big nose; big nose; make nose look smaller; nose looks big; hide
      nose
    text: >-
      Volume and softness balance a strong nose: a side part, waves, layers or some height at the
      crown. Flat center parts and heavy straight bangs point toward it. Glasses with a bold, low
      bridge shorten it, and a beard adds weight below. Close-up selfies also enlarge a nose by
      around 30%, so judge from a photo taken 5 feet away.

  - question: Which haircut is low maintenance?
    phrasings: >-
      simple haircut; haircut with no styling; wash and go haircut; haircut i do not have to
      style; no time for hair in the morning; haircut that grows out well; hate styling my hair;
      haircut no effort; haircut for busy mornings; haircut no product
    text: >-
      Pick a cut that follows your natural texture. Short options are a buzz cut, crew cut or
      textured crop, which need under a minute. Longer options are long layers or a collarbone
      lob, which air-dry well and last 10 to 12 weeks. Tell your stylist "I won't blow-dry it,"
      and skip skin fades and blunt bangs, which need frequent trims.

  - question: Which haircut looks professional?
    phrasings: >-
      professional haircut; haircut for office job; haircut for interview; corporate hair; work
      appropriate haircut; smart haircut
    text: >-
      Tidy edges matter more than the style. A classic side part, crew cut or low taper works for
      short hair, and a lob, long layers, a low bun, neat locs or braids for longer hair. Keep it
      out of your eyes, use a matte or low-shine product, and get it cut about a week before an
      interview so it settles.

  - question: Which haircut suits my head shape?
    phrasings: >-
      flat back of head; flat head haircut; big head haircut; small head haircut; bumpy head; wide
      head
    text: >-
      Leave length where you want more curve. For a flat back of the head, ask for a low taper
      with weight or stacked layers left at the crown. For a larger or wider head, keep the sides
      close and the top moderate. For a smaller one, go for texture and volume. A #4 guard or
      longer hides most bumps.

  - question: Should I wear my hair up or down off my forehead?
    phrasings: >-
      hair up or fringe men; show forehead or cover; hair forward or back; quiff or fringe; pushed
      back or down
    shapeNotes:
      round: >-
        Hair up and off the forehead suits a round face well.
      square: >-
        Hair up and off the forehead suits a square face well.
      oval: >-
        Hair up and off the forehead suits an oval face well.
      oblong: >-
        Hair worn forward, as a fringe, balances an oblong face best.
      heart: >-
        Hair worn forward, as a fringe, balances a heart face best.
      diamond: >-
        Hair worn forward, as a fringe, balances a diamond face best.
      triangle: >-
        On a triangle face, either works if it's full at the temples.
    text: >-
      Height lengthens a face and a fringe shortens it. With about 3 inches on top you can wear it
      both ways, so photograph each and compare.

  - question: Can I copy a celebrity's haircut?
    phrasings: >-
      celebrity haircut; haircut from pinterest; haircut like actor; inspo photo; celebrities with
      my face shape; who do i look like
    text: >-
      I can't match you to a celebrity, but a reference photo works well when that person shares
      your hair texture, density and hairline, which matter even more than face shape. Bring front
      and side views, say what you like about it, and ask how much daily styling it takes.
