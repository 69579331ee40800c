answers:
  - question: What do my scores mean?
    phrasings: >-
      score; explain my results; what do the numbers mean; my results; scores calculate; break
      down my scan; what are my scores; scan results mean
    scanDetail: allScores
    text: >-
      Each score is an estimate from one photo, from 0 to 100. Symmetry is left-right agreement,
      Skin Quality is how even your skin looks, and Jawline and Cheekbones describe your outline.
      Overall is the average of those four, and Potential is Overall with the changeable parts
      improved. They describe a photo, not your attractiveness or worth.

  - question: What does my Overall score mean?
    phrasings: >-
      overall; overall score; is my score good; is 64 bad; score low; average score; what is a
      good score; why is my score so low; is 70 good; overall calculate; is 55 a bad score; is 60
      a bad score; is 75 a good score; is 80 a good score; only got 60; got 52 score; is that a
      bad score; score below average; disappointed with my score; highest score possible; can
      anyone get 100; maximum score; score range
    scanDetail: overall
    text: >-
      Overall is the average of Symmetry, Skin Quality, Jawline and Cheekbones, estimated from one
      photo. It isn't a grade, a ranking or a measure of attractiveness, and lighting and angle
      move it by several points. It's most useful for comparing your own scans over time.

  - question: What does Potential mean?
    phrasings: >-
      potential; potential score; reach my potential; potential vs overall; potential higher than
      overall; gap overall potential
    scanDetail: potential
    text: >-
      Potential is your Overall recalculated with the changeable parts improved: mostly Skin
      Quality, plus a little Jawline and Cheekbones for grooming, posture and less puffiness. It
      assumes no change to bone structure, and it's never below Overall. It's a guide, not a
      prediction or a ceiling. A steady skincare routine, sleep and tidy grooming are what move
      you toward it.

  - question: What does my Symmetry score mean?
    phrasings: >-
      symmetry; symmetry score; symmetry low; improve symmetry score; symmetry calculate
    scanDetail: symmetry
    text: >-
      Symmetry measures how closely the left and right sides of your eyes, brows and nose mirror
      each other, after correcting for head angle. No face is perfectly symmetrical, and small
      differences are normal and rarely noticed. A turned head, side lighting or a raised brow can
      lower it, so retake the photo straight on, in even light, with a relaxed face.

  - question: What does my Skin Quality score mean?
    phrasings: >-
      skinquality; skinquality low; improve skinquality; skinquality calculate; why skin score
    scanDetail: skinQuality
    text: >-
      Skin Quality estimates how even the color and texture of your cheeks and forehead look in
      the photo, relative to your own tone. It isn't a health check, and lighting, makeup and
      filters affect it. It's also the score that habits move most: use cleanser, moisturizer and
      daily sunscreen for 8 weeks, then rescan in the same light.

  - question: What does my Jawline score mean?
    phrasings: >-
      jawline score; jawline score low; improve jawline score; why is my jawline 58; jawline score
      calculate; jawline only 58
    scanDetail: jawline
    text: >-
      Jawline estimates how defined your jaw looks in this one photo, from its geometry: how
      straight or rounded the outline runs from earlobe to chin. A lower number just means a
      softer curve. Camera angle, lighting, a beard, posture and puffiness all affect it, so
      rescan at eye level with your head tall. Good sleep, less salt and a clean beard line or
      contour help it show.

  - question: What does my Cheekbones score mean?
    phrasings: >-
      cheekbone score; cheekbone score low; improve cheekbone score; cheekbone score calculate
    scanDetail: cheekbones
    text: >-
      Cheekbones estimates how wide your cheekbones are compared with your forehead and jaw in
      this photo. It's mostly bone structure, so it changes little, and a lower number just means
      a softer contour. Hair over the cheeks, smiling and camera distance can shift it by several
      points.

  - question: How can I raise my score?
    phrasings: >-
      improve score; improve overall; get a higher score; score go up; score not improving
    scanDetail: priority
    text: >-
      Start with the photo: even daylight, eye level and a neutral face. Then work on what can
      change. Skin responds most, to a simple routine with daily sunscreen over 8 to 12 weeks, and
      sleep, posture and grooming help definition. Bone structure stays as it is, so treat the
      number as a progress note rather than a goal.

  - question: Why did my score change?
    phrasings: >-
      score different every time; score changed between scans; different score each photo;
      lighting affect score; scorechange; score scorechange; symmetry scorechange; jawline
      scorechange; cheekbone scorechange; skinquality scorechange; overall scorechange; potential
      scorechange; scan scorechange; score dropped; skinquality dropped; symmetry dropped; jawline
      score dropped; symmetry different every scan; score was higher last week; jawline last week
      now; score last time now
    text: >-
      A score that moves between scans usually means your face didn't change; the photo did.
      Lighting, camera distance, angle and expression can shift Overall, Jawline and Cheekbones by
      7 or 8 points, and Symmetry and Skin Quality by twice that. Compare marks differences that
      small as "no clear change." For a fair comparison, scan in the same spot, at the same time
      of day, a few weeks apart.

  - question: How accurate is the scan?
    phrasings: >-
      scan accurate; score accurate; is this app accurate; is the score real; scan scientific;
      scan biased; scan wrong; scan skin tone fair
    text: >-
      The scan is an estimate from a single photo, meant for styling and entertainment. The
      proportions are really measured, and the same photo always gives the same result, but
      lighting, angle and expression shift them, and face shapes have no exact borders. Use it as
      a starting point, and trust what you like in the mirror.

  - question: Am I attractive?
    phrasings: >-
      attractive; rate me; rate my face; rate me out of 10; does my score mean i am ugly; how do i
      compare to others; percentile; my friend scored higher; am i above average; could i be a
      model; how old do i look; is he better looking than me; friend got higher score; what is my
      psl; am i average; do i look good; am i a 7; am i a 5; am i a 6; am i a 8
    text: >-
      I don't rate or rank people, and the scan can't either. Its scores are estimates of a few
      proportions in one photo; they don't measure attractiveness or worth, and they miss
      expression, style and warmth, which are what people notice. Tell me one thing you'd like to
      feel better about, and I'll give you something practical to try.

  - question: Do the golden ratio and canthal tilt matter?
    phrasings: >-
      golden ratio; canthal tilt; hunter eyes; facial thirds; midface ratio; negative canthal
      tilt; facial harmony; fwhr; forward growth; maxilla
    text: >-
      These matter far less than the internet says. The golden ratio has no good evidence as a
      rule of beauty, and eye tilt and facial thirds are normal variations set by bone; no
      exercise or squinting changes them. Ovalo doesn't score them. If you want to shift the look
      of your eyes, brow shape, sleep and a little liner do it.

  - question: Why is one score lower than the others?
    phrasings: >-
      lowest score; why is one score low; which score matters most; best feature; strongest
      feature; which score can i change
    scanDetail: allScores
    text: >-
      The four feature scores measure unrelated things, so a spread of 10 to 20 points is
      ordinary, and a lower one isn't a flaw. Skin Quality responds most to habits. Jawline moves
      a little with posture and puffiness, while Symmetry and Cheekbones are mostly bone structure
      and change mainly with the photo.

  - question: Can I improve my Symmetry or Cheekbones score?
    phrasings: >-
      raise cheekbone score; raise symmetry score; make symmetry go up; exercises for symmetry
      score
    scanDetail: allScores
    text: >-
      Symmetry and Cheekbones mostly reflect bone structure, so no exercise changes them much. A
      fairer photo can: face the camera straight on, at eye level, in even lighting, with your
      hair back and a relaxed expression. Less puffiness and a change in body fat can shift
      Cheekbones slightly. Skin Quality is where habits pay off most.
