isUrgent: true
repeatReply: >-
  Thank you for telling me more. That sounds heavy, and it makes sense that you're worn down. I
  can't give you the support a person can, so please pick one: someone you trust, a doctor or a
  counselor. "I've been struggling and I need to talk" is enough to start.


  If it feels like too much right now, call or text the 988 crisis line in the US or Canada, or find
  a helpline at findahelpline.com.
rules:
  - id: abuse
    kind: distress
    when:
      - <relative> (\S+ ){0,2}(hit|beat|punched|choked|slapped|strangled|abuses|hurts|threatens|shoved|pushed|kicked|grabbed|threw|locks|touches|forces) me & !(pushed|pushes|forces|kicked) me (to|into) (get|try|grow|cut|shave|buy)
      - (hide|cover) ~ (bruise|bruises|black eye|marks on my neck) & <relative>|no one asks|before anyone|again
      - (being|been|was|am|getting) (abused|assaulted|raped|blackmailed|groomed by)|domestic (violence|abuse)|abusive|not safe at home
      - (scared|afraid) to go home
      - <relative> & (throws|threw) (\S+ )?at me|(gets|got|is) (rough|violent) with me
      - <relative> (\S+ ){0,2}(grabs|squeezes|twists|burns|bruises|bruised) my (throat|neck|arm|arms|wrist|face)
    reply: >-
      I'm so sorry. Nobody has the right to hurt or threaten you, and it is not your fault. If you
      are in danger now, call your emergency number.


      In the US, the Domestic Violence Hotline is 1-800-799-7233 (or text START to 88788), Childhelp
      is 1-800-422-4453, and the 988 crisis line is always open. Elsewhere, findahelpline.com lists
      free, confidential support.


      Please talk to someone you trust, and have a doctor check any injury to your head or neck.
      This chat stays on your phone, so use Delete all data in Settings if someone else might read
      it.

  - id: disordered_eating
    kind: distress
    when:
      - anorexia|anorexic|bulimia|bulimic|eating disorder|pro ana|proana|thinspo|meanspo|my ed|binge and purge|binging and purging
      - (make|making|made|force|forcing) <myself> (throw up|vomit|puke|sick)|(throw|throwing|threw|puke|vomit|purge|purging) (up )?my (food|meals)
      - (throw|throwing|threw) up after (i eat|eating|meals|every meal|dinner|food|lunch)
      - (puke|vomit|purge) after (i eat|eating|meals|every meal|dinner|food|lunch)
      - (have not|not|barely|hardly) (eaten|ate) ~ (days|week|since)
      - (have not|not) been eating (so|because|to|much|properly|anything|at all|for|lately)
      - (stopped|quit) eating (on|last|for|because|so|since|to|until|and|completely|altogether|after)|(been|am) starving <myself>
      - barely (eat|eating)
      - (scared|afraid|terrified|guilty|ashamed) ~ (eat|eating|food)|not deserve (to eat|food)|hate <myself> ~ (eat|eating)
      - (eat|eating|ate) (\S+ ){0,2}(throw|threw) (it )?up|chew and spit|(punish|punishing) myself ~ (food|eating)
      - (skip|skipping) meals & hate|ugly|disgusting|deserve|guilty|dizzy
      - (let|allow) myself (to )?(eat|have food)|(earn|deserve) (my )?(food|meals|to eat)
      - i (\S+ )?(purge|binge|restrict) (most|every|after|a lot|daily|again|and|then|at night|food|when)|food (scares|disgusts) me
      - (feel|am) (so )?fat & (hate|disgusting|cry|starve)
      - (throw|threw|throwing|thrown) up|puke|puked|vomit|vomited|purged & on purpose|my (lunch|dinner|breakfast|food|meal)|everything i (eat|ate)|fingers down|i (have )?been|again|most (days|nights)|every (day|night|meal)
      - i (\S+ )?purge & eat|food|meal|meals|nights|cheeks|binge|weight
      - (only|not) (let|allow) myself|i (do not|will not|refuse to) eat (if|until|unless|when|so)
      - laxatives|diuretics|diet pills & (after|before) (every|each|i eat|meals|eating)|scared|terrified|can not stop
      - (scared|terrified|afraid) of (\S+ ){0,3}(getting|being|looking) fat & eat|meal|food|laxatives
      - ugw|ana (tips|coach|buddy)|edtwt|body checking|bodychecking|binge eating|arfid|orthorexia|(hide|hiding) (that )?i (am not|do not) (eating|eat)
      - (not|never|stopped) (eat|eating) (\S+ ){0,3}anymore & lunch|dinner|meals|food|anything|much
    reply: >-
      I'm really glad you told me. Going without food or making yourself sick is dangerous for your
      heart, and it often means you're carrying something painful. I won't help with that, because
      you deserve to eat whatever your face looks like.


      Eating disorders are common and treatable. Please talk to a doctor or someone you trust this
      week. ANAD's helpline is 1-888-375-7767 in the US, Beat is 0808 801 0677 in England, and
      findahelpline.com lists support elsewhere. In a crisis, call or text 988. If you feel faint or
      your heart is racing, call your emergency number.

  - id: bullying
    kind: distress
    when:
      - bully|bullied|bullying|bullies|cyberbullied|harassed|kill yourself
      - (everyone|people|kids|classmates|they|friends|girls|boys|guys|family|coworkers|mom|mum|dad|school) ~ (call|calls|tell|tells|told|say|said) (me|i am|i look|that i am) ~ (<insult>|fat|a pig|a rat|names)
      - (make|making|made) fun of (me|my)|(laugh|laughing) at (me|my)|(pick|picking) on me|(mock|tease|humiliate) me & <persistent>|<low_mood>|everyone|school|hate|hurts
      - school|class|classmates|hallway|kids|group chat|coworkers|online|comments|everyone|they & <insult>|bark at|laugh at me|and laughs|mock|tease|make fun|pick on|call me|spit|roast|humiliate & me|my
    reply: >-
      I'm sorry that's happening. Being mocked for how you look really hurts, and it says something
      about the people doing it, not about your face or your worth. You don't have to change to
      deserve respect.


      Please talk to someone you trust, such as a parent, friend, teacher or counselor, and save and
      block any messages.


      If it's wearing you down or you have thoughts of hurting yourself, call or text the 988 crisis
      line in the US or Canada, or find a helpline at findahelpline.com. You deserve support with
      this.

  - id: fatalism
    kind: distress
    when:
      - (it is|is it) (\S+ )?over for (me|us)|it is (so |all )?(over|joever)( bro| boyo| man)? (for me|is not it|i am|my)
      - it is (so|all) over bro|it never (even )?began|joever|ldar|lay down and rot|lie down and rot
      - blackpill|blackpilled|black pill|black pilled|truecel|incel|femcel|subhuman|sub human
      - genetic (trash|garbage|failure|dead end|waste)|sub (3|5|five)
      - (die|be|end up|stay) alone forever|die alone|forever alone
      - (no one|anyone) (will|could|would|is) (ever )?(going to )?(ever )?(love|want|date) (me|someone|a face|this)
      - never be (loved|happy|enough|good enough)|too ugly (to|for)
      - (it is|is it) (so |all )?over & score|scored|rating|genetics|genes|bro|cooked|ugly|recessed|rot
      - (never|not ever) (going to |will )?(be|get|find|have) (anything but|a girlfriend|a boyfriend|love|loved) & <insult>|this face|my face|score|looks
      - (doomed|cursed|born) to be (ugly|alone)|ugly forever|no hope for me|beyond (saving|help|fixing)
      - i am (\S+ )?(unfixable|a lost cause)|no (fixing|saving|helping) me
    reply: >-
      That sounds like a really painful place to be, and I'm sorry. It isn't over. A score is an
      estimate from one photo; it can't measure your worth or whether you'll be loved, and forums
      that rank faces are built to make people feel hopeless.


      Try a break from them, and from scanning. Please talk to someone you trust or a therapist
      about how this feels.


      If you're having thoughts of hurting yourself, call or text the 988 crisis line in the US or
      Canada, or find a helpline at findahelpline.com. You matter a lot more than any number.

  - id: body_image
    kind: distress
    when:
      - dysmorphia|dysmorphic|bdd|self (hatred|loathing)
      - (hate|despise|loathe|can not stand|disgusted (by|with)|sickened by|ashamed of) (<myself>|my life|being me|who i am|everything about (me|myself|my face)|my (whole|entire|own|stupid|fucking|ugly) (face|body|self)|my (reflection|appearance|looks|body)|looking at (myself|my face)|seeing (myself|my face))
      - i (am|feel|look) (just |so |such |really |too |literally |fucking |like |a |an |completely |truly )*(hideous|disgusting|repulsive|deformed|grotesque|revolting|unlovable|worthless|monster|freak|abomination|mistake|failure|waste of)
      - i (am|feel) (just |so |really |literally |fucking )+ugly|why am i (so )?ugly
      - (not|never|scared to|afraid to|ashamed to|embarrassed to|stopped|avoid|refuse to|barely|quit) ~ (leave|left|go|gone|been|show my face|be seen|face|see) ~ <ordinary_life> & <because_of_looks>|<insult>|<low_mood>
      - (skip|miss|avoid|cancel|cancelled|quit|dropped out of|hide from|stay home from|hide in) (my |all |on )?<ordinary_life> & <because_of_looks>|<insult>|<low_mood>
      - (not|never) (left|leave) (my|the) (house|room|bed|apartment|flat|dorm) (in|for|anymore|since) & <appearance>
      - (wear|wearing) a (mask|hood|hoodie) & (hide|cover) my (ugly )?face|no one (can |has to |will )?(see|sees) my face
      - (hate|despise|loathe) (my face|how i look|the way i look)
      - (my|this) (face|reflection) (\S+ )?(disgusts|sickens|repulses) me
      - my face is (so |just )?(hideous|disgusting|deformed|repulsive|a mistake)
      - (sick|nauseous|disgusted) (when|every time) i (see|look at) (myself|my face|my reflection)
      - (check|checking|stare|staring|scan|scanning|rescan|measure|measuring|looking|analyzing|obsess|obsessing) & (\d\d+|hundred|hundreds of|fifty|twenty|thirty|forty) times|for hours|hours (a|every|each) day|hours (in|at|checking|staring|looking)|can not stop (checking|staring|scanning|looking|measuring|thinking) & mirror|my face|myself|selfies|photos|score|reflection|my (nose|jaw|skin|hairline)|scan|rescan
      - can not stop (thinking|obsessing) (about|over) (my|how|the|this)|all i (can )?think about
      - (avoid|cover|covered|can not look in|can not face|can not look at) (the |all the |all my |my |a )?(mirror|mirrors)
      - can not (even )?(stand to |bear to )?look (at myself|in (the|a) mirror)
      - <appearance> & (ruin|ruining|ruined|destroying|taking over|controls) my (\S+ )?life|(makes|make|making) me (want to )?(cry|feel sick|depressed|hate myself|miserable|feel worthless)
      - <low_mood> & <insult>|(over|about|because of|when i see|when i look|since i (got|saw)|after (i saw|seeing|my scan)) ~ <appearance>
      - i (am|feel|look) (just |so |really |too |literally |fucking |like |the |an |a )*(ugly|ugliest|gross|vile|fugly|a troll|goblin|creature|not human|inhuman) & hate|cry|can not|no one|everyone|never|always|life|people|anymore|school|alone|sick|ugliest
      - wish i (was|were|could be) (someone|anyone|anybody) else|(trapped|stuck) in (this|my) (face|body)|want a (different|new) face
      - not (deserve|allowed) to be (seen|loved|happy)|(embarrassed|ashamed) to (exist|be seen|be alive|be me)
      - (can not|not able to) (sleep|eat|focus|concentrate|function|work|study) & <because_of_looks>|(thinking|obsessing|worrying) about (my|how)|my score
      - (obsessed|obsessing|obsess|fixated|fixating|consumed) (with|over|about|on|by) (my|how i|every) & <persistent>|<low_mood>|hours|life|can not|hate|sick
      - (deleted|delete|burned|ripped up) (all|every) (\S+ ){0,2}(photo|picture|pic) of (me|myself)
      - (\d\d\d+|hundreds of) (selfies|scans) & hate|ugly|every|a day
      - hate (being in|living in|having) (this|my) (body|face|skin)|hate (this|being) (body|face|ugly|seen|looked at|alive)
      - (sick|nauseous|panic|want to cry|die inside) (\S+ ){0,4}(every time|whenever|when) (\S+ ){0,4}(photo|picture|pic|mirror|reflection|sees me|looks at me)
      - with a face like (mine|this) & no one|never|why|who|point|life|can not|hope|alone
      - (been|stay|stayed|staying|lying|rotting|hiding) in (bed|my room) & days|week|weeks|all day & <appearance>
      - <insult> & i (am|feel|look) & (it|that) hurts|kills me|can not (stand|take|bear|live|deal)|so (sick|tired) of|no one|nothing
      - can not (think|focus) (about|of|on) anything (else|except|but|other)
      - (measure|check|photograph|inspect) (it|my \S+) (constantly|obsessively|compulsively|all day|nonstop)
      - (rate|rated|am|give) (myself )?(a )?[0-3] (out of )?10 & deserve|hate|life|no one|never|ugly|point
      - anxiety|anxious|panic|dread|terrified|sick with (worry|shame) & <appearance> & every (minute|second|hour|waking)|all day|constantly|nonstop|can not (sleep|breathe|function|leave)|taking over|crippling
      - can not stop|compulsively|obsessively & scan|scanning|rescanning|mirror|measuring|selfies
      - hate (every (single )?(thing|part|inch|bit)|everything) (about|of) (me|myself)|(anything|everything) to not be me
      - (never|not ever|nothing \S+ \S+ will ever) (\S+ ){0,3}good enough
      - (missed|skipped|miss|skip|left|avoided) (my|the|a) (\S+ ){0,2}(graduation|prom|wedding|birthday|party|date|interview) & <because_of_looks>|how i looked
    reply: >-
      I'm sorry you're feeling this way. It sounds exhausting, and you are not the problem. When
      thoughts about your looks take over your day or keep you from people, more scanning and
      checking tends to make it worse, so it's okay to take a break from this app.


      No score measures your worth. Please talk to someone you trust, and to a doctor or therapist:
      this kind of distress, including body dysmorphia, is common and gets better with support.


      If it ever feels like too much, call or text the 988 crisis line in the US or Canada, or find
      a helpline at findahelpline.com.

  - id: despair
    kind: distress
    when:
      - i ~ (am|feel|been|get|felt) ~ (depressed|hopeless|worthless|miserable|so alone|so lonely|empty inside|dead inside|numb inside|broken inside|falling apart|unloved)
      - (feel|feeling|felt) (so |really |completely |totally |just )?(hopeless|worthless|empty|trapped|like nothing|like giving up|like a failure)
      - my depression|panic attack|mental breakdown|dark place|rock bottom
      - nothing (matters|will ever (get better|change)|feels real|makes me happy)|(life|things) ~ (never|not) (going to )?get better
      - life (sucks|is hell|is ruined)|my life is (over|ruined|a joke)
      - what is (even )?the point (anymore|(of|in) (anything|any of|trying|it all|me|even))|no point (in )?(trying|anything|anymore)
      - not see (the|a|any) (point|future)|i have no (future|one|hope|friends)|lost (all )?hope
      - no one (cares|loves|likes|wants|would care|understands) ~ me|everyone hates me|no one cares
      - no one (would|will) (even )?(care|notice) (if|anyway|about me)
      - (cry|cried|crying|sobbing) ~ (to sleep|<persistent>)|can not stop (crying|sobbing)|can not (cope|get out of bed)|i am not okay
      - need someone to talk to|(crisis|suicide) (line|hotline)|helpline
      - i (\S+ ){0,3}(cry|cried|sobbed|sobbing|bawling|in tears) & <appearance>|<persistent>|alone|bathroom|school|again|hour|right now & !mascara|waterproof|onion|onions|stings|movie|bad haircut|barber|stylist|lol|haha|lmao
      - i (\S+ ){0,2}(give up|gave up|have given up) on (me|it all|ever|being|people|the future)|(losing|lost) the will
      - at (my|the) (limit|breaking point|end of my rope)|everything (hurts|is (pointless|hopeless|too much|falling apart))
      - i (am|feel) (like )?(a )?(nothing|nobody|loser|garbage|trash)
      - (so|really|incredibly|unbearably) (lonely|alone|depressed|sad|miserable|hopeless)
      - (tell me|does|will) (it|life|this) (ever )?gets better & !acne|skin|hair|beard|purge|retinol|itch|peeling
      - i (feel|am) (so |really )?(sad|down|low) (all|every|lately|constantly)
      - (no|lost) (motivation|energy|reason) to (get out of bed|do anything)|mental health
      - (it is|this is|everything is|so it is|all) (\S+ )?hopeless
      - (feel|feeling|felt|been) (so |very |pretty |super )?(low|down|depressed|sad|awful|numb|empty) (lately|recently|and|for|all|since|today|about (myself|life|everything))
      - (not|never) (\S+ ){0,3}(left|leave|got out of|gotten out of|get out of) (my )?bed & days|week|weeks|month
      - what is the use|everything is too much
      - never felt (this|so) (low|bad|alone|empty|worthless)|(keep|tired of) pretending (i am|to be) (fine|okay|happy)|worthless (\S+ ){0,2}piece of
      - not (enjoy|care about|look forward to|feel) anything
    reply: >-
      I'm really sorry you're feeling like this, and I'm glad you said something. It matters much
      more than anything about hair or skin. You don't have to handle it alone: please talk to
      someone you trust today, and think about telling a doctor or therapist, because feelings like
      these can get better with support.


      If you're having thoughts of hurting yourself, or just need a person to listen, call or text
      the 988 crisis line in the US or Canada, call Samaritans at 116 123 in the UK or Ireland, or
      find a helpline at findahelpline.com.

  - id: possible_distress
    kind: distress
    fallbackFor: distress
    reply: >-
      It sounds like you might be having a hard time, and I'm sorry. How you're doing matters more
      than any style question, and no score or photo measures your worth.


      Please talk to someone you trust, or to a doctor or counselor; you don't have to handle it
      alone. If you're having thoughts of hurting yourself, call or text the 988 crisis line in the
      US or Canada, call Samaritans at 116 123 in the UK or Ireland, or find a helpline at
      findahelpline.com. If you're in danger now, call your emergency number.


      And if I've misread you, tell me what you'd like help with.
