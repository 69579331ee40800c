answers:
  - question: What should I work on first?
    phrasings: >-
      priority; glowup; glowup plan; how to look better; be more attractive; improve my looks;
      what should i improve; 30 day glowup; glowup tips; improve my face; glowup before school;
      cheap glowup; what would make the most difference; where do i start glowup; top 3 things to
      improve; give me a plan; easiest wins; lowest score what to do; based on my scan what should
      i do; any tips for me; look better fast; weakest feature; what should i do this week; one
      thing to do today; next step; one thing i should change
    scanDetail: priority
    text: >-
      Go in order of payoff. This week, get a haircut that suits your shape and tidy your brows
      and any facial hair. Then start a simple skincare routine of cleanser, moisturizer and
      sunscreen, and protect 7 to 9 hours of sleep. Add posture and regular exercise after that.
      Tap Build plan on your result to turn it into daily habits.

  - question: How long does a glow-up take?
    phrasings: >-
      how long glowup; when will i see a difference; how long until i see changes; how long
      jawline results; glowup in a month
    text: >-
      A haircut, brows or new glasses show the same day. Better sleep and less salt reduce
      puffiness within a week. Posture takes 4 to 6 weeks, skin 8 to 12 weeks, and fitness or
      growing hair 3 to 6 months. Take a photo each month in the same light, since slow change is
      hard to see.

  - question: How do I get ready for a big event?
    phrasings: >-
      event; look good for event; event next week; event tomorrow; skin prep before event; look my
      best by saturday; event in 2 weeks; look my best event; prepare for event; glowup before
      event
    text: >-
      Get your haircut about a week ahead and tidy your brows 2 to 3 days before. Try no new
      skincare, facials or strong exfoliants in the last week. The night before, go easy on salt
      and alcohol and get a full night's sleep. On the day, use a cool compress, moisturizer and
      lip balm, and carry blotting paper.

  - question: How can I look older or more mature?
    phrasings: >-
      look older; look more mature; baby face look older; look more masculine; look less young;
      look young for my age; look like a kid; people think i am younger; look 14; look like a
      teenager
    text: >-
      Structure reads as mature. Choose a cut with tidy sides that shows some forehead, keep your
      brows full but neat, and wear even stubble or shave clean. Angular glasses, collars and
      clothes that fit at the shoulders help, and so does standing tall.

  - question: How can I give my face a softer look?
    phrasings: >-
      look more feminine; softer features; soften my face; androgynous look; look more
      approachable; resting face angry
    text: >-
      Curves and lift read as soft. Try face-framing layers or wispy bangs, gently arched brows
      brushed upward, blush high on the cheeks and a tinted lip. Rounded or cat-eye frames help
      too. For a more androgynous look, pair a shag or textured crop with straighter brows.

  - question: How do I feel more confident about my looks?
    phrasings: >-
      feel more confident; insecure about my looks; self conscious; comparing myself to others;
      self esteem; low self confidence; insecure about my face; insecure about my nose; insecure
      about my jaw; insecure about my skin; do not like my face; feel unattractive; feel bad about
      my score
    text: >-
      Nearly everyone has a feature they're unsure about, and other people notice it far less than
      you do. Pick one or two habits that feel like care, check the mirror only when you're
      getting ready, and mute accounts that leave you feeling worse. If the worry takes up a lot
      of your day, it's worth telling a friend or counselor.

  - question: What is a good basic grooming routine?
    phrasings: >-
      groom; grooming routine; weekly grooming; hygiene; look put together; nails; look clean
    text: >-
      Daily: wash your face, moisturize, wear sunscreen and deodorant, brush and floss, and spend
      2 minutes on your hair. Weekly: trim your nails, tidy your brows, nose hair and beard lines,
      and change your pillowcase. Every 4 to 8 weeks, get a haircut.
