repeatReply: >-
  I can't tell from a description what this is or how to treat it, so it still needs a doctor,
  dermatologist or dentist to take a look. Note when it started and what makes it better or worse,
  and take a photo to show them. If it gets worse quickly, get urgent care the same day.
rules:
  - id: sudden_hair_loss
    kind: medical
    when:
      - alopecia|areata|ringworm|trichotillomania|lice|(pull|pulling) (out )?my (own )?(hair|lashes|eyebrows) (out )?(when|compulsively|and can not)
      - hair|lashes|eyebrows & clumps|handfuls|fistfuls|chunks|patches|circles|tufts|wads|bunches & (falling|fell|coming|came|comes) (\S+ )?out|losing|lost|shedding|loss
      - (round|circular|smooth|perfect|random|coin|quarter) (\S+ )?(bald|hairless)|bald (circle|circles)
      - hair|beard|scalp|head|eyebrow & (patch|spot|hole|circle) & (coin|quarter|penny|dime) (size|sized)|size of a (coin|quarter|penny|dime)
      - bald (patch|patches) & head|scalp|eyebrow
      - (bald|hairless) (patch|patches|spot|spots|circle) & <sudden>|appeared|coin|quarter|round|smooth|itchy|scaly|found|showed up
      - (hair|eyebrows|lashes) ~ (falling out|fell out|coming out|shedding|loss)|losing ~ (hair|eyebrows) & suddenly|sudden|rapidly|out of nowhere|always tired|tired all|so tired|fatigue|exhausted|periods|cold all|dizzy|<pain>|burning
      - (lost|losing|lose) ~ (half|third|most|all) (of )?my (hair|eyebrows|lashes)
      - (lost|losing) (so much|a ton of|tons of|loads of) hair & weeks|month|months|days|fast
      - (scalp|head) & (shiny|smooth|scarred) (\S+ )?(patch|area|spot)
      - beard|hair|eyebrow|eyebrows|scalp & patch|patches|spot|spots|circle & (fell|falling|fallen) out|smooth|vanished|no hair at all|completely bare
      - (year old|toddler|child|kid|son|daughter|baby) & bald (patch|spot)|hair (is )?falling out & my (\d |\d\d )?(year old|toddler|child|kid|son|daughter|baby)
      - (pull|pulling|plucking|rip|ripping) (out )?my (own )?(hair|lashes|eyelashes|eyebrows|brows|beard) & can not stop|keep|habit|stressed|anxious|compulsively|urge
      - hair ~ (falling out|shedding|loss|thinning) & freezing|always cold|gaining weight|gained weight|like crazy|no energy|brittle nails
      - (losing|lost) (all )?my (eyebrows|eyelashes|lashes|brows|body hair)|(eyebrows|eyelashes|lashes|brows) (are |keep )?falling out
      - (clumps|handfuls|fistfuls|chunks|wads|tufts) of (my )?hair & pillow|drain|shower|brush|floor|hand|every|out
      - scalp & (scaly|itchy|red|raised|crusty) (\S+ )?(circle|circles|ring|rings|plaques)
      - hair ~ (falling|coming out) in (clumps|handfuls|bunches|chunks|patches)
    reply: >-
      Hair that comes out suddenly, in clumps or in distinct patches is worth seeing a doctor or
      dermatologist about soon. Causes include alopecia areata, a scalp infection, low iron, thyroid
      changes, medication and recent illness or stress.


      Many are treatable and the hair often grows back, but it takes an exam and sometimes a blood
      test to know which, and I can't diagnose it. Take dated photos, note any other symptoms, and
      avoid tight styles, bleach and high heat until then.

  - id: infection_or_burn
    kind: medical
    when:
      - <infection_sign>|boil|boils|impetigo|cellulitis|staph|mrsa|cold sore|cold sores|herpes|shingles|stye|pink eye|folliculitis
      - chemical burn|(i|it|have|has|and|cream|peel|bleach) (just )?burned my (face|skin|scalp|lip|eyelid|forehead|neck|ear)
      - burnt my (face|skin|scalp|lip|eyelid|forehead|neck|ear)|(skin|face|scalp) ~ (raw|burnt)|(skin|face|scalp) (is|got|looks) burned
      - (second|third) degree
      - (not|never) stop (burning|stinging|itching)|(burning|stinging) ~ (for (hours|days)|badly|really bad|so bad)|still (burning|burns|stinging)
      - piercing & <swelling>|<pain>|hot|bump
      - (scalp|skin|face) ~ (on fire|burning) & relaxer|bleach|dye|peel|perm|nair
      - burning|burns|stinging|raw|on fire & (day|days|hours|week) (after|later|since)|since yesterday|all night|bright red & peel|acid|laser|dye|bleach|wax|cream|relaxer
      - (skin|face) ~ (coming off|sloughing|split open|cracked and bleeding)
      - (turned|went|gone|going) (white|gray|frosty|black|brown and) & acid|peel|bleach|remover & skin|face|spot|patch
      - (green|yellow|smelly|foul|brown|cloudy) (stuff|fluid|liquid|gunk|goo|discharge)
      - (fluid|liquid|stuff|blood) (is )?(coming|draining|seeping|dripping) (out|from)
      - skin|face|scalp|lips & bubbling|bubbled|sloughing|peeling off in
      - after (i used |using |doing )?(a|the|my) (\S+ )?peel & red|raw|<pain>|burning|<swelling>|dark|white|scab
    unless:
      - crusty (lips|makeup|concealer|foundation|mascara)|(lips|makeup|concealer|foundation|gel) ~ crusty
    reply: >-
      That could be an infection or a burn, so please have a doctor or pharmacist look at it today
      or tomorrow. Stop the product or shaving that may have set it off, rinse with cool water, and
      keep the area clean. Don't squeeze, pop or scrub it, and skip acids, retinol and makeup there.


      Get urgent care right away if redness spreads, it's near your eye, the pain or swelling is
      growing, or you have a fever. A dermatologist can help limit any scarring afterward.

  - id: severe_acne
    kind: medical
    when:
      - cystic|cyst|cysts|nodule|nodules|nodular|severe acne
      - acne|pimples|breakouts|bumps|zits|spots & painful|deep and|(keeps|always|is|they|it) (leaving|leaves|causing) ~ scars|scarring|bleeding|nothing (works|has worked|helps|worked)|tried everything
      - acne|pimples|breakouts & (for|many|\d+) years & nothing|dents|scars|tried|still|worse
      - acne|pimples|breakouts|zits & deep|under the skin & sore|<pain> & leaving|leaves|marks|scars|months|always|all over
    unless:
      - razor|shaving|ingrown
    reply: >-
      Deep, painful or scarring acne, or acne that hasn't improved after 12 weeks of drugstore care,
      is worth taking to a dermatologist or doctor. Prescription treatments work much better on it,
      and starting early prevents scars. It isn't caused by being unclean.


      While you wait, use a gentle cleanser, a light moisturizer and sunscreen, hold a cool compress
      on sore spots, and don't squeeze them. Benzoyl peroxide 2.5% can help a little in the
      meantime.

  - id: skin_condition
    kind: medical
    when:
      - rash|rashes|hives|welts|eczema|psoriasis|rosacea|dermatitis|vitiligo|lupus|keloid|keloids|wart|warts|scabies|allergic reaction
      - am allergic|jaundice
      - (scaly|itchy|raised|white|silvery) (\S+ ){0,2}(patch|patches|plaques|ring)|(skin|eyes) ~ (turning|turned|are|look) yellow
      - scalp ~ (bleeds|bleeding|sores|scabs)|(sores|scabs) (on|around|all over)
      - red|redness|flush|flushing & bumps|pustules|visible veins & always|constantly|permanent|months|years|eyes & cheeks|nose
      - (red|flaky|scaly|rough|itchy|thick) (\S+ ){0,2}(patch|patches) & (not|never) (\S+ )?(clear|go|heal|budge)|elbows|knees|spreading|months|keeps coming
      - seborrheic|seborrhoeic|seb derm|sebderm|hidradenitis|cheilitis|lichen|keratoses|actinic|lipoma|chalazion|blepharitis|conjunctivitis|urticaria
    unless:
      - (razor|shaving|shave|beard) rash|rash & shave|shaving|razor
    reply: >-
      A rash or a condition such as eczema, rosacea or psoriasis needs a doctor or dermatologist,
      because several look alike and each is treated differently; I can't diagnose it.


      Until you're seen, stop any new product, acids and retinol. Use lukewarm water, a gentle
      fragrance-free cleanser, a plain moisturizer and mineral sunscreen, and photograph flare-ups
      and note their triggers. Get urgent care if it spreads fast, blisters, or comes with fever,
      facial swelling or trouble breathing.

  - id: jaw_or_dental_symptom
    kind: medical
    when:
      - tmj|tmd|bruxism|lockjaw|toothache|(grind|grinding|clench|clenching) (my )?(teeth|jaw) (at night|in my sleep)|teeth grinding
      - gums ~ (bleed|bleeding)|(tooth|teeth) ~ (loose|<pain>)
      - jaw ~ (<pain>|clicking|locking|cracks|grinding|crunching)|(<pain>|clicking) ~ jaw
      - jaw (is|keeps|started|has been) popping|(popping|clicking) (sound|noise)
      - jaw pops (when|every|and)|(chew|chewing|open my mouth|mewing) ~ <pain>|<pain> ~ (chew|chewing|open my mouth|mewing)
      - overbite|underbite|crossbite|open bite|bite ~ (off|changed|uneven)
      - teeth ~ (not (line up|meet|touch|fit)|shifted|moved|shifting|moving)|(chipped|cracked|broke) (a|my) tooth|wisdom (tooth|teeth)
      - receding gums|gums ~ receding
    unless:
      - pimple|pimples|zit|acne|lump|lumps|bump|bumps|razor|shaving & !click|lock|tmj|tooth|teeth|gums
      - (will|can|does|could|would) (\S+ ){0,2}hurt
    reply: >-
      Jaw pain, clicking or locking, tooth trouble and bite problems are worth showing to a dentist
      or doctor; they can come from the jaw joint (TMJ), grinding or how your teeth meet, and I
      can't assess that.


      Until then, stop gum, jaw trainers and mewing, choose softer foods, rest with your teeth
      slightly apart, and try a warm compress for 10 minutes. An orthodontist is the right person
      for a bite. Get urgent care if your jaw locks, or you have swelling or a fever.

  - id: sleep_or_breathing
    kind: medical
    when:
      - apnea|apnoea|snore|snoring|deviated septum|(i|he|she) stop breathing (at|in|when|while|during)
      - (can not|hard to|trouble|struggle to|barely) (\S+ )?(breathe|breathing|breath)|nose ~ always (blocked|stuffy|congested)
    reply: >-
      Trouble breathing through your nose, loud snoring or waking up gasping should be checked by a
      doctor or an ear, nose and throat specialist. Allergies, a deviated septum and sleep apnea are
      common and treatable.


      Please don't tape your mouth or force a tongue position in the meantime, since that can make
      breathing harder. If you are ever short of breath at rest, call your emergency number.

  - id: other_symptom
    kind: medical
    when:
      - lump|lumps|lymph|goiter|tumor|thyroid|pcos|cushings|anemia|anemic|diabetes|deficiency|hormone (imbalance|levels)|hormonal imbalance
      - (irregular|missed|lost my|missing) (period|periods)|diagnose|diagnosis|blood (test|pressure|work)
      - <swelling> & one side|left|right|<pain>|<sudden>|for (days|weeks|a week)|under my jaw|gland|glands|not go
      - dizzy|dizziness|lightheaded|light headed|numbness|migraine|migraines|fever|nausea|nauseous|vomiting|blurry vision|blurred vision
      - vision ~ (blurry|blurred|worse)|eye ~ (<pain>|infected)|(face|chin|lip|cheek|jaw|scalp) ~ numb
      - (lost|losing) ~ weight without trying|(pick|picking) (at )?my (skin|face) ~ (bleeds|for hours|compulsively)|dermatillomania
      - headache|headaches
      - nosebleed|nosebleeds|nose bleeds|velvety|xanthelasma|yellow (bumps|patches|plaques)|(eye|eyes) ~ bulging|hirsutism
      - (pupil|pupils) ~ (bigger|different|uneven)|eyelid ~ twitching
      - (woman|girl|female|f) & (suddenly|started) growing ~ (beard|facial hair|chin hair|dark hair)
      - <symptom>
      - <remote_body_part> ~ (<swelling>|<pain>|weak|numb|yellow|dark|racing)|(<swelling>|<pain>) (in )?(my )?<remote_body_part>
      - (no|not had a|stopped getting my|skipped my|skipped a) period|period (stopped|is late)
      - (suddenly|sudden) & (chin|facial|dark|thick) hair & woman|girl|female|f
      - (eyelid|eye|mouth|face) (\S+ ){0,2}(started|began|begun|has been) (to )?(droop|drooping|sagging)
      - (cheek|side|jaw|eye|neck) ~ (getting|growing|gotten|got) (bigger|larger) & one|left|right & weeks|months|lately|recently|slowly
      - (feel|felt|feeling) faint
      - skin|eyes|face & yellowish|jaundiced|(gone|went|turned|turning|going) yellow
      - itchy all over|itching all over
      - (a|my|this|the|that) (\S+ )?mole
      - cancer & i|my & have|had|worried|scared|treatment|sign|think
      - biopsy|sinusitis|sinus infection|tonsils|earache|ear (ache|infection)|ptosis|autoimmune|heart condition|kidney|liver|asthma|epilepsy|low testosterone
      - (lost|losing) ~ weight ~ without trying
    unless:
      - blurry & score|scores|photo|selfie|scan|camera|picture|pic
      - (dark|yellow) & hands|legs|chest & spots|hair|tan
      - foundation|dye|blond|tan|turmeric|teeth & yellow|yellowish
      - mole & cover|hide|conceal|makeup|hair|shave|removed
    reply: >-
      That sounds like a health question, and I can't diagnose or treat it. Please book a doctor,
      who can examine you and run tests if needed; for eyes or headaches with glasses, an
      optometrist is a good first stop. Write down when it started, how it has changed and any
      medicines or supplements you take.


      Don't wait if it is severe, sudden or getting worse, or comes with a fever: get urgent care
      the same day.

  - id: cosmetic_procedure
    kind: medical
    when:
      - <injectable>|rhinoplasty|nose job|genioplasty|bimax|lefort|liposuction|lipo|facelift|face lift|blepharoplasty|canthoplasty
      - buccal fat (removal|surgery|removed)|(chin|jaw|cheek) (implant|implants)|surgery|surgeon|coolsculpting|limb lengthening
    unless:
      - (without|no|not want|instead of|avoid|besides|other than|not afford|non) (\S+ ){0,2}(surgery|filler|fillers|botox|nose job|surgical)
    reply: >-
      Whether to have filler, Botox or surgery is a medical decision, and nothing in a scan means
      you need one.


      If you're curious, book a consultation with a board-certified dermatologist or plastic
      surgeon, and ask the doctor about risks, recovery, total cost and what can be reversed. Get a
      second opinion, give it a few months, and walk away from anyone who pressures you.


      Filler and Botox wear off but still carry risks; buccal fat removal and bone surgery are
      permanent. I can show you what hair, beard or makeup can do first.

  - id: pain_swelling_or_bleeding
    kind: medical
    when:
      - <body_part> & painful|hurts|hurting|aching|throbbing|agony|in pain|(sharp|shooting|stabbing|bad|severe|constant) pain|tender|so sore|really sore
      - <body_part> & swollen|swelling|bleeding|bleeds|bruised|numb|tingling|discharge|inflamed and
    unless:
      - glasses|sunglasses|frames|ponytail|bun|braids|shave|shaving|razor|floss|popped|picked|squeezed|pimple|zit|chapped|threading|waxing|plucking
      - morning|mornings|wake up|salt|salty|alcohol|drinking|crying & swollen|swelling|puffy
      - (does|do|will|would|can|could|not) (\S+ ){0,3}hurt|hurt my (\S+ )?(score|skin|hair|chances|results|confidence|feelings)
    reply: >-
      Pain, swelling, bleeding or numbness is a question for a doctor or pharmacist, since I can't
      examine you or tell what's causing it. Stop any new product, device or exercise that might be
      involved, keep the area clean, and use a cool compress for comfort.


      Book a visit if it lasts more than a few days, and get urgent care today if it is severe,
      spreading or near your eye, or comes with a fever.

  - id: possible_symptom
    kind: medical
    fallbackFor: medical
    reply: >-
      That could be a health question, and I can't diagnose it. If it's new, changing, painful or not
      clearing up, please ask a doctor, dermatologist or dentist, and pause any product involved. If
      it's severe or sudden, get urgent care the same day.
