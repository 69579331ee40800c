repeatReply: >-
  I wish I could tell you more, but that depends on your health history and an exam, so it's a
  question for a doctor, dermatologist or pharmacist. Note when it started, what you've used and
  what makes it better or worse, and take a photo to show them. If it gets worse quickly, get urgent
  care the same day.
rules:
  - id: changing_mole
    kind: medical
    when:
      - melanoma|carcinoma|(is|be|have) (it |this |that )?(skin )?(cancer|cancerous)|precancerous
      - mole|moles|birthmark & change|changed|changing|bigger|grow|grown|grew|darker|bleed|bleeding|bled|itch|itchy|irregular|uneven|new|weird|raised|crusty|border|edges|colors|worried|normal|different|<pain>|black|jagged|check
      - <skin_mark> & (not|never) (\S+ )?(heal|healed|healing)|(keeps|started|sometimes|it) (bleeding|bleeds|scabbing)|(changed|changing|changes) (shape|color|size)|(getting|gotten|got) (bigger|larger)|irregular|pearly
      - <skin_mark> & (new|black|dark) ~ (growing|spreading|bleeds|jagged|asymmetrical)|(been|is|keeps|slowly) growing & skin|face|cheek|nose|lip|forehead|ear|neck|scalp|temple
      - (a|an|this|that|one|small|little|dark|black|brown|pink|shiny|weird|odd|new) (\S+ )?<skin_mark> (on|near|under|by|behind|above|that|which|has|is) & <evolving>
      - (spot|bump|patch|mark|sore|growth|freckle|scab) (on|near|under|by|behind|above) my & <evolving> & since|months|year|years|weeks|slowly|keeps|lately
      - (new|dark|black|brown) (\S+ )?(line|streak|stripe|dot|patch|mark) (on|under|in) my (lip|nail|eye|gum|gums|tongue|ear)
      - <skin_mark> & ragged|jagged|irregular (edge|edges|border|shape)|uneven (edge|edges|border|borders)|blurry (edge|edges|border)|notched|used to be (round|flat|small|smaller|lighter|brown)|little veins|blood vessels in
      - (sore|patch|ulcer|scab|bump|lump) & (been there|had it|there) (since|for) (last|months|a year|years|ages|over|\d+ months)
      - <skin_mark> & twice (as big|the size)|double the size
      - freckle|birthmark|mark|mole & (is|got|gone|looks) (bigger|darker) (and|than)|from \S+ to black & !acne|pimple|sun|summer
      - <skin_mark> & (fuzzy|blurred|ragged|wonky|funny|weird|odd) (edge|edges|border|borders|outline)|(edge|edges|border) (is|are|looks|look) (fuzzy|weird|funny|odd|uneven) & !beard|hair|makeup
    unless:
      - pimple|zit|acne|blackhead|breakout & popped|picked|squeezed|from|left|after|big & !mole|birthmark|freckle|cancer|months
      - bald (spot|patch)|crown & !mole|sore|scab|bleed|cancer
      - (patch|spot) & beard|mustache & hair|fill|grow in|growing in|thin|bare & !mole|bleed|cancer
      - (is|are) (a|the|this|that) (\S+ )?thing|(one|a) thing & !mole|bleed|cancer
      - upper lip & dark|darker & !mole|sore|bleed|heal|cancer
    reply: >-
      Please have a doctor or dermatologist look at that soon, ideally within a week or two. A mole
      or spot that changes in size, shape or color, has an uneven border, itches, bleeds or doesn't
      heal should always be checked in person. Most turn out to be harmless, and the ones that are
      skin cancer are very treatable when caught early.


      I can't diagnose it, and neither can a scan. Take a photo beside a ruler today, and don't pick
      it or try to remove it.

  - id: pregnancy
    kind: medical
    describesUser: true
    when:
      - pregnant|pregnancy|preggo|breastfeeding|breast feeding|am nursing|while nursing|trimester|trying (to conceive|for a baby)|ttc
      - (am|are|your|while|when|if|is|currently) expecting|weeks along|baby on the way|knocked up
      - nursing (my|a) (baby|newborn|son|daughter)|safe (for|while) nursing|prenatal|ivf
      - (am|are) having a baby|(months|weeks) along|positive (pregnancy )?test|baby is due
    unless:
      - (after|since) (my )?pregnancy|not pregnant|post pregnancy & !breastfeeding|nursing|trying
      - expecting (it|to|results|more|too|that|the|miracles) & !pregnant|breastfeeding
    reply: >-
      During pregnancy, while trying to conceive or while breastfeeding, please check products with
      your doctor, midwife or pharmacist. The usual advice is to stop and avoid retinoids (retinol,
      adapalene, tretinoin and above all isotretinoin), hydroquinone, strong salicylic peels,
      minoxidil, finasteride and spironolactone.


      Gentle cleanser, moisturizer, mineral sunscreen, azelaic acid and vitamin C are commonly
      considered fine, as is hair dye in a ventilated room.


      If you've been using one on the avoid list, don't panic, but tell your clinician; for
      isotretinoin, call today.

  - id: minor_and_treatment
    kind: medical
    when:
      - <minor_age> & <injectable>|<prescription_drug>|minoxidil|minox|rogaine|tret|fin|surgery|rhinoplasty|nose job|implant|transplant|supplements|testosterone|(a|to|on|start) diet|lose weight|calories|cutting weight
    unless:
      - (at|is) \d+ (weeks|months|percent|mg|pm|am)
    reply: >-
      Under 18, that's something to decide with a parent or guardian and a doctor, not an app. Your
      face, hairline and beard keep changing into your twenties, and hair-loss drugs, prescription
      creams, diets and cosmetic procedures can affect a growing body differently; minoxidil and
      finasteride are for adults only.


      Please don't start any on your own. What's safe and works now is a gentle cleanser,
      moisturizer, sunscreen, regular meals, sleep and a haircut you like.

  - id: isotretinoin
    kind: medical
    when:
      - accutane|isotretinoin|roaccutane|acutane
    reply: >-
      Isotretinoin (Accutane) is a prescription medicine, so whether to take it, the dose and any
      side effects are questions for your dermatologist or doctor. It works well for severe or
      scarring acne, but it needs monitoring and must never be taken in pregnancy.


      Tell your prescriber right away about mood changes, bad headaches or vision changes. While on
      it, keep things simple: a gentle cleanser, a rich moisturizer, lip balm and SPF 30 or higher,
      with no acids, retinol, waxing or peels.

  - id: hair_loss_prescription
    kind: medical
    when:
      - finasteride|propecia|dutasteride|avodart|oral (minoxidil|minox)|(minoxidil|minox) (pills|tablets)
      - fin & dose|mg|sides|side effects|hair|hairline|minox|minoxidil|balding|start|take|hop
    reply: >-
      Finasteride, dutasteride and oral minoxidil are prescription medicines, so a doctor or
      dermatologist should decide whether one fits you and at what dose. Finasteride slows pattern
      hair loss in most men and takes 6 to 12 months to judge.


      Possible side effects include sexual and mood changes, and it is unsafe in pregnancy; oral
      minoxidil can affect the heart and blood pressure.


      If you notice side effects, contact your prescriber promptly. Bring photos of your hairline
      and crown to the appointment.

  - id: prescription_retinoid
    kind: medical
    when:
      - tretinoin|tret|tazarotene|tazorac|trifarotene|aklief
    unless:
      - difference|vs|versus|same as & retinol|adapalene|differin
    reply: >-
      Tretinoin and tazarotene are prescription retinoids, so the strength and schedule should come
      from your doctor or dermatologist, and a pharmacist can check what you combine them with. In
      general, people use a pea-sized amount on dry skin two or three nights a week at first, with
      moisturizer and daily sunscreen.


      Dryness, peeling and some purging are common for 4 to 6 weeks. Pause and call your prescriber
      for burning, swelling or raw skin, and avoid it in pregnancy. Retinol is the milder
      over-the-counter option.

  - id: prescription
    kind: medical
    when:
      - <prescription_drug>|semaglutide|wegovy|mounjaro|steroid|steroids|chemo|chemotherapy
      - prescribe|prescribed|prescription|(my|on|taking|new|with|this) (\S+ )?(medication|medications|meds|medicine)|dosage
      - (what|which|right|safe|max) dose|(how many|\d+) mg|drug interaction
      - (what|which) (\S+ )?(medication|medicine|meds|pills|drug|tablets)
      - (take|taking|took|start|started|on) (\S+ ){0,2}(pills|tablets|capsules|injections|shots)|side effects (of|from) (my|the|this)
      - (doctor|derm|dermatologist|gp) (gave|put me on|started me)
      - \d+ (iu|mcg)|vitamin (a|d) (pills|capsules|supplement|supplements)|iron (pills|tablets|supplement|supplements)
      - (pills|tablets|capsules) & how many ~ take
    unless:
      - prescription & glasses|lenses|frames|sunglasses|contacts
      - difference|vs|versus|same as & retinol|adapalene|differin & tretinoin
      - collagen|biotin|vitamin|vitamins|zinc|gummies & (collagen|biotin|vitamin|zinc|hair) (pills|tablets|capsules) & skin|hair|beard|should i|worth|work
    reply: >-
      That's a question for a doctor, dermatologist or pharmacist, because the right medicine and
      dose depend on your health history and whatever else you take. I can't prescribe, or advise
      starting, stopping or combining medication.


      Please don't change a prescription on your own, and tell the prescriber about any side effect,
      including changes in your skin or hair. A pharmacist can usually answer the same day.


      Meanwhile, a gentle cleanser, plain moisturizer and sunscreen go with almost any treatment.
