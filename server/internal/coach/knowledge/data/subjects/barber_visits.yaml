topic: hair
answers:
  - question: What do I tell my barber or stylist?
    phrasings: >-
      what to ask barber; how to ask for a haircut; barber never gets it right; explain haircut to
      barber; talk to my barber; first time at barber; show barber a photo; nervous at the barber;
      what to say at the barber; never know what to ask for haircut; barber terms; barber cuts too
      short every time; describe haircut; barber appointment; explain a cut to my barber
    text: >-
      Bring two or three photos of people with your hair texture, including the side and back.
      Then say four things: the length to keep on top in inches, what happens on the sides
      (scissors or a guard number), how the neckline should finish, and how many minutes you spend
      styling. Ask them to start longer, and speak up during the cut.

  - question: What do clipper guard numbers mean?
    phrasings: >-
      guard; guard lengths; number 2 on the sides; what is a number 3; which guard for the sides;
      1 or 2 on sides; guard mm; barber asked what number; number on the sides; how short is a
      number 2; grade 2 or 3; trimmer numbers hair; number 4 all over; guard for buzz
    text: >-
      Each number is an eighth of an inch: #1 is 3 mm, #2 is 6 mm, #3 is 10 mm, #4 is 13 mm, and
      #8 is 25 mm, or an inch. Scalp shows through at a #1 or #2, and is mostly covered from a #3.
      If you're unsure, start with a #3 or #4 on the sides, since you can always go shorter.

  - question: How often should I get a haircut?
    phrasings: >-
      how often cut hair; how often trim hair; how long between haircuts; when to go back to the
      barber; haircut upkeep; how often trim long hair; how often trim bob; how often barber; how
      many weeks between cuts; when is it time for a haircut; how often pixie trim; pixie upkeep;
      bob upkeep; how often cut layers; how often trim ends; how often mullet cut; mullet upkeep;
      wolfcut upkeep
    text: >-
      Fades and buzz cuts stay sharp for 2 to 3 weeks. Other short cuts and pixies need a visit
      every 4 to 6 weeks, bobs and medium cuts every 6 to 8 weeks, and long or curly hair every 10
      to 12 weeks. Bangs need a quick trim every 3 to 4 weeks. When styling suddenly takes longer,
      it's time.

  - question: What can I do about a bad haircut?
    phrasings: >-
      bad haircut; barber messed up; barber cut it too short; hate my new haircut; botched
      haircut; barber ruined my hair; fix haircut too short; haircut uneven; took too much off;
      haircut way too short; stylist butchered my hair; regret haircut; haircut looks awful;
      haircut went wrong; layers too short; terrible haircut; fade too high; hide bad haircut; how
      long till bad haircut grows back; barber damage my hair; stylist damage my hair; look bad
      with this haircut; new haircut does not suit me; barber gave me a bowl cut
    text: >-
      That's frustrating, and it's temporary: hair grows about half an inch a month, and most cuts
      look better within 2 weeks. Wash and style it yourself before judging. If it's uneven, call
      within a week, since most shops fix it free. Meanwhile, a matte clay, a different part,
      clips or a hat hide a lot. Resist cutting it yourself.

  - question: Can I cut my own hair?
    phrasings: >-
      cut hair at home; diy haircut; trim my own hair; haircut myself with clippers; self haircut;
      fade my own hair; give myself a haircut; buzz myself; cut hair with kitchen scissors; cut my
      hair at home scissors
    text: >-
      A buzz cut or a small trim is realistic; fades and layers are hard. Use clippers or proper
      hair shears on clean, dry hair with two mirrors. With clippers, start one guard longer than
      you think and move against the growth. With shears, take a quarter inch at a time and snip
      upward into the ends.

  - question: How much should I pay and tip?
    phrasings: >-
      haircut cost; how much to tip barber; barber cost; cheap haircut
    text: >-
      In the US, a barber's cut is commonly $20 to $50 and a salon cut $45 to $120, with a tip of
      15 to 20%. To spend less, try a barber or beauty school, or book only a neck cleanup or bang
      trim between full cuts, which is often free or under $15.

  - question: How do I find a good barber or stylist?
    phrasings: >-
      find a good barber; barber or salon; choose a stylist; new barber; switch barbers
    text: >-
      Look for photos of their work on hair like yours, or ask someone whose cut you like. Barbers
      are strongest with clippers, fades and beards; salon stylists with longer cuts, layers and
      color. For curls or coils, look for a texture specialist. A good one asks questions before
      picking up the scissors.

  - question: Should I wash my hair before a haircut?
    phrasings: >-
      wash hair before barber; prepare for haircut; product before haircut; dirty hair to the
      salon
    text: >-
      Come to a haircut with clean, dry hair in its natural texture, washed that day or the night
      before, with no heavy product or hat dent. That lets your barber see how it grows and falls.
      For a curly cut, wear it down, detangled and styled as you usually do.

  - question: When should I get a haircut before an event?
    phrasings: >-
      haircut before event; how many days before wedding haircut; haircut before photos; when to
      cut hair before event; haircut now or wait closer to event; event in three weeks haircut
    text: >-
      Book a fade or buzz 2 to 3 days before, another short cut about a week before, and a longer
      cut or color 2 weeks before. That gives it time to settle and leaves room for a fix. Stay
      with a style and a barber you already know.

  - question: Should my neckline be tapered or blocked?
    phrasings: >-
      tapered or blocked nape; haircut neckline; nape; squared or rounded back of haircut; back of
      neck hair
    text: >-
      A tapered nape fades into the skin, slims the neck and grows out neatly, so it's the safe
      choice. A blocked nape is a straight line that makes a slim neck look wider, but it shows
      regrowth within 2 weeks. A rounded one softens the corners.

  - question: How long should my sideburns be?
    phrasings: >-
      sideburns; trim sideburns; sideburns face shape; side burns length
    shapeNotes:
      round: >-
        Slightly longer, narrow sideburns lengthen a round face.
      square: >-
        Slightly longer, narrow sideburns lengthen a square face.
      oblong: >-
        Shorter, fuller sideburns suit an oblong face.
    text: >-
      Mid-ear is the standard length. Trim them to match the hair just above, and level them by
      looking straight ahead with a fingertip at the bottom of each, since ears are rarely even.
      With a beard, blend them in using one guard step at a time.

  - question: Should I ask for scissors or clippers?
    phrasings: >-
      scissor cut or clippers; scissor cut; what is point cutting; what does texturizing mean;
      razor cut
    text: >-
      Clippers give a crisp, even result under about an inch and need redoing sooner. Scissors
      give a softer shape that grows out well, and keep more width at the sides. Many cuts use
      clippers on the sides and scissors on top. "Texturizing" or "point cutting" means snipping
      into the ends so they separate and move.
