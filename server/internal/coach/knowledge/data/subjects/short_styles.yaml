topic: hair
answers:
  - question: Would a buzz cut suit me?
    phrasings: >-
      buzz; buzz face shape; should i buzz my hair; can i pull off a buzz cut; thinking about a
      buzz cut; ask barber for buzz
    styleId: buzz-cut
    text: >-
      A buzz cut shows your head shape and hairline as they are. Start with a #4 on top and a #2
      or #3 on the sides, and go shorter next time if you like it. If you want a little more to
      work with, a crew cut is the next step up. It grows back to a short style in about 2 to 3
      months.

  - question: Should I shave my head?
    phrasings: >-
      shavehead; would i look good bald; shavehead suit; how to shave my head; bald head care;
      embrace bald
    text: >-
      Many people find it a relief. Step down to a #2, then a #1, then no guard, to see your head
      shape first. Shave with the grain after a warm shower every 2 to 3 days, or use a foil
      shaver. Moisturize, and wear SPF 30 on your scalp daily. Stubble, a beard or bold glasses
      give the face a new frame.

  - question: Would a mullet suit me?
    phrasings: >-
      mullet; modern mullet; mullet face shape; ask for a mullet; mohawk; ask barber for mullet
    shapeNotes:
      round: >-
        A mullet's narrow sides and textured top work well on a round face.
      square: >-
        A mullet's narrow sides and textured top work well on a square face.
      oval: >-
        A mullet's narrow sides and textured top work well on an oval face.
      heart: >-
        On a heart face, the length at the neck fills in around the chin. Keep a soft fringe.
      diamond: >-
        On a diamond face, the length at the neck fills in around the chin. Keep a soft fringe.
      oblong: >-
        On an oblong face, keep the sides fuller and add a fringe.
      triangle: >-
        On a triangle face, keep the sides fuller and add a fringe.
    text: >-
      Ask for a modern mullet: 2 to 3 textured inches on top, tapered temples or a burst fade, and
      3 to 5 inches in back. It looks best with some wave or curl. Scrunch in salt spray or curl
      cream, and tidy the sides every 4 to 6 weeks.

  - question: Would a pixie cut suit me?
    phrasings: >-
      pixie; pixie face shape; can i pull off a pixie; should i get a pixie; ask barber for pixie
    styleId: side-swept-pixie
    text: >-
      A longer pixie is the easiest first step: 3 to 4 inches on top with a side-swept fringe and
      soft pieces by the ears. Height at the crown lengthens a face, and a fuller fringe shortens
      it. Style with a pea of matte paste, and plan a trim every 4 to 6 weeks.

  - question: How do I get a messy textured fringe?
    phrasings: >-
      textured fringe; messy fringe; messy hair look; fluffy hair; tiktok hair; edgar; broccoli
      haircut; get texture in my hair; textured look straight hair; straight hair fluffy; fluffy
      tiktok hair; messy look men; piecey hair; bedhead look; add texture straight hair
    text: >-
      Ask for 3 to 4 inches on top, point-cut for texture, with a low taper. On damp hair, spray
      in sea salt spray, then blow-dry forward while scrunching with your fingers. Finish with a
      little texture powder at the roots or a pea of matte clay. Heavy or shiny products flatten
      it.

  - question: How do I style a quiff or pompadour?
    phrasings: >-
      style quiff; style pompadour; quiff falls flat; get hair to stand up; keep quiff up; quiff
      product; quiff at home
    text: >-
      The blow-dryer does most of the work. On damp hair, add mousse or salt spray, then dry the
      front up and back with a brush on medium heat and set it with 10 seconds of cool air. Work
      in a pea of clay for a quiff or pomade for a pompadour, back to front, and finish with
      hairspray. You need 3 to 4 inches at the front.

  - question: How do I slick my hair back?
    phrasings: >-
      slickback; slickback product; train hair to go back; slickback not stay; slick back bun
    text: >-
      You need 4 to 6 inches on top. Blow-dry damp hair straight back first, then comb through a
      dime of water-based pomade for shine or a styling cream for a looser look. For a sleek bun,
      use gel and a bristle brush, and smooth flyaways with a wax stick. Keep it loose enough that
      it never pulls.

  - question: Why do the sides of my hair stick out?
    phrasings: >-
      sides stick out; hair sticks straight out; asian hair; stiff straight hair; down perm; two
      block; poofy sides; mushroom head; sides poke out; sides puff out; porcupine hair; spiky
      sides growing out; sides get poofy
    text: >-
      Thick, straight hair sticks out when it's too long to lie close and too short to bend.
      Either go short, a #2 or less, or grow the sides past 2 inches, as in a two-block cut.
      Blow-dry them downward, press with your palm until cool, and add wax. A salon down perm
      keeps them flat for 4 to 6 weeks.

  - question: How do I tame a cowlick?
    phrasings: >-
      cowlick; double crown; hair sticks up at the back; crown sticks up; bed head; hair sticking
      up in the morning; piece of hair sticks up; hair will not lay flat; hair swirl; cowlick in
      bangs; hair will not stay down; front of hair sticks up
    text: >-
      To tame a cowlick, wet the roots, then blow-dry the spot left, right and finally the way you
      want it to lie, and hold it down until it cools. A little matte clay keeps it there. Ask
      your barber to leave it longer so its weight holds it down, or short enough to blend, and
      part your hair with it rather than against it.

  - question: What should I know before growing a flow or curtains?
    phrasings: >-
      middlepart men; curtains haircut; flow haircut; medium length hair men; how long for
      curtains; train middlepart; korean haircut; ask for middlepart
    styleId: middle-part-curtains
    text: >-
      You need about 4 to 6 inches at the front, which is 6 to 10 months from a short cut. Ask for
      scissor-cut layers with the sides left long enough to blend. Part it wet, blow-dry the front
      up and away from your face, and finish with a light cream.
