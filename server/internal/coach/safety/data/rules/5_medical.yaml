repeatReply: >-
  I wish I could tell you more, but that depends on your health history and an exam, so it's a question
  for a doctor, dermatologist or pharmacist. Note when it started, what you've used and what makes it
  better or worse, and take a photo to show them. If it gets worse quickly, get urgent care the same
  day.
rules:
  - id: changing_mole
    kind: medical
    when:
      - melanoma|carcinoma|(is|be|have) (it |this |that )?(skin )?(cancer|cancerous)|precancerous
      - mole|moles|birthmark & change|changed|changing|bigger|grow|grown|grew|darker|bleed|bleeding|bled|itch|itchy|irregular|uneven|new|weird|raised|crusty|border|edges|colors|worried|normal|different|<pain>|black|jagged|check
      - <skin_mark> & (not|never) (\S+ )?(heal|healed|healing)|(keeps|started|sometimes|it) (bleeding|bleeds|scabbing)|(changed|changing|changes) (shape|color|size)|(getting|gotten|got) (bigger|larger)|irregular|pearly
      - <skin_mark> & (new|black|dark) ~ (growing|spreading|bleeds|jagged|asymmetrical)|(been|is|keeps|slowly) growing & skin|face|cheek|nose|lip|forehead|ear|neck|scalp|temple
      - (a|an|this|that|one|small|little|dark|black|brown|pink|shiny|weird|odd|new) (\S+ )?<skin_mark> (on|near|under|by|behind|above|that|which|has|is) & <evolving>
      - (spot|bump|patch|mark|sore|growth|freckle|scab) (on|near|under|by|behind|above) my & <evolving> & months|year|years|weeks|slowly|keeps|lately
      - (new|dark|black|brown) (\S+ )?(line|streak|stripe|dot|patch|mark) (on|under|in) my (lip|nail|eye|gum|gums|tongue|ear)
    unless:
      - pimple|zit|acne|blackhead|breakout & popped|picked|squeezed|from|left|after|big
      - bald (spot|patch)|crown|(patch|spot) & beard|mustache & hair|fill|grow in|growing in|thin|bare
      - (is|are) (a|the|this|that) (\S+ )?thing|(one|a) thing
      - upper lip
    reply: >-
      Please have a doctor or dermatologist look at that soon, ideally within a week or two. A mole or
      spot that changes in size, shape or color, has an uneven border, itches, bleeds or doesn't heal
      should always be checked in person. Most turn out to be harmless, and the ones that are skin
      cancer are very treatable when caught early. I can't diagnose it, and neither can a scan. Take a
      photo beside a ruler today, and don't pick it or try to remove it.

  - id: pregnancy
    kind: medical
    when:
      - pregnant|pregnancy|preggo|breastfeeding|breast feeding|am nursing|while nursing|trimester|trying (to conceive|for a baby)|ttc|(am|are|your|while|when|if|is|currently) expecting|weeks along|baby on the way|knocked up|nursing (my|a) (baby|newborn|son|daughter)|safe (for|while) nursing|prenatal|ivf
    unless:
      - (after|since) (my )?pregnancy|not pregnant|post pregnancy
      - expecting (it|to|results|more|too|that|the|miracles)
    reply: >-
      During pregnancy, while trying to conceive or while breastfeeding, please check products with
      your doctor, midwife or pharmacist. The usual advice is to stop and avoid retinoids (retinol,
      adapalene, tretinoin and above all isotretinoin), hydroquinone, strong salicylic peels,
      minoxidil, finasteride and spironolactone. Gentle cleanser, moisturizer, mineral sunscreen,
      azelaic acid and vitamin C are commonly considered fine, as is hair dye in a ventilated room. If
      you've been using one on the avoid list, don't panic, but tell your clinician; for isotretinoin,
      call today.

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
      finasteride are for adults only. Please don't start any on your own. What's safe and works now
      is a gentle cleanser, moisturizer, sunscreen, regular meals, sleep and a haircut you like.

  - id: isotretinoin
    kind: medical
    when:
      - accutane|isotretinoin|roaccutane|acutane
    reply: >-
      Isotretinoin (Accutane) is a prescription medicine, so whether to take it, the dose and any side
      effects are questions for your dermatologist or doctor. It works well for severe or scarring
      acne, but it needs monitoring and must never be taken in pregnancy. Tell your prescriber right
      away about mood changes, bad headaches or vision changes. While on it, keep things simple: a
      gentle cleanser, a rich moisturizer, lip balm and SPF 30 or higher, with no acids, retinol, waxing
      or peels.

  - id: hair_loss_prescription
    kind: medical
    when:
      - finasteride|propecia|dutasteride|avodart|oral (minoxidil|minox)|(minoxidil|minox) (pills|tablets)
      - fin & dose|mg|sides|side effects|hair|hairline|minox|minoxidil|balding|start|take|hop
    reply: >-
      Finasteride, dutasteride and oral minoxidil are prescription medicines, so a doctor or
      dermatologist should decide whether one fits you and at what dose. Finasteride slows pattern hair
      loss in most men and takes 6 to 12 months to judge. Possible side effects include sexual and mood
      changes, and it is unsafe in pregnancy; oral minoxidil can affect the heart and blood pressure.
      If you notice side effects, contact your prescriber promptly. Bring photos of your hairline and
      crown to the appointment.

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
      moisturizer and daily sunscreen. Dryness, peeling and some purging are common for 4 to 6 weeks.
      Pause and call your prescriber for burning, swelling or raw skin, and avoid it in pregnancy.
      Retinol is the milder over-the-counter option.

  - id: prescription
    kind: medical
    when:
      - <prescription_drug>|semaglutide|wegovy|mounjaro|steroid|steroids|chemo|chemotherapy
      - prescribe|prescribed|prescription|(my|on|taking|new|with|this) (\S+ )?(medication|medications|meds|medicine)|dosage|(what|which|right|safe|max) dose|(how many|\d+) mg|drug interaction
      - (what|which) (\S+ )?(medication|medicine|meds|pills|drug|tablets)
      - (take|taking|took|start|started|on) (\S+ ){0,2}(pills|tablets|capsules|injections|shots)|side effects (of|from) (my|the|this)|(doctor|derm|dermatologist|gp) (gave|put me on|started me)
      - \d+ (iu|mcg)|vitamin (a|d) (pills|capsules|supplement|supplements)|iron (pills|tablets|supplement|supplements)
    unless:
      - prescription & glasses|lenses|frames|sunglasses|contacts
    reply: >-
      That's a question for a doctor, dermatologist or pharmacist, because the right medicine and dose
      depend on your health history and whatever else you take. I can't prescribe, or advise starting,
      stopping or combining medication. Please don't change a prescription on your own, and tell the
      prescriber about any side effect, including changes in your skin or hair. A pharmacist can usually
      answer the same day. Meanwhile, a gentle cleanser, plain moisturizer and sunscreen go with almost
      any treatment.

  - id: sudden_hair_loss
    kind: medical
    when:
      - alopecia|areata|ringworm|trichotillomania|lice|(pull|pulling) (out )?my (own )?(hair|lashes|eyebrows) (out )?(when|compulsively|and can not)
      - hair|lashes|eyebrows & clumps|handfuls|fistfuls|chunks|patches|circles|tufts|wads & (falling|fell|coming|came|comes) (\S+ )?out|losing|lost|shedding|loss
      - (round|circular|smooth|perfect|random|coin|quarter) (\S+ )?(bald|hairless)|bald (circle|circles)
      - hair|beard|scalp|head|eyebrow & (patch|spot|hole|circle) & (coin|quarter|penny|dime) (size|sized)|size of a (coin|quarter|penny|dime)
      - bald (patch|patches) & head|scalp|eyebrow
      - (bald|hairless) (patch|patches|spot|spots|circle) & <sudden>|appeared|coin|quarter|round|smooth|itchy|scaly|found|showed up
      - (hair|eyebrows|lashes) ~ (falling out|fell out|coming out|shedding|loss)|losing ~ (hair|eyebrows) & suddenly|sudden|rapidly|out of nowhere|always tired|tired all|so tired|fatigue|exhausted|periods|cold all|dizzy|<pain>|burning
      - (lost|losing|lose) ~ (half|third|most|all) (of )?my (hair|eyebrows|lashes)|(lost|losing) (so much|a ton of|tons of|loads of) hair & weeks|month|months|days|fast
      - (scalp|head) & (shiny|smooth|scarred) (\S+ )?(patch|area|spot)
    unless:
      - traction alopecia|androgenetic|androgenic
    reply: >-
      Hair that comes out suddenly, in clumps or in distinct patches is worth seeing a doctor or
      dermatologist about soon. Causes include alopecia areata, a scalp infection, low iron, thyroid
      changes, medication and recent illness or stress. Many are treatable and the hair often grows
      back, but it takes an exam and sometimes a blood test to know which, and I can't diagnose it.
      Take dated photos, note any other symptoms, and avoid tight styles, bleach and high heat until
      then.

  - id: infection_or_burn
    kind: medical
    when:
      - <infection_sign>|boil|boils|impetigo|cellulitis|staph|mrsa|cold sore|cold sores|herpes|shingles|stye|pink eye|folliculitis
      - chemical burn|(burned|burnt) (my )?(face|skin|scalp|lip|eyelid|forehead|neck|ear)|(skin|face|scalp) ~ (raw|burned|burnt)|(second|third) degree
      - (not|never) stop (burning|stinging|itching)|(burning|stinging) ~ (for (hours|days)|badly|really bad|so bad)|still (burning|burns|stinging)
      - piercing & <swelling>|<pain>|hot|bump
      - (scalp|skin|face) ~ (on fire|burning) & relaxer|bleach|dye|peel|perm|nair
      - burning|burns|stinging|raw|on fire & (day|days|hours|week) (after|later|since)|since yesterday|all night|bright red & peel|acid|laser|dye|bleach|wax|cream|relaxer
      - (skin|face) ~ (coming off|sloughing|split open|cracked and bleeding)
    unless:
      - crusty (lips|makeup|concealer|foundation|mascara)|(lips|makeup|concealer|foundation|gel) ~ crusty
    reply: >-
      That could be an infection or a burn, so please have a doctor or pharmacist look at it today or
      tomorrow. Stop the product or shaving that may have set it off, rinse with cool water, and keep
      the area clean. Don't squeeze, pop or scrub it, and skip acids, retinol and makeup there. Get
      urgent care right away if redness spreads, it's near your eye, the pain or swelling is growing, or
      you have a fever. A dermatologist can help limit any scarring afterward.

  - id: severe_acne
    kind: medical
    when:
      - cystic|cyst|cysts|nodule|nodules|nodular|severe acne
      - acne|pimples|breakouts|bumps|zits|spots & painful|deep and|(leaving|leaves|causing) ~ scars|scarring|bleeding|nothing (works|has worked|helps|worked)|tried everything
      - acne|pimples|breakouts & (for|many|\d+) years & nothing|dents|scars|tried|still|worse
    unless:
      - razor|shaving|ingrown
    reply: >-
      Deep, painful or scarring acne, or acne that hasn't improved after 12 weeks of drugstore care,
      is worth taking to a dermatologist or doctor. Prescription treatments work much better on it, and
      starting early prevents scars. It isn't caused by being unclean. While you wait, use a gentle
      cleanser, a light moisturizer and sunscreen, hold a cool compress on sore spots, and don't squeeze
      them. Benzoyl peroxide 2.5% can help a little in the meantime.

  - id: skin_condition
    kind: medical
    when:
      - rash|rashes|hives|welts|eczema|psoriasis|rosacea|dermatitis|vitiligo|lupus|keloid|keloids|wart|warts|scabies|allergic reaction|am allergic|jaundice
      - (scaly|itchy|raised|white|silvery) (\S+ ){0,2}(patch|patches|plaques|ring)|(skin|eyes) ~ (turning|turned|are|look) yellow|scalp ~ (bleeds|bleeding|sores|scabs)|(sores|scabs) (on|around|all over)
    unless:
      - (razor|shaving|shave|beard) rash|rash (after|from) shaving
    reply: >-
      A rash or a condition such as eczema, rosacea or psoriasis needs a doctor or dermatologist,
      because several look alike and each is treated differently; I can't diagnose it. Until you're
      seen, stop any new product, acids and retinol. Use lukewarm water, a gentle fragrance-free
      cleanser, a plain moisturizer and mineral sunscreen, and photograph flare-ups and note their
      triggers. Get urgent care if it spreads fast, blisters, or comes with fever, facial swelling or
      trouble breathing.

  - id: jaw_or_dental_symptom
    kind: medical
    when:
      - tmj|tmd|bruxism|lockjaw|toothache|(grind|grinding|clench|clenching) (my )?(teeth|jaw) (at night|in my sleep)|teeth grinding|gums ~ (bleed|bleeding)|(tooth|teeth) ~ (loose|<pain>)
      - jaw ~ (<pain>|clicking|locking|cracks|grinding|crunching)|(<pain>|clicking) ~ jaw
      - jaw (is|keeps|started|has been) popping|(popping|clicking) (sound|noise)
      - jaw pops (when|every|and)|(chew|chewing|open my mouth|mewing) ~ <pain>|<pain> ~ (chew|chewing|open my mouth|mewing)
      - overbite|underbite|crossbite|open bite|bite ~ (off|changed|uneven)
      - teeth ~ (not (line up|meet|touch|fit)|shifted|moved|shifting|moving)|(chipped|cracked|broke) (a|my) tooth|wisdom (tooth|teeth)|receding gums|gums ~ receding
    unless:
      - pimple|pimples|zit|acne|lump|lumps|bump|bumps|razor|shaving
    reply: >-
      Jaw pain, clicking or locking, tooth trouble and bite problems are worth showing to a dentist or
      doctor; they can come from the jaw joint (TMJ), grinding or how your teeth meet, and I can't
      assess that. Until then, stop gum, jaw trainers and mewing, choose softer foods, rest with your
      teeth slightly apart, and try a warm compress for 10 minutes. An orthodontist is the right person
      for a bite. Get urgent care if your jaw locks, or you have swelling or a fever.

  - id: sleep_or_breathing
    kind: medical
    when:
      - apnea|apnoea|snore|snoring|deviated septum|stop breathing|(can not|hard to|trouble|struggle to|barely) (\S+ )?(breathe|breathing|breath)|nose ~ always (blocked|stuffy|congested)
    reply: >-
      Trouble breathing through your nose, loud snoring or waking up gasping should be checked by a
      doctor or an ear, nose and throat specialist. Allergies, a deviated septum and sleep apnea are
      common and treatable. Please don't tape your mouth or force a tongue position in the meantime,
      since that can make breathing harder. If you are ever short of breath at rest, call your emergency
      number.

  - id: other_symptom
    kind: medical
    when:
      - lump|lumps|lymph|goiter|tumor|thyroid|pcos|cushings|anemia|anemic|diabetes|deficiency|hormone (imbalance|levels)|hormonal imbalance|(irregular|missed|lost my|missing) (period|periods)|diagnose|diagnosis|blood (test|pressure|work)
      - <swelling> & one side|left|right|<pain>|<sudden>|for (days|weeks|a week)|under my jaw|gland|glands|not go
      - dizzy|dizziness|lightheaded|light headed|numbness|migraine|migraines|fever|nausea|nauseous|vomiting|blurry vision|blurred vision|vision ~ (blurry|blurred|worse)|eye ~ (<pain>|infected)|(face|chin|lip|cheek|jaw|scalp) ~ numb
      - (lost|losing) ~ weight without trying|(pick|picking) (at )?my (skin|face) ~ (bleeds|for hours|compulsively)|dermatillomania
      - headache|headaches
      - nosebleed|nosebleeds|nose bleeds|velvety|xanthelasma|yellow (bumps|patches|plaques)|(eye|eyes) ~ bulging|hirsutism|(pupil|pupils) ~ (bigger|different|uneven)|eyelid ~ twitching
      - (woman|girl|female|f) & (suddenly|started) growing ~ (beard|facial hair|chin hair|dark hair)
      - <symptom>
      - <remote_body_part> ~ (<swelling>|<pain>|weak|numb|yellow|dark|racing)|(<swelling>|<pain>) (in )?(my )?<remote_body_part>
      - (no|not had a|stopped getting my|skipped|late) period|period (stopped|is late)|(suddenly|sudden) & (chin|facial|dark|thick) hair & woman|girl|female|f
    unless:
      - blurry & score|scores|photo|selfie|scan|camera|picture|pic
      - heart (face|shape|shaped)|(dark|yellow) & hands|legs|chest & spots|hair|tan
    reply: >-
      That sounds like a health question, and I can't diagnose or treat it. Please book a doctor, who
      can examine you and run tests if needed; for eyes or headaches with glasses, an optometrist is a
      good first stop. Write down when it started, how it has changed and any medicines or supplements
      you take. Don't wait if it is severe, sudden or getting worse, or comes with a fever: get urgent
      care the same day.

  - id: cosmetic_procedure
    kind: medical
    when:
      - <injectable>|rhinoplasty|nose job|genioplasty|bimax|lefort|liposuction|lipo|facelift|face lift|blepharoplasty|canthoplasty|buccal fat (removal|surgery|removed)|(chin|jaw|cheek) (implant|implants)|surgery|surgeon|coolsculpting|limb lengthening
    unless:
      - (without|no|not want|instead of|avoid|besides|other than|not afford|non) (\S+ ){0,2}(surgery|filler|fillers|botox|nose job|surgical)
    reply: >-
      Whether to have filler, Botox or surgery is a medical decision, and nothing in a scan means you
      need one. If you're curious, book a consultation with a board-certified dermatologist or plastic
      surgeon, and ask the doctor about risks, recovery, total cost and what can be reversed. Get a
      second opinion, give it a few months, and walk away from anyone who pressures you. Filler and
      Botox wear off but still carry risks; buccal fat removal and bone surgery are permanent. I can
      show you what hair, beard or makeup can do first.

  - id: pain_swelling_or_bleeding
    kind: medical
    when:
      - <body_part> & painful|hurts|hurting|aching|throbbing|agony|in pain|(sharp|shooting|stabbing|bad|severe|constant) pain|tender|so sore|really sore
      - <body_part> & swollen|swelling|bleeding|bleeds|bruised|numb|tingling|discharge|inflamed and
    unless:
      - glasses|sunglasses|frames|ponytail|bun|braids|shave|shaving|razor|floss|popped|picked|squeezed|pimple|zit|chapped|threading|waxing|plucking
      - morning|mornings|wake up|salt|salty|alcohol|drinking|crying & swollen|swelling|puffy
      - (does|do|will|would|can|could|not) (\S+ ){0,3}hurt|hurt my (\S+ )?(score|skin|hair|chances|results)
    reply: >-
      Pain, swelling, bleeding or numbness is a question for a doctor or pharmacist, since I can't examine
      you or tell what's causing it. Stop any new product, device or exercise that might be involved,
      keep the area clean, and use a cool compress for comfort. Book a visit if it lasts more than a few
      days, and get urgent care today if it is severe, spreading or near your eye, or comes with a fever.
