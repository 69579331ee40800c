topic: hair
answers:
  - question: Would bangs suit me?
    phrasings: >-
      bangs; bangs face shape; should i get bangs; which bangs; can i pull off bangs; blunt bangs;
      wispy bangs; micro bangs; sidebangs; ask barber for bangs
    shapeNotes:
      oval: >-
        An oval can wear any bangs, from blunt to wispy.
      round: >-
        On a round face, choose long side-swept or curtain bangs; a heavy straight fringe shortens
        it.
      square: >-
        On a square face, wispy, side-swept or curtain bangs soften the angles.
      heart: >-
        On a heart face, side-swept or curtain bangs narrow the forehead and balance the chin.
      diamond: >-
        On a diamond face, soft full or side-swept bangs add width at the forehead.
      oblong: >-
        Bangs are ideal on an oblong face: a full, brow-length fringe shortens it.
      triangle: >-
        On a triangle face, wide, full bangs add width above the jaw.
    text: >-
      Start long, at the cheekbones, since that grows out easily, and have them cut dry. Expect 2
      minutes of styling each morning and a trim every 3 to 4 weeks.

  - question: Would curtain bangs suit me?
    phrasings: >-
      curtainbangs; curtainbangs face shape; should i get curtainbangs; ask for curtainbangs; ask
      barber for curtainbangs
    styleId: curtain-bangs
    text: >-
      Curtain bangs soften the face and are the easiest fringe to grow out. Ask for wispy,
      feathered pieces that start around the bridge of the nose and sweep out to the cheekbones.
      They need a trim every 6 to 8 weeks.

  - question: How do I style bangs?
    phrasings: >-
      style bangs; style curtainbangs; bangs split; bangs will not stay; blowdry bangs; bangs
      flat; bangs separate; bangs nightmare; bangs will not behave; bangs look bad; make
      curtainbangs swoop; bangs flip out; bangs flick
    text: >-
      Style bangs first, while they're still wet. For straight bangs, blow-dry from above while
      brushing left and right, which cancels cowlicks. For curtain bangs, roll them back from your
      face on a round brush or Velcro roller, let them cool for 5 minutes, then part. Finish with
      a light mist of hairspray.

  - question: How often do bangs need a trim?
    phrasings: >-
      how often trim bangs; bangs upkeep; how often cut curtainbangs; cut my own bangs; trim bangs
      at home
    text: >-
      Full bangs need a trim every 3 to 4 weeks and curtain bangs every 6 to 8 weeks, and many
      salons do it free. At home, work on dry hair with hair shears, hold it loosely without
      stretching, and snip upward into the ends an eighth of an inch at a time.

  - question: How do I grow out bangs?
    phrasings: >-
      growout bangs; regret bangs; bangs too short; hide bangs; hate my bangs; cut my own bangs
      too short; messed up bangs; bangs cut wrong; bangs awkward length; bangs in my eyes
    text: >-
      Bangs reach the cheekbones in about 3 to 4 months and tuck behind the ears in 6 to 9. Have
      the edges blended into curtain bangs or face-framing layers along the way. Meanwhile, part
      them in the middle or sweep them aside while wet, and use bobby pins, a small twist or a
      headband.

  - question: Why do my bangs get greasy?
    phrasings: >-
      oily bangs; bangs cause forehead acne; bangs acne; bangs stringy
    text: >-
      Bangs pick up oil and skincare from your forehead. Wash just the fringe in the sink between
      wash days, use dry shampoo before it gets oily, and let moisturizer sink in and powder your
      forehead before styling. Pin them back at night and for workouts, which also helps with
      forehead breakouts.

  - question: Can I have bangs with curly hair or glasses?
    phrasings: >-
      curly bangs; bangs with curly hair; bangs with glasses; bangs wavy hair
    text: >-
      Bangs work with both curls and glasses. Curly bangs should be cut dry, curl by curl, and
      left long, since they can spring up by 2 inches or more. With glasses, wear your frames to
      the appointment and ask for wispy or curtain bangs that end just above them or sweep around
      them.
