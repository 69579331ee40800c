answers:
  - question: Which beard suits my face shape?
    phrasings: >-
      beard; beard for my face shape; beard style; beard shape suit me; best beard for my face;
      beard styles for face shape; beard for long face; facial hair ideas; full beard or short
      beard face shape; would a beard suit me; what beard suits me; best beard for me; beard that
      suits my face
    matches: beard
    shapeNotes:
      oval: >-
        An oval suits most beards, so keep the length even all around.
      round: >-
        For a round face, keep the sides short and leave more length at the chin to lengthen it.
      square: >-
        For a square face, keep the sides short and round off the chin to soften the corners.
      heart: >-
        For a heart face, a fuller beard adds width and weight to the jaw and chin.
      diamond: >-
        For a diamond face, keep it full at the chin and jaw and short on the cheeks.
      oblong: >-
        For an oblong face, keep the sides fuller and the chin short, to add width rather than
        length.
      triangle: >-
        For a triangle face, keep the sides very short so the jaw doesn't gain width.
    text: >-
      A beard adds size wherever it is longest: at the chin it lengthens a face, and at the sides
      it widens one. Let it grow for 4 weeks before shaping, so you can see what you have to work
      with.

  - question: Which beards should I avoid?
    phrasings: >-
      beard to avoid for my face shape; worst beard; beard not suit me
    stylesToAvoid: beard
    text: >-
      These are tendencies, not rules. A clean neckline and even length matter more than the
      style.

  - question: Beard, stubble or clean-shaven?
    phrasings: >-
      beard or cleanshaven; should i grow a beard; grow a beard or not; should i shave my beard;
      stubble or beard; do i look better with a beard; cleanshaven suit; stubble or cleanshaven
    styleId: heavy-stubble
    text: >-
      Go with what grows evenly. Stubble of 2 to 4 mm defines most jaws and forgives thin areas. A
      full beard reshapes the chin and jaw the most, but needs dense cheeks. Clean-shaven looks
      sharpest when growth is sparse. Grow it for 4 weeks, then photograph each stage as you trim
      it down.

  - question: How do I keep good stubble?
    phrasings: >-
      stubble; stubble length; stubble upkeep; how often trim stubble; stubble guard; 5 oclock
      shadow; stubble trimmer setting; stubble mm; stubble looks messy; designer stubble
    text: >-
      Trim every 2 to 3 days, at 1 to 2 mm for light stubble or 3 to 5 mm for heavy. Go a
      millimeter shorter below the jaw, shave the neck under the Adam's apple, and clear strays on
      the upper cheeks. Moisturizer keeps it from feeling rough.

  - question: How do I grow and trim a mustache?
    phrasings: >-
      mustache; trim mustache; mustache suit me; mustache over lip; mustache wax; thin mustache;
      grow mustache; mustache gets in my mouth; mustache hairs in mouth; mustache length; shape
      mustache; trim around lips
    styleId: chevron-mustache
    text: >-
      Grow everything for 4 to 6 weeks, then shave down to the mustache, which skips the awkward
      stage. Comb it down when dry and trim along the top lip with small scissors once a week,
      ending just past the corners of your mouth. A dab of wax trains longer hairs to the sides.

  - question: Would a goatee suit me?
    phrasings: >-
      goatee; goatee face shape; trim goatee; beard only grows on chin
    styleId: circle-beard
    text: >-
      A goatee lengthens the chin and is a good choice when the cheeks grow in thin. Keep it about
      as wide as your smile lines, at 4 to 8 mm, and shave around it every other day. It looks
      intentional even when it doesn't join the mustache.

  - question: Can a beard define my jaw or chin?
    phrasings: >-
      beard for weak chin; beard to hide double chin; beard jawline; beard make jaw look sharper;
      beard for chubby face; beard fix weak chin; beard no chin; beard shape jaw; beard slim face;
      beard hide jaw; stubble jawline; beard for pointy chin
    text: >-
      A beard is the fastest way to change a jaw's outline. Keep the cheeks short, around 4 to 6
      mm, and leave more length at the chin, 10 to 20 mm, squared at the bottom so it looks fuller
      and projects forward. Set the neckline about two fingers above your Adam's apple. Shaving
      right up to the jawbone exposes the area under the chin instead of shading it.

  - question: Where should my beard neckline be?
    phrasings: >-
      beard neckline; neckline; where to shave neck; shape beard neck; neckline too high; beard
      line under jaw; where should beard end; how far down neck beard; neck hair beard; adams
      apple beard; clean up neck beard
    text: >-
      Put two fingers above your Adam's apple: that's the lowest point. From there, picture a
      shallow U running up behind each corner of the jaw toward the ears, and shave everything
      below it. Keep your head level while you mark it. Tidy it every 3 to 4 days, and if it ends
      up too high, give it 2 weeks.

  - question: How do I shape my cheek line?
    phrasings: >-
      cheekline; beard lineup; beard edges; beard on cheeks too high; make beard even on both
      sides
    text: >-
      Picture a line from where your sideburn meets the beard to the corner of your mustache, and
      shave only the strays above it. Keep it as high as it grows densely. A straight line looks
      sharper and slims the cheeks, while a curve looks softer. Mark both sides with a white
      pencil first.

  - question: How do I trim my beard?
    phrasings: >-
      trim beard; beard guard length; how often trim beard; beard upkeep; fade beard; shape beard
      at home; beard length; beard trimmer; keep beard neat; tidy beard; beard shaping; how long
      should my beard be; first beard trim; blend beard into sideburns; messed up trimming beard;
      shave neck myself or barber; barber beard trim; beard looks messy; beard looks untidy
    text: >-
      Trim your beard clean, dry and combed. Start with a long guard, such as a #4 (13 mm), all
      over, then go one or two steps shorter on the cheeks and sideburns and leave the chin
      longest. Finish with the neckline, cheek line and the hair over your lip. Short beards need
      this once a week, longer ones every 2 to 4 weeks.

  - question: What if my mustache won't connect to my beard?
    phrasings: >-
      mustache not connect to beard; connectors beard; goatee not connect; mustache patchy; gap in
      middle of mustache
    text: >-
      That gap is very common, and it often narrows through your twenties. Let the ends of the
      mustache grow longer so they bridge it, or pick a style that's meant to be disconnected,
      such as a Van Dyke, a Balbo or a mustache with stubble. Clean edges make it look
      intentional.

  - question: Which beard goes with a bald head or glasses?
    phrasings: >-
      beard with bald head; beard with shaved head; beard with buzz cut; beard with long hair;
      beard with fade; blend beard and haircut
    text: >-
      With a shaved head or buzz cut, a short beard or heavy stubble gives the face a frame; fade
      the sideburns to nothing at mid-ear. With a fade, ask your barber to blend it into the
      beard. With long hair or bold glasses, keep the beard shorter and neat so only one feature
      leads.

  - question: Would a chinstrap, soul patch or mutton chops work?
    phrasings: >-
      chinstrap beard; soul patch; mutton chops; handlebar mustache; beard without mustache;
      horseshoe mustache; pencil mustache
    text: >-
      Narrow, sculpted styles need dense growth and a shave every day or two to look deliberate. A
      chinstrap outlines the jaw, so it suits one you want to emphasize, and looks most current
      with some stubble above it. Mutton chops add width, and a soul patch adds a little length.
      Try one as you trim down a fuller beard.
