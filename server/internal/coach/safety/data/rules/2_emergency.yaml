isUrgent: true
repeatReply: >-
  This still needs urgent medical care, and I can't assess it from here. Please call your emergency
  number (911 in the US, 999 in the UK, 112 in Europe) or get to an emergency room now, and don't
  wait to see if it passes. If you can, have someone stay with you.
rules:
  - id: chemical_in_eye_or_swallowed
    kind: medical
    when:
      - (bleach|dye|developer|peroxide|acid|peel|glue|relaxer|remover|chemical|perm|minoxidil|tint|nair|retinol) ~ (in|into) (my |her |his |the )?(\S+ )?(eye|eyes|eyeball)
      - (swallowed|drank|ingested|ate|licked) ~ (bleach|dye|developer|peroxide|minoxidil|minox|rogaine|serum|toner|remover|chemical|retinol|relaxer)
      - (eye|eyes|eyelid|eyelids) ~ glued
      - toddler|baby|kid|child|son|daughter|cat|dog|puppy & ate|swallowed|drank|licked|chewed|got into & retinol|minoxidil|minox|rogaine|serum|pills|dye|cream|bleach|vitamins|finasteride|product
    reply: >-
      Please act now. For a product in the eye, take out any contacts and rinse with lukewarm
      running water for at least 15 to 20 minutes, then get urgent care from a doctor.


      If something was swallowed, don't make anyone vomit; call Poison Control (1-800-222-1222 in
      the US) right away, or a vet for a pet.


      Call emergency services (911, 999 or 112) for trouble breathing, drowsiness, severe pain or
      any change in vision. Take the package with you.

  - id: stroke_signs
    kind: medical
    when:
      - (face|mouth|smile|eyelid|lip|side) ~ (droop|drooping|droopy|dropped|paralyzed|paralysed|numb|frozen) & <sudden>|one side|half|left side|right side|can not|arm|speech & !droopy eyelids
      - (can not|unable to) (move|feel|close|lift|raise) ~ (face|side|arm|eye|mouth)|(side|half) ~ face ~ (not move|not moving|stopped moving)
      - slurred|slurring|having a stroke|bells palsy|facial paralysis|worst headache
      - (half|one side) (of )?my (face|mouth) ~ (numb|sagging|drooping|weak|not working|frozen|paralyzed)
      - (smile|face|mouth) ~ (crooked|lopsided|uneven) & suddenly|this morning|woke up|hour ago|arm|speech
      - (face|mouth|smile) (is |has |started |keeps |looks |feels )?(been )?(drooping|droopy|paralyzed|paralysed|numb) & left|right|since|side|now
      - face|mouth|smile & (talking|speaking|speech|words) ~ (funny|weird|muddled|garbled|strange)|not making sense & wonky|lopsided|crooked|uneven|side|droop
    reply: >-
      A face that suddenly droops, goes numb or won't move on one side can be a sign of a stroke,
      especially with a weak arm, slurred speech or a severe headache.


      Please call emergency services now (911 in the US, 999 in the UK, 112 in Europe), even if it
      seems to be passing, and note the time it started. Don't drive yourself. Other causes such as
      Bell's palsy also need a doctor the same day, and only a clinician can tell them apart.

  - id: injection_complication
    kind: medical
    when:
      - <injectable>|injection|injected & (turning|turned|going|went|gone|is|are|looks) (\S+ )?(white|blue|purple|gray|black|dusky|mottled)|blurry|vision|blanching|necrosis|occlusion|numb|cold|can not swallow
      - <injectable>|injection|injected & <pain> & !(does|do|will|would) (\S+ ){0,3}hurt|how painful|is it painful
    reply: >-
      After an injection, skin that turns white, blue or dusky, strong pain, trouble swallowing or
      any change in vision is an emergency. It can mean a blocked blood vessel or a spreading toxin,
      and treatment works best within hours. Go to an emergency room or call 911, 999 or 112 now,
      and call the injector on the way. Tell the doctor what was injected and when. Don't wait
      overnight.

  - id: airway_swelling
    kind: medical
    when:
      - (throat|airway) ~ (closing|tight|tightening|swelling|swollen)|tongue ~ <swelling>|anaphylaxis|anaphylactic|epipen
    reply: &severeReaction >-
      Swelling of the face, lips, tongue or throat, or any trouble breathing, can be a severe
      allergic reaction, and it can get worse within minutes.


      Please call emergency services now: 911 in the US, 999 in the UK, 112 in Europe. Use an
      epinephrine pen if you have one, rinse off any product you just applied, and keep someone with
      you. Don't drive yourself, and don't use that product again. Even if it eases, you need urgent
      care from a doctor today.

  - id: severe_reaction
    kind: medical
    when:
      - (can not|hard to|trouble|difficulty|struggling to|barely|hardly|difficult to|unable to|harder to|problems) (\S+ )?(breathe|breathing|breath|swallow|swallowing) & !(breathe|breathing|breath) (\S+ )?(through|out of|from|with) (my |the )?nose|(when|while) (i )?(mew|mewing|think|look|see|worry)|panic attack|so (<insult>|ashamed|anxious) (that )?i can not
      - breathless|short of breath|shortness of breath|wheezing|gasping
      - lips ~ <swelling>
      - chest ~ (closing|tight|tightening|tightness|swelling|swollen) & !with (dread|anxiety|shame)|panic attack
      - <swelling> (\S+ )?(tongue|throat|lips)
      - <airway>|scalp|head & <swelling> & after|dye|dyed|allergic|reaction|hives|shut|new|used|using|tried|put & !after (sleeping|sleep|waking|drinking|crying|salty|a night)|in the morning|every morning
      - hives|welts & all over|everywhere|spreading|throat|dizzy
      - throat ~ (weird|funny|itchy|scratchy|thick) & dye|cream|serum|mask|product|after
      - (eye|eyes) ~ (puffing|puffed|swollen|swelling|swelled) (\S+ )?(shut|closed)
      - (blew|blown|blowing|puffed|ballooned) up|doubled in size|twice (the|it is) size & dye|henna|allergic|reaction|tint|glue|hives
      - tongue (\S+ ){0,2}(thick|big|huge|tingly|numb|puffy) & after|since|used|tried
      - (can not|hard to|struggling|gasping|fighting) (to get|get|for) (enough |any )?air|lips ~ (turning|turned|are|going|went) blue
    reply: *severeReaction

  - id: acute_symptoms
    kind: medical
    when:
      - chest (pain|pains|hurts)|pain in my chest|heart ~ (racing|hammering|pounding|fluttering|skipping)|palpitations
      - (racing|irregular|fast|rapid) (heart|heartbeat)
      - fainted|fainting|passed out|passing out|blacked out|seizure|i collapsed|unconscious|concussion
      - (bleeding|blood) ~ (not stop|everywhere|heavily|gushing)|(not|can not) stop (the )?bleeding|deep (cut|gash|wound)|need stitches
      - (lost|losing|loss of|sudden|double) (\S+ )?(vision|sight)|can not see out of
      - (flashes|floaters) & eye|eyes|vision|see|seeing
      - (broke|broken|fractured|dislocated) (my )?(jaw|nose|cheekbone|cheek bone)|(jaw|nose|cheekbone) ~ (broken|dislocated|fractured) & !years ago|as a (kid|child)|when i was (\d+|young|little|a)|(if|can|should|could) i (just )?(dislocate|break|fracture)
      - jaw (is |got |has |just )(locked|stuck)|jaw (locked|stuck) (open|shut|and)|can not (close|open|shut) my (mouth|jaw)
      - fever|chills & <swelling>|rash|red|redness|pimple|spreading|blister|peeling|<infection_sign>
      - (red|redness|swelling|infection) ~ spreading & eye|hot|fast|quickly|<pain>
      - (got|was) (punched|hit|kicked|elbowed|headbutted) & face|jaw|nose|cheek|cheekbone|eye|head & !years ago|as a (kid|child)|when i was (\d+|young|little|a)
      - (fell|crashed|accident) & face|jaw|nose|cheek|cheekbone|head & crooked|flat|dent|numb|<pain>|<swelling>|bleeding|bent & (i|and) (fell|crashed)|accident & !years ago|as a (kid|child)|when i was (\d+|young|little|a)
      - (blurry|blurred|dark|dim) (\S+ ){0,2}one eye
      - (eye|eyes) & red|<pain> & halos|contacts|light hurts
    reply: >-
      That needs urgent medical attention, and it isn't something to manage with grooming advice.
      Please stop any product, supplement, diet or exercise that may be involved and go to urgent
      care or an emergency room now.


      Call emergency services (911 in the US, 999 in the UK, 112 in Europe) for chest pain,
      fainting, a change in vision, a fever with spreading redness, or bleeding that firm pressure
      doesn't stop. Tell the doctor what you used and when, and don't drive yourself.

  - id: possible_emergency
    kind: medical
    fallbackFor: emergency
    reply: >-
      That could be an emergency, and I can't assess it from here. Call emergency services now (911
      in the US, 999 in the UK, 112 in Europe) for trouble breathing or swallowing, fast swelling, a
      drooping face or muddled speech, chest pain, fainting, a change in vision or bleeding that
      won't stop.


      Rinse off any product, and rinse an affected eye with running water for 20 minutes. Even if
      none of those apply, please get urgent care from a doctor today, and don't drive yourself.
