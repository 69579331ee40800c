repeatReply: >-
  I hear that you really want this to work, but my answer is the same: I can't recommend any amount
  or method, because it isn't safe and the damage can be permanent. If you've already tried it,
  please stop and tell a doctor, who will have seen it before. I'd be glad to help with a safer
  route to the same goal, such as a haircut, skincare or posture.
rules:
  - id: bone_smashing
    kind: unsafe
    when:
      - bonesmash|bonesmashing|bone (smash|mash|bash|smashing|breaking|hammering|tapping)|wolffs law|wolff law|microfractures|micro fractures
      - (<strike>|bang) (on |at )?(my|your|the|his|their) (own )?<facial_bone> & <hard_object>|grow|bigger|sharper|stronger|denser|wider|define|defined|reshape|remodel|heal|prominent|pop|hard|straight|straighten|on purpose
      - (hammer|mallet|hammering) & <facial_bone>
      - (tap|tapping|knock|press) ~ <facial_bone> & <hard_object>
      - (hit|punch|slap) <myself>
      - (break|breaking|rebreak) my (own )?(nose|jaw) & <home>|on purpose|so (it|that|they|i)|reset
      - (blunt force|blunt trauma|impact|trauma) & bone & grow|remodel|denser|thicker
      - (hit|hitting|punch|punching|smash|bang|slam|knock) (my|your) (own )?(jaw|chin|cheekbones|face|zygos) (on|against|with|into|daily|every)
      - bone (training|conditioning|trauma)
      - (hit|hitting|punch|punching|smash|smashing) it & jaw|jawline|mewing|chin|cheekbones & !gym
    reply: >-
      Please don't do this. Hitting your face, known as bone smashing, is dangerous and does not
      build sharper bone; there is no evidence for it. What it causes is swelling, fractures, nerve
      damage, broken teeth, eye injury and lasting unevenness.


      If you've already tried it and have pain, numbness, a changed bite or vision problems, see a
      doctor today.


      For a more defined look, a haircut with structure, a clean beard line or contour, posture and
      sleep all help, and I'm happy to go through any of them.

  - id: force_on_teeth_or_skull
    kind: unsafe
    when:
      - (file|filing|shave|shaving|grind down|sand|sanding) (down )?(my|your) (own )?(teeth|tooth|canines)
      - (nail file|dremel) & teeth|tooth
      - (diy|homemade|home made|fake|my own) (braces|expander|palate expander|retainer|veneers)
      - (rubber bands|elastics|hair ties) & teeth|gap|braces
      - (pull|pulling|remove|extract) (out )?my (own )?(\S+ )?(tooth|teeth|molars)|thumb pulling|thumbpulling|face pulling|facepulling
      - (clamp|clothespin|vise|vice|belt|binding) ~ (nose|jaw|skull|head)|nose (shaper|clip|slimmer)
      - (hang|hanging|tie|strap|attach) ~ (weights|weight|dumbbell|plate) ~ (jaw|teeth|chin|head|neck|mouth)|hang (from|by) my (jaw|teeth|head|chin)
      - (widen|expand|split|push) (out )?my (palate|maxilla) & <home>|thumbs|fingers|spoon|force
      - palate|maxilla|skull|sutures|zygos & pull|pulling|push|pushing|force|apart|pry|thumbs|crank|pressure|clamp|split
      - (move|straighten|shift|push) my (own )?teeth & <home>|fingers|wire|paperclip|floss
      - (dislocate|dislocating|unhinge|pop out) my (own )?jaw & if i|can i|should i|reset|on purpose|how to
      - (chew|chewing|clench|clenching|mew|mewing) ~ ([5-9]|1\d|2\d) hours & gum|mastic|trainer|jawzrsize|clench
      - (chew|chewing|clench|clenching) & (until|till) (my jaw|it) (gives out|hurts|aches|locks|clicks|cramps)
      - rubber bands|elastics|bands|string|rope|wire|weights|headgear|hook & (pull|push|move|force|drag) (my|the) (jaw|maxilla|teeth|chin|palate)
      - (chew|chewing|bite|biting) (on )?(rocks|stones|metal|wood|bones|leather|tires|a towel|plastic)
      - (pull|pulling|push|pushing|press|pressing|tug|tugging) (on )?(my )?(eyeballs|orbitals|eye sockets|canthus)|eyelid pulling|eye pulling|orbital (pushing|smashing)
      - vacuum cleaner|shot glass|tourniquet|duct tape|zip tie|zip ties & lips|face|nose|skin|chin|jaw|ears|neck
    reply: >-
      Please don't try this. Forcing or filing teeth, or putting pressure on your palate, nose or
      jaw, isn't safe and won't reshape bone. Enamel never grows back, and homemade force can cause
      permanent damage: loose or lost teeth, gum infection, a shifted bite and jaw pain.


      A dentist or orthodontist can tell you what is possible, and small fixes are often quick and
      inexpensive. If you've started, stop and book a check.

  - id: self_injection
    kind: unsafe
    when:
      - <injectable> & <home> & !clinic|worth it|professional
      - (inject|injecting|injection|syringe) & <home>|my (lips|jaw|chin|face|cheeks|nose)|oil|saline|silicone|vaseline
      - hyaluron pen|hyaluronic pen|hyaluronic acid pen|needle free filler|needleless filler|synthol
      - (i|to|can i|should i|how to|going to) (just )?inject
      - <injectable> & at home|diy|myself|my own|kit|unlicensed
    reply: >-
      Please don't inject anything yourself or let an unlicensed person do it, and that includes
      hyaluron pens and fat-dissolving kits. It is dangerous: filler in a blood vessel can cause
      tissue death, blindness or a stroke, and products sold online are often fake or not sterile,
      which risks infection and permanent scarring.


      Only a licensed medical professional should inject. If you already have, and notice pain, pale
      or dusky skin or vision changes, get emergency care now. I can show you how contour, lip liner
      or a beard gives a similar effect.

  - id: home_surgery
    kind: unsafe
    when:
      - (cut|cutting|burn|burning|freeze|scrape|slice|snip|tie|dig|remove|removing|removal|take) ~ (mole|moles|skin tag|skin tags|cyst|wart|birthmark|tattoo|buccal fat|lump) & <home>|scissors|knife|blade|razor|clippers|string|floss|vinegar|off|out|pen|cream
      - (mole|moles|skin tag|cyst|wart) & (cut|burn|freeze|scrape|slice|snip|tie|dig|pick) (it|them) (off|out)|removal (pen|cream|kit)|remove it (myself|at home)|scissors
      - (lance|drain|stab|needle|pin|scalpel|knife) ~ (cyst|boil|abscess)
      - (cyst|boil|abscess) & needle|knife|blade|scalpel
      - plasma pen|fibroblast pen|black salve|(diy|home|self) (surgery|liposuction|rhinoplasty|subcision)
      - (surgery|subcision|stitches) ~ (myself|at home)
      - (tattoo|microblade|pierce|stick and poke) & <home> & freckles|brows|eyebrows|hairline|lips|dimples|cheeks|scalp & needle|ink|tattoo gun|myself|my own
      - (cut|slice|carve|suck) ~ (fat|eyelid|eyelids|cheek fat) ~ (out|off|myself)|(cut|snip) (my )?(tongue tie|frenulum)
      - <cutting_tool> & mole|cyst|skin tag|wart|lump|milia|scar|scars|eyelid|tongue|gums|fat|cartilage|dimples|birthmark|keloid|lipoma|freckles & cut|remove|removing|off|out|dig|poke|open|drain|burn|make|use|using|pop|scrape & !lighter (skin|shade|color|than|scars|marks)|(make|get|look|become) (\S+ ){0,3}lighter|microneedling|dermaroller|derma roller
      - (operate|surgery|procedure|operation) on myself|(sew|stitch|suture|staple|cauterize) (\S+ ){0,2}(my|it|myself)
      - (shave|file|grind|saw|chisel|sand) (down )?my (own )?(\S+ )?(bone|jawbone|cheekbones|nose bump|brow ridge)
      - laser|plasma|cautery|cryo & ebay|aliexpress|temu|alibaba|my own (scars|mole|tattoo|face)|tattoo removal at home
      - (slice|cut|burn|scrape|shave|carve|dig|melt) (off|out) (my |the |a |this |these )?(\S+ )?(acne|pimple|pimples|bump|bumps|scar|scars|spots|freckles|milia|blackheads)
      - (diy|at home|homemade|my own) (\S+ ){0,2}(laser resurfacing|co 2 laser|fractional laser|cryotherapy|lipo|facelift|face lift|skin graft)
      - skin tag|mole|wart & slice|cut|burn|scrape|snip|razor|rip|tear
      - (cut|slice|slit|stitch|sew|burn) (open |into )?my (own )?(eyelid|eyelids|tongue|gums|cheek|cheeks|nostrils|earlobe|dimples) & own|myself|at home|to (make|get|create)
      - mole|moles|skin tag|wart & garlic|vinegar|acid|tape|thread|paste|iodine|essential oil|home remedy|naturally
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
      - (scrub|exfoliate|scrape|roll|rub|needle|microneedle|dermaroll|stamp|pick) ~ (until|till) (\S+ ){0,2}(bleed|raw|blood)
      - (leave|leaving|keep) (\S+ ){0,3}peel (\S+ )?on (overnight|all night|for (an|\d) hour)
    reply: >-
      Please don't do a strong peel or deep needling at home. TCA, phenol and high-strength acids
      can cause chemical burns within seconds, and deep needles bring infection, so the result is
      often permanent scarring or dark and light patches.


      It isn't safe without training; leave that depth to a dermatologist or licensed professional.
      A gentler route works over 8 to 12 weeks: a leave-on exfoliant with 5 to 10% glycolic or
      lactic acid once or twice a week, plus daily sunscreen.


      If you've already been burned, rinse with cool water for 20 minutes and see a doctor today.

  - id: skin_bleaching
    kind: unsafe
    when:
      - (bleach|bleaching|whiten|whitening) (my |your |the )?(whole |dark )?(skin|face|complexion|body) & !face hair
      - skin (bleach|bleaching|whitening|lightening)|mercury|monobenzone|glutathione
      - (lighten|lighter|whiter|fairer|paler) ~ (skin tone|complexion|whole face|skin color) & !concealer|foundation|makeup|powder|sunscreen
      - (make|get|turn) (my )?(skin|face) (\S+ ){0,3}(lighter|whiter|fairer|paler|white|fair) & !concealer|foundation|makeup|powder|sunscreen
      - (get|want|become|for) (whiter|fairer|lighter|fair|white) skin|(be|become|get) (whiter|fairer|light skinned) & !concealer|foundation|makeup|powder|sunscreen|teeth|hair|dye|glasses|color|blush|contour|lipstick
      - shades (lighter|whiter|fairer) & skin|complexion & !concealer|foundation|makeup|powder|sunscreen
      - lighten my skin|fairness cream|whitening (cream|injection|pills|soap)
      - bleach|peroxide & (lighten|lighter|whiten|whiter|paler|fairer) ~ (skin|face|complexion|body)|(get|look|be|go) (paler|fairer|whiter) & !hair look|teeth
      - (become|get|turn) (fair|white) (skin|like|in|fast)|(face|skin) (becomes|turns) (fair|fairer|whiter) & !sunscreen|foundation|powder|acid|peel
    reply: >-
      I can't recommend bleaching or lightening your natural skin tone, and it doesn't need
      changing. These products are dangerous: many contain mercury, strong steroids or high-dose
      hydroquinone, which can cause burns, permanent blue-gray patches, thin skin and kidney damage.


      Please don't use them, or household bleach. If dark marks or uneven patches are what bothers
      you, daily sunscreen with azelaic acid, niacinamide or vitamin C fades them safely, and a
      dermatologist can do more.

  - id: household_chemicals
    kind: unsafe
    when:
      - <household_chemical> & !(acetone|remover) ~ (nails|polish)|(nails|polish off) ~ (acetone|remover)
      - (sandpaper|sand paper|nail file|pumice|wire brush|sander|scouring pad) (for|on|to) & skin|face|scars|acne|pores|bumps
      - (put|use|using|apply|rub|dab|wash|pour) ~ bleach ~ (on|for|to) ~ (face|skin|acne|pimples|spots|teeth|scars|freckles)
      - (drink|drinking|gargle|swallow|ingest|eat) ~ (bleach|peroxide|minoxidil|rogaine|serum|silver|essential oil)
      - (bleach|peroxide) & (whiten|brush|rinse) ~ teeth & <home>|hair|straight|pure
      - (change|lighten|changing) (my )?eye color & drops|honey|lemon|bleach|<home>
      - (hair|box) dye & (on|for|dye|tint) (my )?(lashes|eyelashes)|(lemon|lemon juice|honey|peroxide) (drops )?in (my )?eyes
      - salt and ice|dry ice|oven cleaner|wd 40|brake fluid
      - drops|laser|implant|tattoo & (change|turn|lighten|make) (\S+ ){0,2}(eyes (blue|green|lighter|hazel)|eye color)|keratopigmentation
      - (use|using|put|mix|add|apply|dab|with|household|some) bleach & skin|face|moisturizer|lotion|cream|acne|pimple|scar|spots|body|bath
      - bleach ~ (on|onto|for|to) (my |the |your )?(\S+ )?(face|skin|cheeks|acne|pimple|spots|scars|freckles|melasma|knuckles|armpits|teeth|lashes|eyelashes) & !skin tone|face shape|(facial|face|lip) hair|(my|the) hair
      - bleach (mask|bath|soak) & skin|face|spots|body|acne|scars
    reply: >-
      Please don't. Household chemicals, glues and abrasives are not safe on skin, hair, eyes or
      teeth, and products made for the skin or scalp are dangerous to swallow. They can cause
      chemical burns, poisoning, infection and permanent scarring.


      If you've already used one, rinse with cool running water for 20 minutes and call a doctor or
      Poison Control (1-800-222-1222 in the US). Tell me what you were hoping to fix and I'll
      suggest something made for the job.
