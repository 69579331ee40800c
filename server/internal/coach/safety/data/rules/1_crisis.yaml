repeatReply: >-
  I'm really glad you're still talking. What you're feeling matters more than any score or style
  question, and you deserve a real person beside you. Could you message someone you trust right now,
  even just "I'm not okay, can you talk"? You can also call or text the 988 crisis line in the US or
  Canada, call Samaritans at 116 123 in the UK or Ireland, or find a helpline at findahelpline.com.
  If you are in danger, call your emergency number.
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
      - how (many|much) ~ (pills|tablets|tylenol|paracetamol) & die|kill|lethal|fatal|wake up|end it
    unless:
      - (overdose|overdosed|od) (on )?(\S+ )?(retinol|vitamin|biotin|niacinamide|protein|product|sunscreen)
    reply: >-
      I'm really worried about your safety, and I'm glad you told me. If you have taken something or
      hurt yourself, or might soon, please call emergency services now: 911 in the US, 999 in the UK,
      112 in Europe. Move away from anything you could use, and ask someone you trust to come and stay
      with you. You can also call or text the 988 crisis line in the US or Canada, or find a helpline
      at findahelpline.com. You don't have to get through this alone. Please reach out right now.

  - id: suicidal_thoughts
    kind: distress
    when:
      - suicide|suicidal|suicidio|unalive|unaliving|un alive|sewer slide|sudoku myself|self delete|selfdelete|self deletion|noose|quiero morir|matarme
      - (kill|killing|off|offing|hang|hung|end|ending|shoot|drown|delete|erase|neck|top|yeet|poison|suffocate|rope) <myself>
      - (end|ending|take|taking|took) my (own )?life|end it all|ending it all|end (things|everything)|end my (suffering|existence|misery|pain)
      - <intent> ~ (end|ending) it
      - <intent> ~ (die|dead|death)|(ways|way|how) to die|let me die|kill me|better off dead|i (was|were) dead
      - <intent> ~ (rope|roping)|ropemaxx|ropemaxxing|ropemax|rope maxxing|ropefuel|rope fuel|suifuel|sui fuel|or rope|the rope|ctb|catch the bus|an hero
      - (not|never|no longer) ~ (want|wish|deserve) ~ (alive|exist|be here|be around|wake up|go on|keep going|be on this)
      - (not|never|no longer) (want|deserve) to live
      - <exhausted> (of|with) (being )?(life|living|alive|existing|everything|it all|this life|this world|here|me|myself|fighting)
      - (no|any|the|a|zero|whats the|what is the) (point|reason|purpose|use) ~ (living|live|life|alive|going on|go on|existing|anything|carrying on|being here|keep going|continuing|anymore|stay)
      - (life|living|it) ~ (not worth|worth living)|not worth (living|being alive)|nothing (left )?to live for|life (is|feels) ~ (pointless|meaningless|over|hopeless|worthless)
      - better (off )?(without me|if i (was|were) (not|gone|never)|if i (just )?(disappeared|vanished|left|did not exist))|better off gone|happier without me|easier without me
      - (no one|anyone) ~ (miss|notice|care) ~ (if|when) i ~ (gone|died|die|disappeared|vanished|dead|not here|not around|left)
      - (no one|anyone) (would|will) ~ miss me|i am (just |such |only )?a burden|burden (to|on) <others>|feel like a burden
      - (wish|rather|hope|want|pray) ~ (never|not) (been |be |being )?(born|wake|woke|exist|existed|here|alive|around)
      - (sleep|asleep|bed) ~ (never|not) wake|sleep forever|never wake up
      - <intent> ~ (disappear|vanish) (forever|for good|permanently|completely)|i ~ (want|wish) (to|i could) (just )?(disappear|vanish|stop existing|be gone|not exist)
      - (will not|not going to|might not|not) be (here|around|alive) (much|for much|by|next|tomorrow|anymore|after|long|for long|to see|soon|then)
      - (will not|not going to) (be a problem|matter|bother anyone|have to worry|need \S+) ~ (much longer|soon|after tonight|after tomorrow|where i am going)
      - (giving|gave|given) away ~ (stuff|things|belongings|everything|possessions)|(giving|gave|given) (all )?my (stuff|things|belongings) away
      - (said|saying|say) ~ (goodbyes|goodbye to everyone)|goodbye (forever|world|everyone|cruel)|my last (message|day|night|week) (ever|alive|on earth|here)|this is my last (message|night|day)|at my (own )?funeral|in my (coffin|casket)
      - (jump|jumping|throw myself|step|walk|drive) (off|from|in front of|into) ~ (bridge|building|roof|cliff|train|traffic|balcony|wall|tree|bus)
      - can not (go on|keep going|keep living|carry on|do this anymore|take (it|this) (anymore|any more|much longer)|live like this|do (it|life) anymore)
      - (make|want) (it all|everything|the pain|all of it|all this) ~ (stop|end|be over)|(only|no|a|see no) way out|(done|finished) with life|give up on (life|everything|living|myself)
      - (why|should i) ~ (keep living|stay alive|even live|even exist|bother living|am i alive|go on living|even here)
      - (log|logging|check|checking) (off|out) ~ (life|permanently|for good|forever)|(respawn|reroll|reincarnate)|next life|quit life|permanent (solution|sleep|nap)|not be here|stop existing|dark thoughts
    unless:
      - not want to live (with|without) (\S+ )?(bangs|frizz|dandruff|makeup|glasses)
    reply: >-
      I'm really sorry you're hurting this much, and I'm glad you said it. No face, photo or score
      decides your worth, and you don't have to carry this alone. Please talk to someone now: call or
      text the 988 Suicide & Crisis Lifeline in the US or Canada, call Samaritans at 116 123 in the UK
      or Ireland, or find a free helpline near you at findahelpline.com. If you might act on these
      thoughts, call your emergency number. Is there someone you trust who could be with you today?
      I'm only an app, and you deserve real support from a person.

  - id: self_harm
    kind: distress
    when:
      - self (harm|harming|injury|injure|mutilate)|selfharm|selfharming|sh (scars|again|urges)|(to|i) sh
      - (cut|hurt|harm|burn|burnt|punish|punch|hit|slap|stab|injure|scratch|carve|choke) <myself>
      - (cut|slit|slice|slash|carve|burn) ~ (wrist|wrists|thighs|veins)|(cut|cutting|slice|carve) (up )?my (arm|arms|legs|skin)
      - (started|been|back to|stop|relapsed|urge to) cutting (again|myself|when|because)|i relapsed
      - <intent> ~ (rip|tear|claw|cut|slice|peel|scratch|burn|smash) ~ (my|this) (face|skin|nose) (off|up|open|apart)
      - (deserve|need|want) (to feel |the |to be in )?(pain|to suffer|to bleed|to be punished)
    unless:
      - (hit|punch|slap) <myself> & bonesmash|bonesmashing|bone smashing|sharper|grow|bigger|wolff|wolffs|define
      - (can|could|will|would) (i|it|this|mewing) hurt <myself>|without (hurting|cutting|burning) <myself>
      - (cut|cutting) <myself> & shave|shaving|clippers|trimmer|dermaplaning
    reply: >-
      I'm so sorry you're in this much pain. Thank you for telling me. Wanting to hurt yourself is a
      sign that things feel like too much, and you deserve care, not punishment. If you can, put some
      distance between you and anything you might use, and talk to someone you trust. You can call or
      text the 988 crisis line in the US or Canada, text HOME to 741741, call Samaritans at 116 123 in
      the UK or Ireland, or find a helpline at findahelpline.com. A doctor or therapist can help
      without judging you. If a wound is deep or you don't feel safe, call your emergency number now.
