answers:
  - question: What does my face shape mean?
    phrasings: >-
      faceshape; what is my face shape; describe my face shape; what is a heart face shape; is my
      face shape good; tell me about my face shape; face shape features
    scanDetail: shape
    shapeNotes:
      oval: >-
        An oval face is longer than it is wide, with a gently rounded jaw a little narrower than
        the forehead.
      round: >-
        A round face is nearly as wide as it is long, with full cheeks and a soft jaw.
      square: >-
        A square face has a forehead, cheekbones and jaw of similar width, with defined jaw
        corners.
      heart: >-
        A heart face is widest at the forehead and tapers to a narrower jaw and chin.
      diamond: >-
        A diamond face is widest at the cheekbones, with a narrower forehead and jaw.
      oblong: >-
        An oblong face is clearly longer than it is wide, with fairly straight sides.
      triangle: >-
        A triangle face is widest at the jaw and narrower at the forehead.
    text: >-
      A shape describes proportions, and none is better than another. It's a shortcut for choosing
      hair, glasses, beards and makeup.

  - question: How do the face shapes differ?
    phrasings: >-
      face shapes difference; oval vs round; heart vs diamond; types of face shapes; seven face
      shapes; rarest face shape; most attractive face shape; which face shape is best; difference
      between face shapes; face shape vs face shape
    text: >-
      Oval is longer than wide with a soft jaw, and oblong is longer still with straight sides.
      Round and square are both about as wide as long, with a soft or an angular jaw. Heart is
      widest at the forehead, diamond at the cheekbones and triangle at the jaw. None is best, and
      most people are a blend of two.

  - question: How is my face shape worked out?
    phrasings: >-
      face shape calculate; how does the scan work; measure my face shape; how do you know my face
      shape; why did i get this face shape; measurement; ratio; jaw angle; length to width ratio;
      how do you decide face shape; how does the app measure; what does the scan look at; how does
      the ai work; forehead to jaw ratio; how to find my face shape myself; face shape tape
      measure
    scanDetail: shape
    text: >-
      The scan maps your face, corrects for head angle and takes four measurements: length to
      width, forehead to jaw, cheekbone to jaw, and jaw angle. Your shape is the closest fit to
      those proportions. The Result screen draws each line on your photo and shows the typical
      range beside it.

  - question: What does confidence or borderline mean?
    phrasings: >-
      confidence; borderline; between two face shapes; second shape; confidence percent; low
      confidence; two face shapes which one; how certain is my result; percent next to my face
      shape; number next to my shape mean
    scanDetail: shape
    text: >-
      Confidence is the chance that a retake would give the same shape; it isn't a grade. Below
      50%, you're borderline between two shapes, which is very common. Ideas for both shapes will
      work, so start with the matches they share.

  - question: Why did I get a different face shape?
    phrasings: >-
      face shape different each scan; face shape wrong; face shape changed on rescan; another app
      different face shape; disagree with face shape; says face shape but i think; smiling change
      face shape result; got face shape last time face shape now; hair affect face shape result;
      two scans two face shapes; says face shape but always thought face shape
    scanDetail: shape
    text: >-
      Many faces sit between two shapes, so a small change in camera distance, head angle, smile
      or hair can tip the result. For the steadiest reading, hold the phone at arm's length and
      eye level, in even light, with your hair back, glasses off and a neutral expression. If two
      shapes keep coming up, borrow from both.

  - question: Can my face shape change?
    phrasings: >-
      change face shape; face shape with age; face shape weight loss; when does face stop growing;
      jaw still growing; face change puberty; baby face; face keep changing after 18; will my face
      change as i get older; will my jaw grow; will i grow into my face; face change in twenties;
      jawline come in later
    text: >-
      Bone structure keeps developing until the late teens or early twenties, and then it's set.
      After that, weight and age change the soft tissue, so a round face may read more oval over
      time. No exercise changes the bone. Hair, a beard, glasses and makeup change the outline
      that people see right away.
