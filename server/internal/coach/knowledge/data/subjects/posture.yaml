topic: jawline
answers:
  - question: How do I fix my posture?
    phrasings: >-
      posture; techneck; fix forward head posture; posture jawline; rounded shoulders; posture
      exercise; how long posture; posture corrector; head in front of my body; head poking forward
      laptop; neck sticks out; sit at desk all day jaw neck; side photos head forward; hunchback;
      bad posture double chin; desk neck; phone neck; how long chin tucks results
    text: >-
      Stacking your head over your shoulders tightens the line under your jaw at once. Each day,
      do 10 chin tucks, 10 wall angels and a 30-second doorway chest stretch. Raise your screen to
      eye level, and stand up every 30 to 45 minutes. It starts to feel natural in 4 to 6 weeks,
      and does more than a brace.

  - question: How do I do a chin tuck?
    phrasings: >-
      chintuck; how many chin tucks; how often chin tucks; chin tucks work; neck stretch; chin
      tucks how many a day; chin tuck reps; chin tucks double chin
    text: >-
      Sit tall and look straight ahead. Glide your head straight back, as if making a double chin,
      without tipping it. Hold for 5 seconds and release. Do 10 reps, two or three times a day. It
      should feel like a mild stretch, so ease off if it's more than that.

  - question: How should I set up my desk and phone?
    phrasings: >-
      desk posture; looking down at phone; screen height; sitting all day posture; gaming posture;
      anything i can do at my desk; laptop all day neck; ergonomics
    text: >-
      Put the top of your screen at eye level, about an arm's length away, with your feet flat and
      elbows at 90 degrees. A laptop needs a stand and a separate keyboard. Lift your phone toward
      your face instead of dropping your head. Moving every half hour matters more than sitting
      perfectly.

  - question: Does mouth breathing change my face?
    phrasings: >-
      mouthbreathing; mouthbreathing jawline; mouthtape; stop mouth breathing; mouthtape safe;
      sleep with mouth open; taping mouth at night; mouthtape jawline; mouth breather face reverse
    text: >-
      Long-term mouth breathing can influence how a child's face grows, but switching as an adult
      won't reshape bone. Nose breathing is still better for sleep and teeth. Mouth taping has
      little evidence and is risky if your nose is blocked or you have sleep apnea, so ask a
      doctor why you're mouth breathing first.

  - question: Does sleeping position affect my face?
    phrasings: >-
      sleep on side uneven face; sleep on back; sleep position; side sleeping asymmetry; sleep
      wrinkles; sleep without pillow jawline; sleeping on back symmetry; sleep on one side face
      uneven
    text: >-
      Sleep position matters only a little. Sleeping on your side or stomach can leave creases and
      one-sided morning puffiness, but it doesn't move adult bone. Lying on your back with your
      head slightly raised avoids both. Sleeping well matters more than the position, so choose
      what's comfortable.

  - question: Can I fix facial asymmetry?
    phrasings: >-
      uneven face; fix uneven face; one side of my face different; uneven jaw; uneven eyes; face
      lopsided; make face more symmetrical; uneven smile; crooked nose; one eye lower; one cheek
      fuller; jaw off center; face looks uneven in photos; exercises for asymmetry; one side looks
      better; uneven cheekbones; uneven cheeks; uneven lips; uneven ears; uneven nostrils; uneven
      chin; one side of jaw bigger; one side of face bigger
    scanDetail: symmetry
    text: >-
      Every face is asymmetrical, and other people rarely notice it. It's normal, and mostly set
      by bone, so exercises won't change it. A side part, well-shaped brows, an evenly trimmed
      beard or a three-quarter angle in photos all soften it. Close-up and flipped selfies
      exaggerate it a lot.
