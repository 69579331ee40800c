topic: jawline
answers:
  - question: How can I get a more defined jawline?
    phrasings: >-
      jawline; define jawline; improve jawline; sharp jawline without surgery; no jawline; soft
      jawline; jawline fast; get a jawline; wider jaw; jaw blends into neck; jawline tips; better
      jawline; jawline like a model; jawline naturally; jawline hidden; what works for jawline;
      jawline not visible; jawline look sharper
    scanDetail: jawline
    text: >-
      Bone sets the shape, and nothing you do at home changes it. How clearly it shows depends on
      things you can influence: posture with your head over your shoulders, overall body fat, and
      puffiness from salt, alcohol and short sleep. The quickest wins are visual: stubble with a
      clean neckline or a little contour, and a haircut that's neat around the jaw.

  - question: Does mewing work?
    phrasings: >-
      mewing; mewing myth; mewing results; how long mewing; mewing adults; mewing change jawline;
      mewing at 25; mewing at 16; mewing teen; too late to mew; mewing age; mewing for months no
      change; mewing double chin; what is mewing; mewing safe; mewing worth it; mewing noresults
    text: >-
      There's no good evidence that mewing reshapes the jaw, whether you are 16 or an adult whose
      bones have finished growing. Pressing your tongue up does tighten the area under the chin
      while you hold it, which explains most before-and-after photos, along with angles, puberty
      and weight change. Posture and grooming give more visible results.

  - question: Where should my tongue rest?
    phrasings: >-
      how to mew properly; mewing correctly; hard mewing; mewing technique; tongue rest; how often
      mewing
    text: >-
      A relaxed rest position is lips closed, teeth slightly apart, and the tongue lying lightly
      against the roof of your mouth, with the tip just behind your front teeth. Breathe through
      your nose. It's harmless, though there's no evidence it changes bone. Pushing hard or
      clenching can strain your jaw and shift teeth.

  - question: Does chewing gum build a jawline?
    phrasings: >-
      gum; gum jawline; gum myth; hard gum; masseter; chew hard food jaw; how long chew gum; chew
      on one side; eating tough food jaw; chewing widen jaw; chewing bigger jaw muscles; gum
      double chin; gum face fat
    text: >-
      Gum won't give you a sharper jawline. Heavy chewing can slightly enlarge the masseter
      muscles at the back of the jaw, which makes the face wider rather than sharper. It doesn't
      burn chin fat or change bone, and hours of hard gum can strain the jaw joint (TMJ). Ten to
      20 minutes of sugar-free gum is fine; stop if your jaw aches.

  - question: Do jaw trainers work?
    phrasings: >-
      jawtrainer; jawtrainer worth it; jawtrainer safe; chin strap; v line mask; face slimming
      strap; jawtrainer double chin; jawtrainer results; jawtrainer face fat; face slimming belt;
      face shaper band; face tape
    text: >-
      There's little evidence for jaw trainers, and they aren't worth the risk. Chewing devices
      work the masseter muscles but can't remove fat or change bone, and the heavy load can strain
      the jaw joint (TMJ) and shift teeth. Chin straps and V-line masks just press out fluid for
      an hour or so. Posture does more.

  - question: Do jaw exercises or face yoga work?
    phrasings: >-
      faceyoga; jawline exercise; exercise for jawline; exercise double chin; exercise face fat;
      exercise cheekbones
    text: >-
      The evidence for facial exercises is limited: one small study found slightly fuller cheeks
      after 20 weeks of daily practice. Exercises can't spot-reduce fat or change bone. What does
      help a jaw show is neck posture, so try 10 chin tucks twice a day, along with regular
      full-body exercise.

  - question: How do I reduce a double chin?
    phrasings: >-
      doublechin; fix double chin; double chin but skinny; hide double chin; double chin in
      photos; fat under jaw; saggy under chin; turkey neck; chin disappears when i look down;
      pouch under chin
    text: >-
      Fullness under the chin comes from genetics, posture and overall body fat, and slim people
      have it too. You can't spot-reduce it. Keep your head over your shoulders and practice chin
      tucks. In photos, bring your forehead slightly forward and down, with the camera at eye
      level. A short beard or soft contour under the jaw shades it well.

  - question: How do I slim my face?
    phrasings: >-
      facefat; lose face fat; slim face; lose weight face; chubby cheeks; body fat for jawline;
      will losing weight change my face; lose weight; calorie deficit; lose fat just in my face;
      face round but body skinny; cheeks too full; lose pounds face; what body fat percent; thin
      out my face; intermittent fasting face; gained weight face; fix facefat; fix chubby cheeks;
      facefat exercise diet; diet slim face; low carb leaner face; how much weight to lose to see
      cheekbones
    text: >-
      You can't spot-reduce: the face follows overall body fat, and genetics decides how full your
      cheeks stay. They often slim naturally through the twenties. If losing weight is right for
      you, go gradually, about half a pound to a pound a week, with regular meals, protein and
      exercise. Less salt and alcohol and more sleep cut puffiness within days.

  - question: Why is my face puffy?
    phrasings: >-
      puffy; puffy face morning; fix puffy face; face bloated; salt face; sodium puffy; puffy
      before event; face looks bigger in the morning; face swells after salty food; hold water in
      face; face puffy after drinking; reduce bloat face; potassium puffy; salt make face fat;
      coffee puffy face; carbs puffy face; sugar puffy face
    text: >-
      Morning puffiness is fluid that settles while you lie down, and salt, alcohol and short
      sleep make it worse; coffee matters only if it costs you sleep. Splash with cold water or
      use a cool compress for a few minutes, drink some water and get moving; it usually drains
      within an hour or two. To prevent it, eat a less salty dinner and sleep with your head
      slightly raised.

  - question: What helps a chin that sits back?
    phrasings: >-
      weakchin; fix weak chin; side profile; chin; improve side profile; hide weak chin; chin
      projection
    text: >-
      Chin position is bone, so exercises won't move it, but styling changes the profile a lot. A
      beard left longer at the chin adds projection; without one, try a touch of highlighter on
      the chin and hair with volume near the jaw. Keeping your head over your shoulders helps too.
      If your bite feels off, an orthodontist can assess it.

  - question: How do I soften a strong jaw or chin?
    phrasings: >-
      soften jawline; jaw too wide; big jaw; big chin; pointy chin; long chin; slim jaw; hide wide
      jaw; cleft chin
    text: >-
      Curves and volume elsewhere balance it. Try soft layers or waves that end below the jaw, a
      side part, and round or oval glasses. A little matte contour on the corners of the jaw or
      the tip of the chin softens it. With a beard, keep it short where you want less and fuller
      where you want more.

  - question: How can I bring out my cheekbones?
    phrasings: >-
      cheekbone; define cheekbones; hollow cheeks; high cheekbones; get cheekbones; flat
      cheekbones; cheeks; hollow cheeks without losing weight
    scanDetail: cheekbones
    text: >-
      Cheekbones are bone structure, and hollow cheeks are mostly genetics, so exercises won't
      create them. You can make them show more with contour just beneath and highlighter on top,
      layers or a fringe that ends at cheekbone level, or a beard with a slightly lower cheek
      line. Good sleep and less salt reduce the puffiness that blurs them.

  - question: Does gua sha or icing work?
    phrasings: >-
      guasha; guasha jawline; ice face; ice roller; ice water face; how to guasha; how often
      guasha; cold shower face; lymphatic drainage slim face; guasha slim face; guasha double
      chin; guasha puffy
    text: >-
      Gua sha, rollers and ice reduce puffiness for a few hours by moving fluid, and they feel
      nice, but the effect is temporary and they can't change fat or bone. For gua sha, use a
      little oil and light strokes from the center outward and down the neck, for 3 to 5 minutes.
      Wrap ice in a cloth and keep it moving for a minute or two.

  - question: Does working out change my face?
    phrasings: >-
      exercise face; gym jawline; neck exercise; thick neck; neck curls; creatine face puffy;
      testosterone jawline naturally; exercise make face look better; gym glowup face; gym jawline
      results
    text: >-
      Over a few months, regular exercise can lower body fat and improve posture and skin color,
      and all of that shows in the face. It won't grow your jawbone. Aim for 150 minutes a week
      plus two strength sessions. For the neck, press your head gently into your palm for 10
      seconds in each direction, and skip neck bridges.

  - question: Can I change my bone structure naturally?
    phrasings: >-
      change bone structure; grow jaw bone; reshape nose naturally; nose exercises; grow
      cheekbones; is jawline genetic; jaw genetics; move maxilla forward; subliminals face; change
      jaw shape after 20; change jaw shape naturally; reshape jaw; change face without surgery
    text: >-
      Adult facial bone is set by genetics and growth, and no exercise, massage or gadget reshapes
      it. What changes is everything on top: body fat, puffiness, posture, skin, hair and beard.
      That's also what's behind nearly every before-and-after you see, along with lighting and
      age.

  - question: What should I eat for my face and jaw?
    phrasings: >-
      diet for jawline; what to eat for glowup; foods that debloat; protein face; healthy diet
      face; cut out sugar face; keto face
    text: >-
      No food targets the face. What shows is the overall pattern: regular meals with protein,
      vegetables, fruit and whole grains, and enough water. Salty takeout and alcohol cause
      next-day puffiness, while potassium from bananas, potatoes and beans helps balance it.
      Strict diets tend to cost you hair and skin quality.

  - question: Why does my jawline disappear in photos?
    phrasings: >-
      jawline disappears in photos; jawline looks good in mirror not photos; jawline from the side
      photos; show jawline in pictures; jawline when i smile; face looks fat in photos
    text: >-
      A low or close camera and flat light erase the shadow that shows a jaw. Put the lens at or
      just above eye level and a few feet away, with light from above and to one side. Lengthen
      your neck, then push your forehead slightly forward and down. It feels odd and looks
      natural.

  - question: Do my ears, nose or chin look too big?
    phrasings: >-
      is my nose too big; is my forehead too big; is my chin too small; is my face too long; is my
      face too wide; are my eyes too close; what is wrong with my face; my flaws
    text: >-
      I can't see your photo, and there's no correct size for a feature. Faces vary a great deal,
      and close-up selfies exaggerate whatever is nearest the lens. If you'd like to shift the
      balance, hair, glasses, a beard or makeup can do a lot: tell me the feature and I'll suggest
      how.

  - question: Can braces or teeth change my jawline?
    phrasings: >-
      braces jawline; braces change face; invisalign jaw; orthodontist face shape; retainer face;
      teeth affect face shape
    text: >-
      Braces and aligners move teeth, which can subtly change your lips and profile, especially
      while you're still growing. In adults they don't reshape the jawbone. They're worth it for
      your bite and smile rather than for a jawline, and an orthodontist can show you what to
      expect before you commit.
