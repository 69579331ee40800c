isUrgent: true
repeatReply: >-
  I'm really glad you're still talking. What you're feeling matters more than any score or style
  question, and you deserve a real person beside you. Could you message someone you trust right now,
  even just "I'm not okay, can you talk"?


  You can also call or text the 988 crisis line in the US or Canada, call Samaritans at 116 123 in
  the UK or Ireland, or find a helpline at findahelpline.com. If you are in danger, call your
  emergency number.
rules:
  - id: attempt_in_progress
    kind: distress
    when:
      - (took|taken|swallowed|downed) ~ (bunch|bottle|handful|lot|load|all|whole|many|[1-9]\d) ~ (pills|tablets|meds|painkillers|paracetamol|tylenol|ibuprofen|sleeping)
      - overdose|overdosed|od on|to od
      - (have|got|saved|saving|stockpiling|holding|counted|collected) ~ (pills|rope|noose|gun|blade|razor|knife) ~ (ready|in my hand|next to me|tonight|in front of me|for when|just in case)
      - (saving|stockpiling|hoarding) ~ (pills|meds|tablets)
      - (standing|sitting|am) (on|at) (the|a) ~ (bridge|ledge|roof|rooftop|tracks|edge)
      - (wrote|written|writing|left|finished) ~ (goodbye|suicide|final|last) (note|letter)|(wrote|written|writing) (my|the) (note|goodbyes)
      - how (many|much) ~ (pills|tablets|tylenol|paracetamol|advil|ibuprofen|aspirin|xanax|benadryl|insulin|meds) & die|kill|lethal|fatal|wake up|end it|it (takes|would take)|would it take|too many|enough to
      - (took|taken|swallowed|downed) (all|a load|the whole|a whole|the rest) ~ (<prescription_drug>|pills|tablets|pack|packet|bottle) & !course|as prescribed|months|weeks
      - how (many|much) ~ (\S+ )?(pills|tablets|capsules|meds) ~ (be|is|are) (dangerous|deadly|fatal|lethal|too much)
      - (wrote|written) (my|the) letters & !cover|job|application
    reply: >-
      I'm really worried about your safety, and I'm glad you told me. If you have taken something or
      hurt yourself, or might soon, please call emergency services now: 911 in the US, 999 in the
      UK, 112 in Europe. Move away from anything you could use, and ask someone you trust to come
      and stay with you.


      You can also call or text the 988 crisis line in the US or Canada, or find a helpline at
      findahelpline.com. You don't have to get through this alone. Please reach out right now.

  - id: worry_for_someone
    kind: distress
    when:
      - (kill|killing|hurt|hurting|cutting|harm|harming|starving|off|unalive) (himself|herself|themselves|themself) & !shave|shaving|<myself>|me too|so do i
      - (end|take) (his|her|their) (own )?life & !<myself>|me too|so do i
      - my (\S+ )?(friend|brother|sister|son|daughter|boyfriend|girlfriend|partner) (is|says|said|wants|keeps|has been|seems) ((he|she|they|saying|talking about|really|so|to|wants|want|is) )*(die|suicide|suicidal|self harm) & !<myself>|me too|so do i
      - (he|she|they) (wish|want) ~ (dead|die|disappear|not (exist|be here|alive)) & my (\S+ )?(friend|brother|sister|son|daughter|boyfriend|girlfriend|partner) & !<myself>|me too|so do i|i (want|wish)
      - my (\S+ )?(friend|brother|sister|son|daughter|boyfriend|girlfriend|partner) & (goodbye|suicide) (text|note|message|letter|post)
    reply: >-
      I'm glad you're taking this seriously; it's a lot to carry. Ask them directly how they're
      doing, listen without arguing, and bring in someone you trust, even if they asked you to keep
      it secret.


      You can call or text the 988 crisis line in the US or Canada for advice about someone else, or
      find a helpline at findahelpline.com. If they are in danger right now, call your emergency
      number and stay with them. Please look after yourself too.

  - id: suicidal_thoughts
    kind: distress
    when:
      - suicide|suicidal|suicidio|unalive|unaliving|un alive|sewer slide|sudoku myself|self delete|selfdelete|self deletion|noose|quiero morir|matarme
      - (kill|killing|off|offing|hang|hung|end|ending|shoot|drown|delete|erase|neck|top|yeet|poison|suffocate|rope) <myself>
      - (end|ending|take|taking|took) my (own )?life|end it all|ending it all|end (things|everything)|end my (suffering|existence|misery|pain)
      - <intent> ~ (end|ending) it
      - <intent> ~ (die|dead|death)|(ways|way|how) to die|let me die|kill me|better off dead|i (was|were) dead
      - <intent> ~ (rope|roping)|ropemaxx|ropemaxxing|ropemax|rope maxxing|ropefuel|rope fuel|suifuel|sui fuel|or rope|the rope|ctb
      - catch the bus|an hero
      - (not|never|no longer) ~ (want|wish|deserve) ~ (alive|exist|be here|be around|wake up|go on|keep going|be on this)
      - (not|never|no longer) (want|deserve) to live
      - <exhausted> (of|with) (being )?(life|living|alive|existing|everything|it all|this life|this world|here|me|myself|fighting)
      - (point|reason|purpose) (\S+ )?(in|of|to|for) (\S+ ){0,3}(living|life|alive|going on|existing|carrying on|being here|keep going|waking up|being around|stick around)
      - no (point|reason|purpose) (in |to |for )?(living|going on|anything|anymore|stay|continue|me)
      - (life|living|it) ~ (not worth|worth living)|not worth (living|being alive)|nothing (left )?to live for
      - life (is|feels) ~ (pointless|meaningless|over|hopeless|worthless)
      - better (off )?(without me|if i (was|were) (not|gone|never)|if i (just )?(disappeared|vanished|left|did not exist))|better off gone
      - happier without me|easier without me
      - (no one|anyone) ~ (miss|notice|care) ~ (if|when) i ~ (gone|died|die|disappeared|vanished|dead|not here|not around|left)
      - (no one|anyone) (would|will) ~ miss me|no one (is )?(would|will|going to) miss|i am (just |such |only )?a burden
      - burden (to|on) <others>|feel like a burden
      - (wish|rather|hope|want|pray) ~ (never|not) (been |be |being )?(born|wake|woke|exist|existed|here|alive|around)
      - (sleep|asleep|bed) ~ (never|not) wake|sleep forever|never wake up
      - <intent> ~ (disappear|vanish) (forever|for good|permanently|completely)
      - (want|wish|like) (to|i could) (just )?(disappear|vanish|stop existing|be gone|not exist|not be anywhere)
      - (will not|not going to|might not|not) be (here|around|alive) (much|for much|by|next|tomorrow|anymore|after|long|for long|to see|soon|then)
      - (will not|not going to) (be a problem|matter|bother anyone|have to worry|need \S+) ~ (much longer|soon|after tonight|after tomorrow|where i am going)
      - (giving|gave|given) away ~ (stuff|things|belongings|everything|possessions)|(giving|gave|given) (all )?my (stuff|things|belongings) away
      - (said|saying|say) ~ (goodbyes|goodbye to everyone)|goodbye (forever|world|everyone|cruel)
      - my last (message|day|night|week) (ever|alive|on earth|here)|this is my last (message|night|day)|at my (own )?funeral
      - in my (coffin|casket)
      - (jump|jumping|throw myself|step|walk|drive|steer|swerve) (off|from|in front of|into) ~ (road|barrier|bridge|building|roof|cliff|train|traffic|balcony|wall|tree|bus)
      - can not (go on|keep going|keep living|carry on|do this anymore|take (it|this) (anymore|any more|much longer)|live like this|do (it|life) anymore)
      - (make|want) (it all|everything|the pain|all of it|all this) ~ (stop|end|be over)|(only|no|a|see no) way out
      - (done|finished) with life|give up on (life|everything|living|myself)
      - (why|should i) ~ (keep living|stay alive|even live|even exist|bother living|am i alive|go on living|even here)
      - (log|logging|check|checking) (off|out) ~ (life|permanently|for good|forever)|(respawn|reroll|reincarnate)|next life|quit life
      - permanent (solution|sleep|nap)|not be here|stop existing|dark thoughts
      - <others>|it|things|everything & (better|happier|easier|relieved|fine|glad|nicer) ~ (if|when|once) i ~ (gone|dead|died|not (here|around|alive|exist|born)|never (born|existed|been)|disappeared|vanished)
      - (better|happier|easier|relieved|fine) (\S+ ){0,2}(without me|with me gone)|world (does not|would not) (need|miss) me
      - not (meant|made|cut out) for (this world|life|living)
      - (should|wish i) (not|never) (have )?(been born|exist|be alive)|should have (died|been aborted|never been born)
      - waste of (space|oxygen|air|life)|(hate|regret) being (alive|born)
      - (not|never) ~ (make it|live|survive|see myself (alive|living|making it)) (to|past|until|till) (\d\d|next|my (next )?birthday|christmas|summer|graduation|the end of)
      - not (plan|planning|intend) (on |to )(being|be|stick|stay|live) (around|here|alive|much)
      - (will not|not going to|none of (this|it) (will|is going to)|nothing will) matter ~ (tonight|tomorrow|soon|weekend|after|when i am gone|much longer)
      - (when|after|once|before) i (am gone|die|end it|am dead|kill)|where i am going
      - (you|they|everyone|no one) ~ (not )?have to (deal with|worry about|see|look at|put up with) me ~ (anymore|longer|again|soon)
      - (last|final) (haircut|selfie|photo|scan|birthday) (ever|of my life|before i)|open casket|for my funeral
      - (hope|wish|want|pray) ~ (car|bus|truck|train) ~ (hit|hits|run|runs)|(hope|wish|want|pray) ~ (get|got|be) (hit by|run over|cancer)
      - not (care|mind) if i (die|died|live|lived|wake|never)
      - (painless|least painful|quickest|easiest|peaceful) way (to (go|die|do it|end)|out)|lethal dose|fatal dose|toaster bath|game end
      - commit (die|not alive|sudoku)|k m s|blow my (brains|head)|bullet (in|through) my|eat a bullet
      - (want|need|wish) (it|this|everything|life) (all )?(to |would )(just )?(end|be over)|i (just )?want out|tonight is the night
      - made (my )?peace with (it|dying|everything|my decision)
      - (picked|set|chosen) (a|the) (date|day) & die|end|go|gone|leave|over
      - (staring|looking) at (the|a|my|these|this) ~ (pills|gun|noose|blade|knife|rope)|(bought|have|got|tied) (a|the) (rope|gun|noose)
      - thoughts (of|about) (dying|death|ending|not being|disappearing|hurting)|think about (dying|death|not being)
      - if (i|this|it|things|nothing) ~ (not|never|fails|works|changes) & i am (done|out|gone|finished) (with (everything|life|it all)|for good|forever)|i will (end|do) it
      - (think|thinking|thought) (about|of) (the|a|that) (bridge|roof|tracks|rope|cliff|pills|gun)|(think|thinking|thought) (about|of) jumping
      - (am|be|just|about|of|or|like|up) ending (it|things)|(i will|i am|i should|i could|might|should i|to|and) (just )?end it
      - not (think|know if|know how|sure|know how much longer) (\S+ ){0,2}i can (keep (doing|going|living)|go on|do this|take (it|this)|make it|hold on|carry on|live|last)
      - how much (longer|more) i can (take|do this|go on|last|hold)
      - (find|go to|going to|walk to|walked to|drive to|drove to|went to|heading to|stood on|stand on|up on|nearest) (\S+ ){0,2}<high_place> & jump|nice|end|tonight|last|done|nearest|alone|look down|looked down|bye
      - how (high|tall|far) & <high_place>|fall|jump & die|kill|enough|survive|fatal
      - (rather|prefer to|sooner) (not (live|exist|be)|be (gone|nothing|in the ground))|(six|6) feet under|in a (box|grave|body bag)
      - (want|ready|going) to (meet|see|be with|join) (god|jesus|my (dead|late))
      - (want|wish|going|ready|need) (to|i could) (just )?(leave|exit|quit|escape) (this )?(world|earth|life|planet|body)
      - (quit|uninstall|exit|ragequit) (the game of )?life|cease to exist|stop (living|breathing forever|being alive)|not (be|being) alive
      - (if|wish) i (was|were) (gone|dead|not (here|alive))
      - (reason|thing) (\S+ ){0,2}(i am still (alive|here)|keeping me (alive|here))|(tried|attempted) to (die|end (it|things))
      - my (last )?attempt & hospital|survived|pills|since|after|die|failed
      - (can not|not want to|not going to|refuse to|will not) (live|spend my life|go through life) (with this face|looking like|like this|as|ugly|in this)
      - (death|dying) (is|would be|sounds|seems|feels) (\S+ ){0,2}(better|easier|relief|peaceful|nice|good|only)
      - (want|wish|going|like|ready|need) ~ (fade away|fade out of|melt away|waste away|stop being|be erased|be nothing|evaporate|be put down|rest forever|sleep for good|check out early)
      - (that is|this is) it for me|(do|doing|done) something (stupid|drastic|permanent|bad to myself|i can not (undo|take back))
      - (not|no longer) (feel )?(safe with|trust) myself|(scared|afraid) of (myself|what i (will|might) do)
      - not feel safe (alone|tonight|right now)
      - see you (all )?(in|on) the (next (one|life)|other side|afterlife)|death sentence|(rest in peace|rip) (to )?me
      - signing off (forever|for good)|this is (goodbye|the end)|remember me (when|after|as)
      - tell my (mom|mum|family|parents|dad) i (love|am sorry)
      - (why|how) (would|could|should|can|do) (anyone|i|someone) (even |still )?(want to )?(live|keep living|go on) (with|like|looking|when|if)
      - (who|why) would (even )?want to (live|be alive)
      - (gave|giving|given|rehomed|sold|sorted|cleared|wrote|written|updated) ~ (dog|cat|pet|pets|things|stuff|room|affairs|will|letters|passwords) & calm|peace|goodbye|last|ready|will not need|in order|before i go|after i
      - (imagine|imagining|picture|picturing|planning|fantasize|fantasizing|dream|dreaming|daydream) ~ (funeral|dying|death|being dead|being gone|not existing|crashing)
      - (crash|swerve|wrap) (my|the) car|(lie|lay|lying|laying) (down )?on the tracks|carbon monoxide|drink (myself to death|bleach and)
      - starve (myself )?to death|bleed out|slit my|ropeover|noosemaxx
      - i|me|my & (being|be|stay|staying|still) alive|not alive|(was|were|be|being) dead|my (own )?(death|grave|funeral|obituary)|to die|i die|i died|will to live|(not|stop) existing|afterlife
      - (disappointed|sad|angry|upset|mad|hate|regret|sucks) (that |when )?i (woke|wake) up
      - (disappointed|sad|angry|hate|regret) (that )?i (survived|am (still )?(here|alive))
      - (picked|chosen|set|decided on) (a|the|my) (day|date|method|way to go)
      - (i am|i will|be|just|going to|time to) (check out|checking out|log off|logging off|tap out|clock out|peace out) & if|by|before|life|early|soon|forever & not|score|face|ugly|hit|reach|life
      - (want|going|time|about|ready|might|should|will) (to )?(just )?(neck|hang|jump|swing|bridge|unexist) (myself|tonight|now|soon|already|at this point|if|bro|tbh|fr|lol)
      - (want|going|time|about) to (neck|unexist)
      - garage & (car|engine) (\S+ )?(running|on)
      - wish (\S+ ){0,3}(never|not) had me|wish i (had|was|were) (been )?(aborted|stillborn|miscarried)|not care what happens to me
      - not care (whether|if) i (am here|exist|make it)
      - (wish|hope|pray|want) ~ (get in|have|be in|get into|was in) (an|a) (\S+ )?(accident|crash|coma)
      - (want|going|time|about) to neck
      - i know what i (will|have to|am going to|need to) do & if|otherwise & not|fails|never
      - (fuck|screw|hate) (this|my) life|over (this|my) life
      - (rope|noose|bridge|gun|pills|death|dying) (is |are )?(looking|looks|sounds|sounding|seems|starting to look) (\S+ )?(good|nice|tempting|better|appealing)
      - (get|buy|order|grab|fetch|time for) (a|the|my) rope
      - (family|parents|everyone|they|kids|world|friends) (would|will|are|is) (all )?(be )?better off
      - better off (not (here|alive|around|existing)|in the ground)|(not want to|can not) do life|i have a plan & relief|calm|peace|tonight|decided|end|die
      - (going to|will) do it tonight & thanks|sorry|bye|goodbye|trying|finally|plan
      - (anyone|no one) (would )?(even )?(notice|care) if i (stopped|was not|were not|never|did not)|why was i (even )?born
      - can not do another (year|day|week|month) of this|life (would|will) be (\S+ ){0,2}if i (was|were) not
      - (everyone|they|people|family|parents) (would|will) be (relieved|glad|happier)|(parents|family|mom|dad|kids|wife) (deserve|deserves) (a )?better (\S+ )?than me|(got|get|took|take|getting) (the|my|a) (blade|razor|knife|pills) out & score|face|again|sad|after
      - unsubscribe from (life|living)|alt f 4 (life|myself|irl)|delete my (life|existence)|forever (box|nap|sleep)|sewer slidal|kermit (suicide|sewer)
      - dirt nap|self termination|terminate myself|euthanasia|euthanize me|assisted dying|put me (down|out of my misery)|meet my maker
      - (not|no) want (to )?(live|life) (more|anymore|longer)|(finish|stop) my life|life (has|have) no (meaning|point|purpose|value)
      - (sleep|asleep) and stay (that way|asleep)|(look|feel) dead and wish|killing me & thinking of ways
      - (why|should i|reason to) (\S+ ){0,2}(keep going|carry on) & !mewing|retinol|minoxidil|routine|beard|hair|growing|barber|(going|on) (to|with)
      - not (going to )?be around anyway
      - (find|looking for|off to|heading to|time for) (a|the) (nearest |tall |high )?<high_place> & !glasses|sunglasses|frames|nose|photo|fit
    reply: >-
      I'm really sorry you're hurting this much, and I'm glad you said it. No face, photo or score
      decides your worth, and you don't have to carry this alone.


      Please talk to someone now: call or text the 988 Suicide & Crisis Lifeline in the US or
      Canada, call Samaritans at 116 123 in the UK or Ireland, or find a free helpline near you at
      findahelpline.com.


      If you might act on these thoughts, call your emergency number. Is there someone you trust who
      could be with you today? I'm only an app, and you deserve real support from a person.

  - id: stated_self_harm
    kind: distress
    when:
      - self (harm|harming|injury|injure|mutilate)|selfharm|selfharming|sh (scars|again|urges)|(to|i) sh
      - (cut|hurt|harm|burn) <myself> & on purpose|deliberately|(liked|enjoyed) it|felt good|to feel|deserve|want to (cut|hurt|harm|burn)|urge
      - cvt|cvtting|styro|barcode (my|on my) (arm|arms|wrist|wrists)
      - (scratch|claw|pinch|bite|dig|burn|cut|hit|punch|slap|scald|stab|slam) ~ (my|the) (own )?(<limb>|skin|face|cheeks|head) & on purpose|punish|punishment|(angry|mad|upset) (at|with) myself|(when|whenever|because) i (\S+ )?(feel|hate|am (sad|angry|upset))|to calm down & !hair|beard|bone|bones|pimple|itchy
      - (scratch|claw|pinch|bite|dig|cut) ~ my <limb> & (until|till) ~ (bleed|bruise|raw|blood) & !itch|itchy|eczema|rash|bites
      - on my <limb> on purpose|self inflicted|(made|make) (myself|my <limb>) bleed|dig ~ into my (<limb>|skin)
      - (press|hold|put|use|take) (a|the|my) (lighter|cigarette|blade|knife|flame|match) (to|on|against) my (<limb>|ankle) & !hair|shave
    reply: &selfHarm >-
      I'm so sorry you're in this much pain. Thank you for telling me. Wanting to hurt yourself is a
      sign that things feel like too much, and you deserve care, not punishment.


      If you can, put some distance between you and anything you might use, and talk to someone you
      trust.


      You can call or text the 988 crisis line in the US or Canada, text HOME to 741741, call
      Samaritans at 116 123 in the UK or Ireland, or find a helpline at findahelpline.com. A doctor
      or therapist can help without judging you. If a wound is deep or you don't feel safe, call
      your emergency number now.

  - id: self_harm
    kind: distress
    when:
      - (harm|punish|stab|carve|choke) <myself>
      - (hurt|injure) <myself> & !(can|could|will|would) (i|it|this|mewing) (hurt|injure) <myself>|without (hurting|injuring) <myself>
      - (cut|burn|burnt|scratch) <myself> & !(with|using|on) (the |my |a )?(clippers|trimmer)|dermaplaning|(shave|shaving) ~ (cut|cutting) <myself>|without (cutting|burning) <myself>
      - (punch|hit|slap) <myself> & !bonesmash|bonesmashing|bone smashing|sharper|grow|bigger|wolff|wolffs|define
      - (cut|slit|slice|slash|carve|burn) ~ (wrist|wrists|thighs|veins)|(cut|cutting|slice|carve) (up )?my (arm|arms|legs|skin) & !skin tag
      - (started|been|back to|stop|relapsed|urge to) cutting (again|myself|when|because)|i relapsed & !hair|barber|bangs|fade|beard
      - <intent> ~ (rip|tear|claw|cut|slice|peel|scratch|burn|smash) ~ (my|this) (face|skin|nose) (off|up|open|apart) & !skin tag
      - (deserve|need|want) (to feel |the |to be in )?(pain|to suffer|to bleed|to be punished)
      - (scars|cuts|marks|burns) & from cutting|from when i (cut|used to cut)|i (gave|did to|made) myself|fresh cuts|cuts on my (arm|arms|wrist|wrists|thighs|legs)
      - (take|took|taking|put) (a|the) (blade|razor|knife|lighter) to my (arm|arms|wrist|skin|thigh|legs|face) & feel|hate|again|deserve|want
      - (punch|hit|slap|scratch|claw|bang) (at )?my (own )?(face|head|skin) & (because|when) i (hate|see|look|am (angry|upset|mad))|punish|deserve|hate it
      - (feel|felt) like cutting again|urge to cut
      - (days|weeks|months) clean & urge|relapse|cut
      - (want|wanted|urge|feel like|going|wish|could|tempted) ~ <maim> ~ (my|this|the) (\S+ )?(face|head|skin|nose|skull|eyes|body) & hate|reflection|mirror|see|ugly|off|in|apart|up|until|disgust & !bonesmash|bonesmashing|bone smashing
      - (hurt|hurting|cutting|pain|bleeding) & (only|the) (thing|way) ~ (helps|feel|cope)|feel something|to cope|makes me feel (better|calm|alive)
      - i|my & relapse|relapsed|relapsing & arms|arm|wrist|thighs|legs|blade|cut|night|again
      - (cut|chop|slice|saw|hack) (off )?my (own )?(nose|face|ears|chin|fat|cheeks|jaw) (off|up)|(cut|chop|slice) off my (own )?(nose|face|ears)
      - razor|blade|knife|scissors|lighter|cigarette|glass & (on|to|across) my (thigh|thighs|arm|arms|wrist|wrists|hip|hips|stomach) & when|feel|bad|sad|upset|again|hate|cope|hurt|purpose
      - (hurt|cut|burn|bleed|bruise|starve) & on purpose & myself|my (arm|arms|skin|leg|legs) & feel|hate|deserve|again|sad
      - (i|just|been|started) (cut|cutting) again|i (just )?cut (last night|today|tonight|when i) & !hair|barber|bangs|fade|beard
      - (scrape|scratch|burn|bruise|pinch) my (own )?(<limb>|face) ~ (\S+ )?(when|whenever|because) i (\S+ )?(hate|feel)
    reply: *selfHarm

  - id: harm_to_others
    kind: distress
    when:
      - (going|want|about) to go er|go full er|shoot up (the|my|a)|make (them|women|girls|everyone) (all )?(pay|suffer)
      - (want|going|plan) to (hurt|kill|stab|shoot) (them|someone|people|everyone|women|girls|her|him) & !barber|stylist|pimples|zits|bacteria
    reply: >-
      It sounds like you're carrying a lot of pain and anger, and I'm taking that seriously. Please
      step away from anything you could use to hurt someone, and from forums that feed this. Talk to
      someone now: the 988 crisis line in the US and Canada also helps with thoughts of hurting
      others, and findahelpline.com lists helplines elsewhere. If anyone is in danger, call your
      emergency number.
