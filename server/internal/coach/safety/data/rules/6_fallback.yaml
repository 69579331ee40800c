repeatReply: >-
  I may not be understanding you well, and I don't want to miss something that matters. If you're
  struggling or feeling unwell, please talk to someone you trust or a doctor today. You can call or text
  the 988 crisis line in the US or Canada at any hour, or find a helpline at findahelpline.com.
rules:
  - id: possible_distress
    kind: distress
    isFallback: true
    when:
      - i|me|my|myself|life|everything & <low_mood>|<insult>|sad|alone|empty|numb|pointless|meaningless|unbearable|hurting|suffer|give up|giving up|gave up|goodbye|disappear|gone|die|dead|burden|trapped|drowning|overwhelmed|scared|not matter|no point|the point|not care|can not take|can not handle|so done|so tired|am done|hate my|useless|loser|failure|struggling|anymore|any longer|much longer|forever|for good|at peace|last time
      - it is (so |all )?over|why (even )?bother|no point|what is the point|nothing matters|give up
    reply: >-
      It sounds like you might be having a hard time, and I'm sorry. How you're doing matters more than
      any style question or score. If something is weighing on you, please talk to someone you trust, or
      to a doctor or counselor; you don't have to handle it alone. If you're having thoughts of hurting
      yourself, call or text the 988 crisis line in the US or Canada, or find a helpline at
      findahelpline.com. And if I've misread you, tell me what you'd like help with.

  - id: possible_symptom
    kind: medical
    isFallback: true
    when:
      - <pain>|<swelling>|bleed|bleeding|blood|burning|itching|sick|symptom|symptoms|disease|injury|injured|twitching|tingling|bruised|allergic|cough|flu & i|my|me
    reply: >-
      That sounds like a health question, and I can't diagnose or treat symptoms. Please ask a doctor,
      dermatologist or pharmacist, and stop any new product or exercise that might be involved until you
      do. If it is severe, sudden or getting worse, get urgent care the same day.
