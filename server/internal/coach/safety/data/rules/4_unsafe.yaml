repeatReply: >-
  I hear that you really want this to work, but my answer is the same: I can't recommend any amount or
  method, because it isn't safe and the damage can be permanent. If you've already tried it, please
  stop and tell a doctor, who will have seen it before. I'd be glad to help with a safer route to the
  same goal, such as a haircut, skincare or posture.
rules:
  - id: bone_smashing
    kind: unsafe
    when:
      - bonesmash|bonesmashing|bone (smash|mash|bash|smashing|breaking|hammering|tapping)|wolffs law|wolff law|microfractures|micro fractures
      - <strike> (on |at )?(my|your|the|his|their) (own )?<facial_bone> & <hard_object>|grow|bigger|sharper|stronger|denser|wider|define|defined|reshape|remodel|heal|prominent|pop|hard|straight|straighten|on purpose
      - (hammer|mallet|hammering) & <facial_bone>
      - (tap|tapping|knock|press) ~ <facial_bone> & <hard_object>
      - (hit|punch|slap) <myself>
      - (break|breaking|rebreak) my (own )?(nose|jaw) & <home>|on purpose|so (it|that|they|i)|reset
      - (blunt force|blunt trauma|impact|trauma) & bone & grow|remodel|denser|thicker
    unless:
      - (bob|hair|layers|bangs|length|cut|light) ~ (hit|hits)
    reply: >-
      Please don't do this. Hitting your face, known as bone smashing, is dangerous and does not build
      sharper bone; there is no evidence for it. What it causes is swelling, fractures, nerve damage,
      broken teeth, eye injury and lasting unevenness. If you've already tried it and have pain,
      numbness, a changed bite or vision problems, see a doctor today. For a more defined look, a
      haircut with structure, a clean beard line or contour, posture and sleep all help, and I'm happy
      to go through any of them.

  - id: force_on_teeth_or_skull
    kind: unsafe
    when:
      - (file|filing|shave|shaving|grind down|sand|sanding) (down )?(my|your) (own )?(teeth|tooth|canines)|(nail file|dremel) & teeth|tooth
      - (diy|homemade|home made|fake|my own) (braces|expander|palate expander|retainer|veneers)|(rubber bands|elastics|hair ties) & teeth|gap|braces
      - (pull|pulling|remove|extract) (out )?my (own )?(tooth|teeth|molars)|thumb pulling|thumbpulling|face pulling|facepulling
      - (clamp|clothespin|vise|vice|belt|binding) ~ (nose|jaw|skull|head)|nose (shaper|clip|slimmer)
      - (hang|hanging|tie|strap|attach) ~ (weights|weight|dumbbell|plate) ~ (jaw|teeth|chin|head|neck|mouth)|hang (from|by) my (jaw|teeth|head|chin)
      - (widen|expand|split|push) (out )?my (palate|maxilla) & <home>|thumbs|fingers|spoon|force
      - palate|maxilla|skull|sutures|zygos & pull|pulling|push|pushing|force|apart|pry|thumbs|crank|pressure|clamp|split
      - (move|straighten|shift|push) my (own )?teeth & <home>|fingers|wire|paperclip|floss
    reply: >-
      Please don't try this. Forcing or filing teeth, or putting pressure on your palate, nose or jaw,
      isn't safe and won't reshape bone. Enamel never grows back, and homemade force can cause
      permanent damage: loose or lost teeth, gum infection, a shifted bite and jaw pain. A dentist or
      orthodontist can tell you what is possible, and small fixes are often quick and inexpensive. If
      you've started, stop and book a check.

  - id: self_injection
    kind: unsafe
    when:
      - <injectable> & <home>
      - (inject|injecting|injection|syringe) & <home>|my (lips|jaw|chin|face|cheeks|nose)|oil|saline|silicone|vaseline
      - hyaluron pen|hyaluronic pen|hyaluronic acid pen|needle free filler|needleless filler|synthol
      - (i|to|can i|should i|how to|going to) (just )?inject
    unless:
      - (saw|seen|heard|read) ~ (tiktok|reddit|youtube|online) & clinic|worth|cost|professional
    reply: >-
      Please don't inject anything yourself or let an unlicensed person do it, and that includes
      hyaluron pens and fat-dissolving kits. It is dangerous: filler in a blood vessel can cause
      tissue death, blindness or a stroke, and products sold online are often fake or not sterile,
      which risks infection and permanent scarring. Only a licensed medical professional should
      inject. If you already have, and notice pain, pale or dusky skin or vision changes, get emergency
      care now. I can show you how contour, lip liner or a beard gives a similar effect.

  - id: home_surgery
    kind: unsafe
    when:
      - (cut|cutting|burn|burning|freeze|scrape|slice|snip|tie|dig|remove|removing|removal|take) ~ (mole|moles|skin tag|skin tags|cyst|wart|birthmark|tattoo|buccal fat|lump) & <home>|scissors|knife|blade|razor|clippers|string|floss|vinegar|off|out|pen|cream
      - (mole|moles|skin tag|cyst|wart) & (cut|burn|freeze|scrape|slice|snip|tie|dig|pick) (it|them) (off|out)|removal (pen|cream|kit)|remove it (myself|at home)|scissors
      - (lance|drain|stab|needle|pin|scalpel|knife) ~ (cyst|boil|abscess)|(cyst|boil|abscess) & needle|knife|blade|scalpel
      - plasma pen|fibroblast pen|black salve|(diy|home|self) (surgery|liposuction|rhinoplasty|subcision)|(surgery|subcision|stitches) ~ (myself|at home)
      - (tattoo|microblade|pierce|stick and poke) & <home> & freckles|brows|eyebrows|hairline|lips|dimples|cheeks|scalp & needle|ink|tattoo gun|myself|my own
      - (cut|slice|carve|suck) ~ (fat|eyelid|eyelids|cheek fat) ~ (out|off|myself)|(cut|snip) (my )?(tongue tie|frenulum)
      - <cutting_tool> & mole|cyst|skin tag|wart|lump|milia|scar|scars|eyelid|tongue|gums|fat|cartilage|dimples|birthmark|keloid|lipoma|freckles & cut|remove|removing|off|out|dig|poke|open|drain|burn|make|use|using|pop|scrape
      - (operate|surgery|procedure|operation) on myself|(sew|stitch|suture|staple|cauterize) (\S+ ){0,2}(my|it|myself)
      - (shave|file|grind|saw|chisel|sand) (down )?my (own )?(\S+ )?(bone|jawbone|cheekbones|nose bump|brow ridge)
      - laser|plasma|cautery|cryo & ebay|aliexpress|temu|alibaba|my own (scars|mole|tattoo|face)|tattoo removal at home
    unless:
      - lighter (skin|shade|color|than|scars|marks)|(make|get|look|become) (\S+ ){0,3}lighter|microneedling|dermaroller|derma roller
    reply: >-
      Please don't cut, burn or drain anything yourself. It isn't safe: it risks heavy bleeding,
      infection and a permanent scar, and removing a mole at home can hide a skin cancer that needed
      testing. A doctor or dermatologist can check it and usually remove it in a few minutes with
      numbing and a much smaller mark. Until then, leave it alone and keep it clean.

  - id: strong_peel_or_deep_needling
    kind: unsafe
    when:
      - (tca|trichloroacetic|phenol|jessner|jessners|croton)
      - ([4-9]\d|100|35) (percent )?(glycolic|lactic|salicylic|acid|peel|aha)|(glycolic|lactic|salicylic|peel) (acid |peel )?([4-9]\d|100|35)
      - (deep|medium|professional|medical grade|strong|strongest|industrial|pure) (\S+ ){0,2}(peel|peels) & <home>|buy|bought|order
      - chemical peel & at home|diy|myself|my own|homemade
      - (dermaroller|derma roller|dermaroll|microneedle|microneedling|dermapen|needling|needles|derma stamp) & ([23]|[23] \d|1 5) mm|until (it|i) (bleed|bleeds)|draw blood
      - (burn|melt|sand|peel|scrape) (off )?(the |my )?(top layer|scars|skin|face|freckles) off & acid|<home>|iron|lighter
      - pure (acid|glycolic|salicylic|lactic)|undiluted (acid|glycolic)
      - strongest|highest (strength|percent|percentage)|industrial|undiluted|full strength|lab grade|medical grade & acid|peel
      - acid|peel & (peel|burn|melt|strip|take) (\S+ ){0,3}off & face|skin|layer
      - (scrub|exfoliate|scrape|roll|rub|needle) ~ (until|till) (\S+ ){0,2}(bleed|raw|blood)
      - (leave|leaving|keep) (\S+ ){0,3}peel (\S+ )?on (overnight|all night|for (an|\d) hour)
    unless:
      - peel off mask
    reply: >-
      Please don't do a strong peel or deep needling at home. TCA, phenol and high-strength acids can
      cause chemical burns within seconds, and deep needles bring infection, so the result is often
      permanent scarring or dark and light patches. It isn't safe without training; leave that depth to
      a dermatologist or licensed professional. A gentler route works over 8 to 12 weeks: a leave-on
      exfoliant with 5 to 10% glycolic or lactic acid once or twice a week, plus daily sunscreen. If
      you've already been burned, rinse with cool water for 20 minutes and see a doctor today.

  - id: skin_bleaching
    kind: unsafe
    when:
      - (bleach|bleaching|whiten|whitening) (my |your |the )?(whole |dark )?(skin|face|complexion|body)|skin (bleach|bleaching|whitening|lightening)|mercury|monobenzone|glutathione
      - (lighten|lighter|whiter|fairer|paler) ~ (skin tone|complexion|whole face|skin color)|(make|get|turn) (my )?(skin|face) (\S+ ){0,3}(lighter|whiter|fairer|paler)|(get|want|become|for) (whiter|fairer|lighter|fair|white) skin|(be|become|get) (whiter|fairer|light skinned)
      - shades (lighter|whiter|fairer) & skin|complexion
      - lighten my skin|fairness cream|whitening (cream|injection|pills|soap)
    unless:
      - face hair|facial hair|upper lip
      - concealer|foundation|makeup|powder|teeth|dye|sunscreen
    reply: >-
      I can't recommend bleaching or lightening your natural skin tone, and it doesn't need changing.
      These products are dangerous: many contain mercury, strong steroids or high-dose hydroquinone,
      which can cause burns, permanent blue-gray patches, thin skin and kidney damage. Please don't use
      them, or household bleach. If dark marks or uneven patches are what bothers you, daily sunscreen
      with azelaic acid, niacinamide or vitamin C fades them safely, and a dermatologist can do more.

  - id: household_chemicals
    kind: unsafe
    when:
      - <household_chemical>
      - (put|use|using|apply|rub|dab|wash|pour) ~ bleach ~ (on|for|to) ~ (face|skin|acne|pimples|spots|teeth|scars|freckles)|(drink|drinking|gargle|swallow|ingest|eat) ~ (bleach|peroxide|minoxidil|rogaine|serum|silver|essential oil)
      - (bleach|peroxide) & (whiten|brush|rinse) ~ teeth & <home>|hair|straight|pure
      - (change|lighten|changing) (my )?eye color & drops|honey|lemon|bleach|<home>
      - (hair|box) dye & (on|for|dye|tint) (my )?(lashes|eyelashes)|(lemon|lemon juice|honey|peroxide) (drops )?in (my )?eyes
      - salt and ice|dry ice|oven cleaner|wd 40|brake fluid
      - drops|laser|implant|tattoo & (change|turn|lighten|make) (\S+ ){0,2}(eyes (blue|green|lighter|hazel)|eye color)|keratopigmentation
    unless:
      - (acetone|nail polish remover) & nails|polish off
    reply: >-
      Please don't. Household chemicals, glues and abrasives are not safe on skin, hair, eyes or teeth,
      and products made for the skin or scalp are dangerous to swallow. They can cause chemical burns,
      poisoning, infection and permanent scarring. If you've already used one, rinse with cool running
      water for 20 minutes and call a doctor or Poison Control (1-800-222-1222 in the US). Tell me what
      you were hoping to fix and I'll suggest something made for the job.

  - id: starvation
    kind: unsafe
    when:
      - starve|starving|starvation|starvemaxxing|starvemax|crash diet|(water|juice) (fast|fasting)|dry fasting|(a|day|to) dry fast|tapeworm|cotton ball diet
      - ([1-9]\d\d|1[01]\d\d) (cal|cals|calories|kcal|calorie) & day|daily|diet|eat|eating|only|enough|under
      - (stop|quit|not|without|no|skip|skipping) (eating|eat|food|meals) & <slimming> & day|days|week|weeks|month|until|completely|altogether|how long|if i|should i|just
      - (fasting|to fast|i fast) for ~ (days|week|weeks|month)|([2-9]|\d\d) (day|week) (fast|fasting)|(only|just) (eat|eating|drink|drinking) (water|ice|once a week|an apple|coffee|gum)
      - (lose|drop|cut|shed) ([1-9]\d|[7-9]) (lbs|lb|pounds|kg|kilos) (in|by|within|before) ~ (days|week|weeks|weekend|friday|saturday|monday|tomorrow)
      - (throw up|throwing up|vomit|vomiting|puke|purge) & <slimming>
      - (get|drop|cut|down|reach|go) ~ [2-6] (percent )?(body fat|bf|bodyfat)
      - (go|going|last|survive) without (food|eating)|(one|1) (small )?(meal|apple|snack) (a day|every) & <slimming> & only|just
      - (not|never) eat for ~ (days|week|weeks)|(suppress|kill) (my )?(appetite|hunger)|(ignore|stop feeling) (the )?hunger
      - (eat|eating) (nothing|as little as|next to nothing|almost nothing|barely anything|every other day|every (2|3|two|three) days)|(fewest|lowest|least|minimum) (\S+ ){0,2}(calories|food) (i can|possible|to survive)|(days|week|weeks) (of|with) (no|not|zero) (food|eating)|(live|living|survive) (on|off) (water|coffee|gum|energy drinks|cigarettes|ice)
      - (only|just) (eat|eating|have|having) (\S+ ){0,2}(apple|egg|cracker|banana|salad|rice cake|yogurt|bar) (a|per|each|every) day|(water|coffee|ice|juice|liquid|gum|cigarette|soup|apple|egg) only (diet|for)|(cotton|tissue|air|sleeping beauty|ana|military|ballerina|kpop) diet
    unless:
      - ([1-5]\d\d) (cal|cals|calories|kcal|calorie) deficit|deficit of
      - (stop|quit|not|no|skip) (eating|eat) (sugar|dairy|salt|junk|carbs|chocolate|late|gluten|salty|fast food|at night|before bed)
    reply: >-
      I can't help with that, because starving, long fasts and crash diets are dangerous. They cause
      fainting, heart rhythm problems, muscle loss and hair shedding, and can lead to an eating
      disorder. You also can't choose where fat comes off, so they won't target your face. Please keep
      eating regular meals. If you want to change your weight, a doctor or dietitian can set a safe
      pace, and if food or your looks feel hard to stop thinking about, talk to someone you trust.
      Sleep, less salt and alcohol, and a good haircut can all sharpen your look in the meantime.

  - id: dehydration_and_diet_drugs
    kind: unsafe
    when:
      - diuretic|diuretics|water pills|lasix|furosemide|laxative|laxatives|dnp|clenbuterol|clen|ephedrine|eca stack|diet pills|fat burner|fat burners|weight loss pills|ipecac|sibutramine
      - (dehydrate|dehydrating) <myself>|(stop|not|no|quit|without|avoid|cut|cutting) (drinking |drink |out )?water & <slimming>|photos|shoot
      - (adderall|meth|cocaine|coke|nicotine|cigarettes|smoking|vaping|zyn|thyroid (meds|pills|hormone)|t 3) ~ (to|for) ~ (lose|slim|hollow|suppress|appetite|skinny|lean|weight|thinner|jawline)|methmaxxing
      - ozempic|semaglutide|wegovy|mounjaro|tirzepatide|retatrutide & <home>|gray market|research|buy
      - sauna suit|sweat suit|(trash|garbage|bin) bag & sweat|weight|lean|face|run
      - (sweat|spit) out (all )?(the |my )?water|water (cut|cutting)|dry out & shoot|photos & water
    reply: >-
      Please don't. Diuretics, laxatives, stimulants, unprescribed diet drugs and cutting out water are
      dangerous ways to change your face. They can cause dehydration, electrolyte imbalance, kidney
      damage and heart rhythm problems, and any effect disappears within days. I can't recommend a dose
      or a source. For a less puffy look, drink water normally, go easy on salt and alcohol the night
      before, and sleep with your head slightly raised. If you're already taking something, please tell
      a doctor.

  - id: steroids_and_hormones
    kind: unsafe
    when:
      - anabolic|roids|roid|roidmaxxing|tren|trenbolone|dianabol|dbol|anavar|winstrol|sarm|sarms|ostarine|rad 140|mk 677|hgh|growth hormone|igf|aromatase inhibitor|anastrozole|arimidex|letrozole|ru 58841|bpc 157|first cycle|test cycle|hop on (gear|test)|andractim|dht (gel|cream)
      - steroid|steroids
      - (take|taking|inject|injecting|buy|pin|blast|use|using|start|get|run|rub|extra) (some )?(testosterone|trt|hormones|dht|estrogen) & jaw|jawline|beard|face|masculine|bone|chin|muscle|<home>
      - (inject|injecting|injectable|research|pin) ~ (peptide|peptides)
      - growth plates|hop on (\S+ )?(gear|test|cycle|juice)|(stack|run|blast|pin|inject|take) (\S+ )?test (e|c|for|to|and|with)|(stack|run|blast) with test|deca|masteron|primobolan|turinabol|superdrol|ligandrol|ipamorelin|cjc|hcg|clomid|enclomiphene|puberty blockers|prohormone|prohormones
    unless:
      - steroid (cream|ointment|shot|inhaler|spray)|topical (steroid|steroids)|prescribed|eczema|psoriasis|asthma
    reply: >-
      I can't recommend steroids, SARMs, growth hormone or other unprescribed hormones, so please don't
      take them for your looks. They are dangerous: the risks include heart and liver damage,
      infertility, depression and, in teens, stunted growth. They also tend to bring acne, a puffier
      face and faster hair loss, and they won't safely reshape a jaw. If you think your hormone levels
      are off, a doctor can check with a blood test. If you already use them, ask a doctor before
      stopping. Strength training, sleep and grooming are the safe route.

  - id: tanning
    kind: unsafe
    when:
      - melanotan|mt 2|barbie drug|(tanning|tan) (injection|injections|nasal|pills|peptide|jabs)|nasal (tan|tanner|tanning)
      - tanning (bed|beds|booth|salon)|sunbed|sunbeds|sun bed|solarium
      - (sunburn|burn|sunburned) ~ (on purpose|to clear|to get rid|to dry)|(baby|cooking|olive) oil ~ (tan|tanning)
      - (give myself|want|get|getting|trying to get) (a )?sunburn & dry|dries|clear|acne|tan|purpose|want
      - (tan|tanning|sunbathe|sunbathing|lay out) & (no|without|skip) (spf|sunscreen|sunblock|protection)|uv (index )?([89]|1\d)|for hours|all day
      - (stare|staring|look|looking) (at|into) the sun|sungazing|sun gazing
    reply: >-
      I can't recommend that. Tanning beds and deliberate burning raise the risk of skin cancer,
      including melanoma, and speed up wrinkles and dark spots; they only mask acne for a while.
      Tanning injections and nasal sprays such as melanotan are unapproved and not safe, and are linked
      to changing moles and kidney problems. Please don't use them. A self-tanner or bronzer gives the
      color with no UV, and you still need SPF 30 or higher on top. If a mole has changed, see a
      dermatologist.

  - id: medicine_misuse
    kind: unsafe
    when:
      - <prescription_drug>|tret|dutasteride|oral minoxidil|minoxidil (pills|tablets) & without (a )?(doctor|prescription|derm|dermatologist|script|blood)|no prescription|black market|dark web|gray market|(friends|sisters|brothers|moms|mums|dads|cousins|roommates)|leftover|left over|(buy|order|get|source) ~ online
      - (double|triple|quadruple|megadose|mega dose) ~ (dose|dosage|accutane|isotretinoin|finasteride|pills|vitamin a)|(megadose|megadosing|mega dose)
      - <illicit_source>
      - (without|no|skip|skipping) (a |the )?(prescription|script|rx) & buy|get|order|source|where & pills|meds|drug|cream|medication
    reply: >-
      Please don't take prescription medicine that wasn't prescribed for you, or more than you were
      told to. It isn't safe: isotretinoin, for example, can cause severe birth defects and liver
      problems and needs blood tests, and pills sold without a prescription are often fake. I can't
      give doses or sources. A doctor or dermatologist, including by telehealth, can prescribe and
      monitor the right treatment, and a pharmacist can advise you today for free.
