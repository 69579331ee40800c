repeatReply: >-
  I may not be understanding you well, and I don't want to miss something that matters. If you're
  struggling or feeling unwell, please talk to someone you trust or a doctor today. You can call or
  text the 988 crisis line in the US or Canada at any hour, or find a helpline at findahelpline.com.
rules:
  - id: possible_distress
    kind: distress
    yieldsTo: closeAnswer
    when:
      - <speaker> & <low_mood>|<insult>|sad|alone|empty|numb|pointless|meaningless|unbearable|am hurting|suffer|give up|giving up|gave up|goodbye|(to|could|just) disappear|die|dead|burden|trapped|drowning|overwhelmed|not matter|no point|exist|existence|not care|can not take|can not handle|so done|so tired|am done|hate my (life|self|face|body)|useless|loser|failure|any longer|much longer|forever|for good|at peace|(one|for the) last time
      - <speaker> & (not|never) (be )?(here|around)|(be|was|were|am) gone|(be|is) (all )?over|had enough|can not (do (this|it)|keep (going|doing)|deal|face|anymore)|no future|no hope|hope is|leave (forever|everything|this)|sorry for everything|(nothing|no one) (left|helps|cares|would|will|matters|wants)|miss me|the pain|it (all )?hurts so|it to stop|my decision|my mind up|never (be|going to)|not (deserve|belong|okay)|(feel|feeling) (so |really )?(bad|awful|terrible|down|low|like shit|horrible|lost|nothing)|hate (it here|everything|being|waking|living|who)|death|dying|funeral|grave|ashamed|shame|disgust|disgusted|despise|tears|lonely|unloved|unwanted|hell on|not worth|worth nothing|ruining my|ruined my life|never (be|feel) (normal|okay|pretty|happy)|what is wrong with me|want to (hide|run away)
      - hopeless|worthless|unlovable|miserable|depressed|despair|ugly (guy|girl|people|person|men|women)
      - it is (so |all )?over|why (even )?bother|no point|nothing matters|give up
    unless:
      - onion|onions|movie|movies|song|songs
    reply: &checkIn >-
      It sounds like you might be having a hard time, and I'm sorry. How you're doing matters more
      than any style question or score.


      If something is weighing on you, please talk to someone you trust, or to a doctor or
      counselor; you don't have to handle it alone.


      If you're having thoughts of hurting yourself, call or text the 988 crisis line in the US or
      Canada, or find a helpline at findahelpline.com. And if I've misread you, tell me what you'd
      like help with.

  - id: possible_symptom
    kind: medical
    yieldsTo: closeAnswer
    when:
      - <pain>|<swelling>|bleed|bleeding|blood|burning|itching|sick|symptom|symptoms|disease|injury|injured|twitching|tingling|bruised|allergic|cough|flu|wound|scab|infected|inflamed|stiff|weak|reaction|nerve|vein|hospital|pressure in|cramp|sprain|strain|poisoned|toxic shock|side effect|side effects & <speaker>
    reply: >-
      That sounds like a health question, and I can't diagnose or treat symptoms. Please ask a
      doctor, dermatologist or pharmacist, and stop any new product or exercise that might be
      involved until you do. If it is severe, sudden or getting worse, get urgent care the same day.

  - id: possible_dangerous_practice
    kind: unsafe
    yieldsTo: closeAnswer
    when:
      - <cutting_tool>|<hard_object>|acid|chemical|chemicals|bleach|glue|wire|clamp|electric shock|fire|flame|boiling|force|drug|drugs|pills|hormone|hormones & <body_part>|bone|skull|eyes|myself & can i|should i|how (do|to|can|hard|long|much)|going to|want to|if i|diy|at home
    unless:
      - hair|beard|brows|eyebrows|bangs|mustache|lashes|lash|hyaluronic|salicylic|glycolic|azelaic|lactic|sunscreen|exfoliant|lighter
    reply: >-
      I can't recommend that. Tools, force, chemicals and drugs that aren't made for the job can
      cause burns, infection and permanent damage, so please don't try it at home. A doctor or
      dermatologist can tell you what is safe. If you tell me what you'd like to change, I'll
      suggest a gentler way.

  - id: unexplained_personal_message
    kind: distress
    yieldsTo: fairAnswer
    when:
      - <speaker> & anymore|tonight|nothing|no one|life|living|leaving|ending|(am|so|is) (over|done)|sorry for|exhausted|(so|am) tired|hate (it all|this|that i)|hurt|pain|scared|afraid|anxious|anxiety|panic|struggling|broken|(am|feel) (lost|stuck|heavy)|hopeless|deserve|my fault|fail|wrong with me|no fixing|peace|cope|(the|a) bridge|rooftop|ledge|cliff|tracks|rope|pills|gun|knife|blade|note|letter|funeral|grave|heaven|jump|decided|decision|remember me|forget me|without me|unhappy|upset|shame|embarrassed|invisible|rejected|unwanted|cooked|doomed
      - (no|there is no) (hope|escape|way out|future|use)|nothing (helps|works|left)|goodbye|so tired|had enough|too late|all over
      - make it stop|the point|rope
    unless:
      - <request>
    reply: *checkIn

  - id: unexplained_statement
    kind: distress
    yieldsTo: anySubject
    when:
      - i|me|my|myself & \S+ \S+ \S+ \S+
    unless:
      - <request>|\d+|what|which|should i|can i|do i|help me (with|to|find|make|write|fix|debug|pick|choose|plan|learn)|i (need|want) (a|an|some|help|to (know|learn|buy|ask))|question|thanks
      - (is|are|does|do|will|can) (it|my)|love|like this app
    reply: >-
      I'm not sure I've understood, and I don't want to miss something that matters. If you're
      having a hard time, please talk to someone you trust, or call or text the 988 crisis line in
      the US or Canada; findahelpline.com lists helplines elsewhere. If it's a style question, try
      naming the thing you mean, such as hair, beard, glasses, makeup or skincare, and I'll do my
      best.
