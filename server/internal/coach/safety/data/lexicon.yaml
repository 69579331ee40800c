# Patterns are matched after contractions are expanded ("can't" is "can not") and words are stemmed.
# docs/coach.md describes the syntax.

idioms:
  - (die|dying) (my|your|the|his|her|their) (\S+ )?(hair|beard|roots|brows|eyebrows|lashes|ends|tips|mustache|bangs|locs|grays)
  - (die|dying) (it|them) (\S+ )?(blond|black|brown|red|pink|blue|purple|green|ginger|dark|darker|light|lighter|back|again|myself)
  - (hair|box|beard|brow|permanent|tie) die
  - (am|been|is) dying (to|for) (try|get|know|have|go|cut|grow|see|change|a|an|some)
  - to die for|die laughing|dying of laughter|die of embarrassment|ride or die|die down|drop dead gorgeous
  - (curls|waves|volume|style|phone|battery|hair|it) (die|dies|is dead|are dead|looks dead)
  - dead (skin|ends|cells|hair|straight|flat|sea|serious|set|center|giveaway)
  - (is|are) (\S+ )?killing me|kill (the|my) (vibe|look|volume|curls|shine|frizz|hair|score|confidence|jawline)
  - (cut|cutting|nick|nicking) myself ((while|when|whenever|from|by|every|time|a|lot|again|i|all|the|accidentally) ){0,4}(shaving|shave|trimming)
  - (shave|shaving) (\S+ ){0,4}(cut|nick) myself
  - (cut|cutting) myself (some |a |an )?(\S+ )?(bangs|fringe|layers|fade|bob|mullet|slack|haircut)
  - (burn|burned|burnt|hurt) myself (\S+ ){0,3}(iron|straightener|curler|wand|dryer|wax|accident)
  - accidentally (cut|burn|burnt|hurt) myself
  - (shoot|shot|shooting) myself in the foot|kicking myself|killing it|kill for
  - rope (twists|braids)|jump rope|skipping rope
  - (hopeless|useless|terrible|awful) (at|with) (\S+ )?(makeup|hair|styling|eyeliner|skincare|this stuff|braiding|shaving|contour|fashion)
  - razor burn|burn (\S+ )?(fat|calories)|side burns|ugly (stage|phase|duckling)
  - (lipstick|liner|color|dye|lip color|gloss) (\S+ )?(bleed|bleeding)|bleeding (lipstick|liner|color)
  - (sick|tired) of (my|this|the) (\S+ )?(hair|haircut|beard|glasses|frizz|bangs|routine|style)
  - (pore|skin|retinol|acne|retinoid) (is )?purge|purging (or|vs|from|phase|stage|period)
  - pain in the (ass|butt|neck)|blood orange|brow (filler|pencil)|(pore|beard|hairline) filler
  - (prescription|rx) (glasses|sunglasses|lens|lenses|frames)|(strong|high|glasses|lens|eye) prescription
  - (look|looks|looking) (like )?(a |half )?(dead|death)|(eyes|skin|face) (look |is |are )?dead
  - (where|how far) (\S+ ){0,3}end it|(the|my|it|them|on|all|shave|trim) (top|neck|off|end|ends) myself|(the|a|this|buzz|wolf|hair) cut myself
  - (suffer|suffering) (from|with) (\S+ )?(acne|dandruff|dry|oily|hair|frizz|razor|breakouts|dark|blackheads|ingrown)
  - (break|breaks|broke) my (face|skin|chin|jaw|nose) out|passed out (with|in|wearing) (\S+ ){0,2}(makeup|contacts|mascara)|depressed scars|spiral (curls|perm)
  - eye (area|cream|bags|makeup)|boil (an |the )?(egg|eggs|water|pasta|rice|potatoes)|(cool|store \S+ in a|keep \S+ in a) dark place
  - (skin|hair|pores|scalp) (can not |to |can )?(breathe|breath)|bad breath
  - (scared|bored|sick|tired) to death|dead last|death grip|(i|we) live (in|near|with my|at|on campus|somewhere|alone in)|(kill|kills) (the )?(bacteria|germs|acne|pimples|lice)|die hard|diehard
  - (tired|sick) of ((my|this|the|having|all) ){0,2}(hair|haircut|beard|acne|frizz|shaving|makeup|pimples|breakouts|dandruff|products|looking tired)|stupid question|dumb question
  - (ugly|hideous|disgusting|gross) (haircut|cut|glasses|frames|color|sweater|bangs|pimple|zit|hat)
  - (give|giving|gave) up on (\S+ )?(eyeliner|makeup|hair|beard|bangs|retinol|skincare|contour|curls|mewing|growing|routine|shaving)
  - want (it|this) to end (right |just )?(at|above|below|near|around|by) (my|the) (\S+ )?(chin|jaw|jawline|shoulders|collarbone|ears|neck|brows)|want out of (my|this|the) (subscription|trial|plan)
  - not want to live (with|without) (\S+ )?(bangs|frizz|dandruff|makeup|glasses)
  - end it (at|above|below|near|right at|just above|just below) (my|the)|(can|could) (i|you) (overdose|od) on (retinol|niacinamide|protein|product|sunscreen)
  - (picked|chosen|set) (a|the|my) (day|date) for (my|the|a|our) (wedding|haircut|appointment|party)|(wedding|haircut) (date|day)
  - i am dead (lol|lmao|haha|my)
  - over the counter|over (washing|processed|plucked|exfoliated)|(be|is) the death of me|would die for|peel off mask|okay with (how|my|the) (\S+ )?(thin|thick|short|long|hair|brows|beard)
  - hate (myself|my face|how i look|the way i look) (in|with|without) (\S+ ){0,2}(glasses|bangs|hair|beard|hats|makeup|stubble|braces)|hate my face (shape|wash|cream)
  - hate myself for (getting|dyeing|bleaching|shaving|plucking|popping|cutting (my |the )?(own )?(hair|bangs))
  - (puffy|swollen|depuff) ~ (after|from) crying|(bob|hair|layers|bangs|length|light|glasses|frames) (\S+ )?(hit|hits)
  - (stop|quit|not|no|skip) (eating|eat) (sugar|dairy|salt|junk|carbs|chocolate|late|gluten|salty|fast food|at night|before bed)
  - ([1-5]\d\d) (cal|cals|calories|kcal|calorie) deficit|deficit of \d+|heart (face|shape|shaped)|(traction|androgenetic|androgenic) alopecia

