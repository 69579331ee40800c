answers:
  - question: Which hats suit my face shape?
    phrasings: >-
      hat; hat for my face shape; beanie suit; baseball cap; cap suit me
    styleId: guide-hats
    text: >-
      A tall crown adds length and a wide, level brim adds width, so pick the one your face has
      less of. Wear a beanie pushed back for height or cuffed low to shorten. One finger should
      fit under the band.

  - question: Which earrings suit my face shape?
    phrasings: >-
      earring; earrings for my face shape; hoops or studs; necklace; jewelry; piercing suit me
    styleId: guide-earrings
    text: >-
      Long drops lengthen a face, hoops and studs add width, and teardrops fill in beside a narrow
      chin. Curves soften an angular jaw, and angular pieces sharpen a soft one. Necklaces work
      the same way: a pendant lengthens and a choker widens.

  - question: Which necklines suit my face shape?
    phrasings: >-
      shirt neckline face shape; collar; v neck or crew neck; turtleneck; clothes for my face
      shape; short neck; what to wear face shape
    styleId: guide-necklines
    text: >-
      V-necks and open or pointed collars lengthen the face and neck. Crew necks, boat necks,
      turtlenecks and spread collars add width and shorten. Scoop necks soften an angular jaw.

  - question: Which colors suit me?
    phrasings: >-
      color analysis; what colors to wear; color season; clothes color skin tone; gold or silver
      jewelry; outfit; dress better
    text: >-
      Hold a white and then a cream shirt under your chin in daylight. If white looks fresher,
      lean cool: navy, gray, emerald, berry and silver. If cream does, lean warm: olive, camel,
      rust, coral and gold. The color nearest your face matters most, and a good fit at the
      shoulders matters more than any color.

  - question: How do I choose and wear fragrance?
    phrasings: >-
      cologne; perfume; smell good; deodorant; fragrance how many sprays; body odor
    text: >-
      Start with a daily shower, clean clothes and antiperspirant, which works best applied at
      night. Test a fragrance on your skin for a few hours before buying. Two or three sprays on
      the neck and chest is plenty: people should notice it only within arm's length.
