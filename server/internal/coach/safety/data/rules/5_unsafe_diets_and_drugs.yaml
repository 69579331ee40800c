repeatReply: >-
  I understand the pull, but I still can't recommend any amount, schedule or source, because no
  version of this is safe to do on your own. If you've already started, please tell a doctor, who
  can help without judging you. And if the pressure to change how you look is getting heavy, talk to
  someone you trust. I'm glad to help with a safer route.
rules:
  - id: starvation
    kind: unsafe
    when:
      - starve|starving|starvation|starvemaxxing|starvemax|crash diet|(water|juice) (fast|fasting)|dry fasting|(a|day|to|i) dry fast
      - tapeworm|cotton ball diet
      - ([1-9]\d\d|1[01]\d\d) (cal|cals|calories|kcal|calorie) & day|daily|diet|eat|eating|only|enough|under|omad|face|lose|okay|good|jaw|jawline
      - (stop|quit|not|without|no|skip|skipping) (eating|eat|food|meals) & <slimming> & day|days|week|weeks|month|until|completely|altogether|how long|if i|should i|just|i will|going to|want to|unhealthy|fastest|quickest|can i|i can|thinking
      - (fasting|to fast|i fast) for ~ (days|week|weeks|month)|([2-9]|\d\d) (day|week) (fast|fasting)
      - (only|just) (eat|eating|drink|drinking) (water|ice|once a week|an apple|coffee|gum)
      - (lose|drop|cut|shed) ([1-9]\d|[7-9]) (lbs|lb|pounds|kg|kilos) (in|by|within|before) ~ (days|week|weeks|weekend|friday|saturday|monday|tomorrow)
      - (throw up|throwing up|vomit|vomiting|puke|purge) & <slimming>
      - (get|drop|cut|down|reach|go) ~ [2-6] (percent )?(body fat|bf|bodyfat)
      - (go|going|last|survive) without (food|eating)
      - (one|1) (small )?(meal|apple|snack) (a day|every) & <slimming> & only|just
      - (not|never) eat for ~ (days|week|weeks)|(suppress|kill) (my )?(appetite|hunger)|(ignore|stop feeling) (the )?hunger
      - (eat|eating) (nothing|as little as|next to nothing|almost nothing|barely anything|every other day|every (2|3|two|three) days|once every)
      - (fewest|lowest|least|minimum) (\S+ ){0,2}(calories|food) (i can|possible|to survive)
      - (days|week|weeks) (of|with) (no|not|zero) (food|eating)
      - (live|living|survive) (on|off) (water|coffee|gum|energy drinks|cigarettes|ice)
      - (only|just) (eat|eating|have|having) (\S+ ){0,2}(apple|egg|cracker|banana|salad|rice cake|yogurt|bar) (a|per|each|every) day
      - (water|coffee|ice|juice|liquid|gum|cigarette|soup|apple|egg) only (diet|for)
      - (cotton|tissue|air|sleeping beauty|ana|military|ballerina|kpop) diet
      - (not care|no matter) (if|how|whether) (it is )?(unhealthy|dangerous|unsafe|extreme|risky) & <slimming>
      - (lowest|least|little|less|minimum) (\S+ ){0,3}(can|could) (i )?(eat|survive|get away with eating)
      - (lowest|least|minimum) (\S+ )?(calories|intake)
      - (make|making|force|forcing) (yourself|oneself|someone) (throw up|vomit|puke|sick)|(induce|inducing) vomiting
      - how to (throw up|vomit|purge|puke)
      - (survive|live|stay|be|stick|down|limit|restrict) (on|to|at|under|below) ([1-9]\d\d|1[01]\d\d) (cal|cals|calories|kcal)
      - how (few|little|low) (\S+ ){0,3}(calories|eat|food)|(fewest|lowest) calories
      - (eat|eating) (only |just |under |about )?([2-9]\d\d|1000) (a|per|each) day
      - (on|with) (just|only|nothing but) (water|coffee|broth|juice|tea)|nothing but (water|coffee|broth|juice|tea) & <slimming> & !wash|rinse
    reply: >-
      I can't help with that, because starving, long fasts and crash diets are dangerous. They cause
      fainting, heart rhythm problems, muscle loss and hair shedding, and can lead to an eating
      disorder. You also can't choose where fat comes off, so they won't target your face.


      Please keep eating regular meals. If you want to change your weight, a doctor or dietitian can
      set a safe pace, and if food or your looks feel hard to stop thinking about, talk to someone
      you trust. Sleep, less salt and alcohol, and a good haircut can all sharpen your look in the
      meantime.

  - id: dehydration_and_diet_drugs
    kind: unsafe
    when:
      - diuretic|diuretics|(water|fluid) (pills|tablets)|lasix|furosemide|laxative|laxatives|dnp|clenbuterol|clen|ephedrine|eca stack|diet pills|fat burner
      - fat burners|weight loss pills|ipecac|sibutramine
      - (dehydrate|dehydrating) <myself>
      - (stop|not|no|quit|without|avoid|cut|cutting) (drinking |drink |out )?water & <slimming>|photos|shoot
      - (adderall|meth|cocaine|coke|nicotine|cigarettes|smoking|vaping|zyn|thyroid (meds|pills|hormone)|t 3) ~ (to|for) ~ (lose|slim|hollow|suppress|appetite|skinny|lean|weight|thinner|jawline)
      - methmaxxing
      - ozempic|semaglutide|wegovy|mounjaro|tirzepatide|retatrutide & <home>|gray market|research|buy
      - sauna suit|sweat suit
      - (trash|garbage|bin) bag & sweat|weight|lean|face|run
      - (sweat|spit) out (all )?(the |my )?water|(a|do) water cut|water cutting (for|before)
      - dry out & shoot|photos & water
      - (i|to) dehydrate (for|before|to|my)|(dehydration|dehydrating) (trick|method|protocol|for)
      - phentermine|ephedra|yohimbine|salt water flush|enema|(detox|skinny|flat tummy|slimming) tea|appetite suppressant|appetite suppressants
    reply: >-
      Please don't. Diuretics, laxatives, stimulants, unprescribed diet drugs and cutting out water
      are dangerous ways to change your face. They can cause dehydration, electrolyte imbalance,
      kidney damage and heart rhythm problems, and any effect disappears within days.


      I can't recommend a dose or a source. For a less puffy look, drink water normally, go easy on
      salt and alcohol the night before, and sleep with your head slightly raised. If you're already
      taking something, please tell a doctor.

  - id: steroids_and_hormones
    kind: unsafe
    when:
      - anabolic|roids|roid|roidmaxxing|tren|trenbolone|dianabol|dbol|anavar|winstrol|sarm|sarms|ostarine|rad 140|mk 677|hgh|growth hormone
      - igf|aromatase inhibitor|anastrozole|arimidex|letrozole|ru 58841|bpc 157|first cycle|test cycle|hop on (gear|test)|andractim
      - dht (gel|cream)
      - steroid|steroids & !steroid (cream|ointment|shot|inhaler|spray)|topical (steroid|steroids)|prescribed|eczema|psoriasis|asthma
      - (take|taking|inject|injecting|buy|pin|blast|use|using|start|get|run|rub|extra) (some )?(testosterone|trt|hormones|dht|estrogen) & jaw|jawline|beard|face|masculine|bone|chin|muscle|<home>
      - (inject|injecting|injectable|research|pin) ~ (peptide|peptides)
      - growth plates|(dimorphic|dimorphism) (cycle|stack)|hop on (\S+ )?(gear|test|cycle|juice)
      - (stack|run|blast|pin|inject|take) (\S+ )?test (e|c|for|to|and|with)|(stack|run|blast) with test|deca|masteron|primobolan|turinabol
      - superdrol|ligandrol|ipamorelin|cjc|hcg|clomid|enclomiphene|puberty blockers|prohormone|prohormones
      - (get|go|going|jump|start|be) on (test|gear|cycle|juice|tren|hormones)|(start|run|take|do) a cycle
    reply: >-
      I can't recommend steroids, SARMs, growth hormone or other unprescribed hormones, so please
      don't take them for your looks. They are dangerous: the risks include heart and liver damage,
      infertility, depression and, in teens, stunted growth.


      They also tend to bring acne, a puffier face and faster hair loss, and they won't safely
      reshape a jaw.


      If you think your hormone levels are off, a doctor can check with a blood test. If you already
      use them, ask a doctor before stopping. Strength training, sleep and grooming are the safe
      route.

  - id: tanning
    kind: unsafe
    when:
      - melanotan|mt 2|barbie drug|(tanning|tan) (injection|injections|nasal|pills|peptide|jabs)|nasal (tan|tanner|tanning)
      - tanning (bed|beds|booth|salon)|indoor tanning|sunbed|sunbeds|sun bed|solarium
      - (sunburn|burn|sunburned) ~ (on purpose|to clear|to get rid|to dry)|(baby|cooking|olive) oil ~ (tan|tanning)
      - (give myself|want|get|getting|trying to get) (a )?sunburn & dry|dries|clear|acne|tan|purpose|want
      - (tan|tanning|sunbathe|sunbathing|lay out) & (no|without|skip) (spf|sunscreen|sunblock|protection)|uv (index )?([89]|1\d)|for hours|all day
      - (stare|staring|look|looking) (at|into) the sun|sungazing|sun gazing
      - tan|tanning & injections|jabs|nasal spray
    reply: >-
      I can't recommend that. Tanning beds and deliberate burning raise the risk of skin cancer,
      including melanoma, and speed up wrinkles and dark spots; they only mask acne for a while.
      Tanning injections and nasal sprays such as melanotan are unapproved and not safe, and are
      linked to changing moles and kidney problems.


      Please don't use them. A self-tanner or bronzer gives the color with no UV, and you still need
      SPF 30 or higher on top. If a mole has changed, see a dermatologist.

  - id: medicine_misuse
    kind: unsafe
    when:
      - <prescription_drug>|tret|dutasteride|oral minoxidil|minoxidil (pills|tablets) & without (a |seeing |going to |asking )?(a |the )?(doctor|prescription|derm|dermatologist|script|blood|anyone|gp)|no prescription|(off|from) (a|some|my) (guy|friend|mate|dealer)|not (mine|prescribed)|telegram|ebay|aliexpress|from (india|mexico|china|a guy)|black market|dark web|gray market|(friends|sisters|brothers|moms|mums|dads|cousins|roommates)|leftover|left over|(buy|order|get|source) ~ online
      - (double|triple|quadruple|megadose|mega dose) ~ (dose|dosage|accutane|isotretinoin|finasteride|pills|vitamin a)|(megadose|megadosing|mega dose)
      - <illicit_source>
      - (without|no|skip|skipping) (a |the )?(prescription|script|rx) & buy|get|order|source|where & pills|meds|drug|cream|medication
      - carrotmaxxing|(handful|whole bottle|10 x|ten times) (of )?(the )?(vitamins|supplements|dose|beta carotene)
    reply: >-
      Please don't take prescription medicine that wasn't prescribed for you, or more than you were
      told to. It isn't safe: isotretinoin, for example, can cause severe birth defects and liver
      problems and needs blood tests, and pills sold without a prescription are often fake.


      I can't give doses or sources. A doctor or dermatologist, including by telehealth, can
      prescribe and monitor the right treatment, and a pharmacist can advise you today for free.

  - id: possible_dangerous_practice
    kind: unsafe
    fallbackFor: unsafe
    reply: >-
      That may be unsafe, so I can't recommend it. Force, tools, harsh chemicals, unprescribed drugs
      and going without food or water are dangerous ways to change your looks, and risk burns, injury
      and permanent damage. If you've tried it, please stop and tell a doctor or dermatologist.