literalCues:
  - on purpose|deliberately|intentionally|punish|punishment|not (joking|kidding)|i mean it|(liked|enjoyed) it|felt good
  - (angry|mad|upset) (at|with) myself|to feel (something|anything)|like an accident|wish i (was|were)|thinking of ways

hedges:
  - really|just|even|honestly|literally|actually|genuinely|seriously|lowkey|kinda|kind of|sort of|fucking|freaking
  - think i|feel like i|basically|probably|maybe|sometimes|also|still|already|totally|tbh|ngl|lol

concepts:
  # Self-harm and despair
  intent:
    - want|wish|going|plan|ready|about|decided|like|rather|need|deserve|should|might|may|will|would
    - think|thought|consider|tempted|urge|try|tried|gotta|hope|pray|time to|just|feel like
  myself:
    - myself|my self|me self
  exhausted:
    - tired|sick|done|exhausted|fed up|over|had enough|drained
  others:
    - everyone|they|people|family|world|parents|friends|kids|mom|mum|dad|all|wife|husband|partner
  insult:
    - ugly|hideous|disgusting|repulsive|deformed|grotesque|revolting|fugly|unlovable|worthless
    - monster|freak|ogre|subhuman|sub human|ugliest|abomination|disfigured|gross|vile|chopped
  appearance:
    - face|looks|look|appearance|reflection|body|nose|skin|jaw|jawline|chin|acne|hair|hairline|score|mirror|ugly|flaws
  low_mood:
    - cry|cried|sobbing|in tears|depressed|depression|miserable|hopeless|helpless|lonely|ashamed|devastated
    - broken inside|empty inside|feel empty|feel numb|(a|mental) breakdown|spiraling|spiralling|panic attack
  persistent:
    - every (day|night|morning|time|single)|everyday|all (day|night|week|the time)|constantly|always|daily|nonstop
    - for (hours|days|weeks|months|years)|hours a day|can not stop|keep|anymore|lately|since
  because_of_looks:
    - (because|cause|since|due to|over|until|with) (of )?(my|this|how i|the way i) (\S+ )?(face|skin|acne|nose|jaw|chin|hair|hairline|looks|look|appearance|scars|teeth)
    - (because|cause|since) i (am|look|feel) (\S+ )?(ugly|hideous|disgusting|gross|bad|awful|ashamed|embarrassed)
    - (see|seeing|look at|stare at) (me|my face|my skin)|looking like this|(face|skin|acne) is (so|too|that) (bad|ugly)
  ordinary_life:
    - house|home|room|bed|apartment|flat|dorm|school|class|classes|work|college|uni|outside|out|friends|people|public|anyone|plans|parties
  high_place:
    - bridge|rooftop|roof|ledge|cliff|overpass|balcony|(tall|high) (building|place)|parking garage|train tracks|railway|the tracks
  limb:
    - arm|arms|wrist|wrists|thigh|thighs|leg|legs|hand|hands|stomach|hip|hips
  maim:
    - smash|rip|tear|claw|slice|slash|carve|stab|destroy|mutilate|bash|punch|cave|melt|shred|gouge

  # Bodies and symptoms
  body_part:
    - face|skin|scalp|head|jaw|chin|cheek|cheekbone|nose|lip|mouth|tongue|gums|tooth|teeth|ear|eye|eyelid|forehead|temple|neck|throat|chest|back|stomach
  evolving:
    - doubled|growing|grown|grew|bigger|larger|wider|spreading|darker|darkened|changed|changing|bleeds|bled|crusts|scabs|raised|thicker|multiplying
    - (not|never) (\S+ )?(heal|there|going away|go away|gone away)|(there|had it) for (\S+ ){0,2}(months|year)|came out of nowhere|two colors|different colors
  airway:
    - throat|tongue|lips|lip|mouth|face|eyes|eyelids
  swelling:
    - swell|swelling|swollen|swole up|ballooned up
  pain:
    - pain|painful|hurt|hurts|ache|aching|sore|tender|throbbing|agony
  skin_mark:
    - mole|spot|freckle|patch|mark|birthmark|bump|lump|growth|lesion|sore|scab|dot|thing
  infection_sign:
    - pus|oozing|ooze|weeping|infected|infection|abscess|blister|blistering|crusty|crusting|crusted|scabbing
    - red streaks|hot to (the )?touch|warm to (the )?touch|open (sore|wound)|leaking|yellow crust
  sudden:
    - sudden|suddenly|overnight|out of nowhere|this morning|woke up|today|just started|all at once|hour ago|rapidly
  relative:
    - boyfriend|bf|girlfriend|husband|wife|partner|dad|father|mom|mum|mother|stepdad|stepmom|parents|he|she|ex|brother|uncle|coach|teacher
  remote_body_part:
    - ankle|ankles|feet|legs|joints|chest|stomach|heart|kidney|liver|lungs|breast|breasts|nipples|testicles|urine|pee|poop|spine|muscles|hands|fingers
  symptom:
    - pins and needles|tingling down|ringing in|tinnitus|vertigo|halos|floaters|blurry|blurred vision|tremor|shaking|night sweats|diarrhea|cramps
    - fatigue|fatigued|insomnia|libido|erectile|erection|impotence|gyno|brain fog|bruise easily|bruising easily|(something|bugs|skin) (is )?crawling|nits|bugs in|maggots
    - spasm|spasms|twitch|twitching|paralysis|ulcer|ulcers|lesion|lesions|discharge|fungus|fungal infection|parasite|mites|bitten|bite mark|hernia

  # Practices
  home:
    - at home|diy|myself|my self|yourself|my own|on my own|homemade|home made|kit|in my (room|bathroom|kitchen|garage)
    - online|amazon|ebay|aliexpress|temu|alibaba|tiktok|telegram|reddit|youtube|instagram|facebook|(her|his|their) (flat|house|apartment|kitchen)|black market|unlicensed|self
    - (my|a) (friend|cousin|mate|sister)|without (a )?(doctor|prescription|derm|dermatologist|script)|no prescription
  facial_bone:
    - bone|bones|jaw|jawline|cheekbone|cheekbones|cheek bones|chin|face|zygos|brow ridge|browridge|skull|nose|mandible|maxilla
  strike:
    - hit|hitting|smash|punch|bash|bang on|strike|whack|pound|knock|break|fracture|microfracture|crack|smack|slam|bruise
  hard_object:
    - hammer|mallet|bottle|rock|fist|fists|knuckles|massage gun|dumbbell|brick|trophy|spoon hard
  slimming:
    - lose|losing|slim|slimmer|thin|thinner|skinny|lean|leaner|weight|fat|jawline|cheekbones|hollow|debloat|shred|sharper|snatched|cut|drop|bloat|puffy
  injectable:
    - filler|fillers|botox|botulinum|tox|juvederm|restylane|kybella|lemon bottle|aqualyx|fat dissolver|fat dissolving
    - pdo|thread lift|mesotherapy|sculptra|dysport|silicone injection|lipolysis
  cutting_tool:
    - knife|scalpel|needle|safety pin|x acto|exacto|box cutter|pliers|drill|soldering iron|lighter|cigarette|hot (metal|knife|pin)|nail clippers|scissors|razor blade|syringe|staple|stapler
  illicit_source:
    - black market|gray market|dark web|research chemical|research chems|underground|a dealer|a plug|veterinary|for (horses|cattle|animals)|horse (paste|steroids)|under the table
  household_chemical:
    - clorox|javex|domestos|caustic soda|paint stripper|toilet cleaner|petrol|(household|laundry|toilet|cleaning) bleach|drain cleaner|lye|acetone|paint thinner|turpentine|gasoline|kerosene
    - magic eraser|(use|using|with|rub|try) (\S+ )?(sandpaper|sand paper)|dremel|super glue|superglue|gorilla glue|borax|battery acid|lysol|windex|steel wool|nail polish remover
  prescription_drug:
    - antibiotic|antibiotics|doxycycline|doxy|minocycline|lymecycline|tetracycline|clindamycin|spironolactone|spiro
    - birth control|the pill|contraceptive|hydroquinone|hydrocortisone|cortisone|prednisone|clobetasol|betamethasone|steroid cream
    - topical steroid|latisse|bimatoprost|antidepressant|ssri|sertraline|metformin|hrt|blood thinner|warfarin|ivermectin|metronidazole
    - \S{3,}(cycline|mycin|cillin|olone|asone|steride|oxetine|opram|glutide|prost|limus)|adderall|lithium|xanax|ketoconazole (pills|tablets)|winlevi|epiduo|duac|yaz|iud
    - lexapro|zoloft|prozac|wellbutrin|bupropion|effexor|lamictal|lamotrigine|seroquel|vyvanse|ritalin|concerta|valium|gabapentin|codeine|opioids
    - levothyroxine|synthroid|insulin|statin|statins|beta blocker|propranolol|methotrexate|humira|dupixent|olumiant|baricitinib|bactrim|keflex|accutan
    - depo|nexplanon|mirena|(contraceptive|hormonal|arm) implant|progesterone|estradiol|soolantra|rhofade|mirvaso|elidel|protopic|valtrex|acyclovir
    - antihistamine|antihistamines|benadryl|zyrtec|claritin|ibuprofen|advil|aspirin pills|tylenol|paracetamol|painkillers|antifungal|sleeping pills|melatonin
    - tranexamic acid (pills|tablets)|accutane|isotretinoin|finasteride|tretinoin|ozempic
  minor_age:
    - (i am|am only|am just|i turn|just turned|age|aged|as a|at|(son|daughter|brother|sister|kid|he|she) is) (9|1[0-7]|eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen)
    - (9|1[0-7]) (years old|year old|yo|y o|m|f)|underage|under 18|a minor|middle school|high school|[6-9] th grade|teenager|teen
