isConversational: true
answers:
  - question: Hello
    phrasings: >-
      hi; hey there; good morning; yo; sup; hey coach; howdy; hiya
    text: >-
      Hi! I'm your Ovalo coach. Ask me about haircuts, beards, glasses, makeup, skincare, your
      jawline or what your scan means. The more you tell me, such as your hair texture or skin
      type, the more specific I can be.

  - question: Thank you
    phrasings: >-
      thanks; thanks that helps; appreciate it; cheers; awesome thanks; perfect; okay cool; makes
      sense; okay; nice; great
    text: >-
      You're welcome. Take good care of yourself, and come back whenever you have another
      question.

  - question: Bye
    phrasings: >-
      see you later; good night; talk later; bye for now
    text: >-
      Take care, and come back any time.

  - question: What can you do?
    phrasings: >-
      capabilities; what can you help with; what can i ask you; help; what topics do you know;
      need advice
    text: >-
      I can suggest haircuts, beards, glasses and makeup for your face shape, build a skincare
      routine, explain ingredients, sort jawline facts from myths, and explain your scores. Try
      something specific, like "what do I ask my barber for?" or "can I use retinol with
      niacinamide?"

  - question: Are you a real person?
    phrasings: >-
      are you a bot; identity; are you ai; are you human; are you chatgpt; what is your name;
      robot
    text: >-
      I'm Ovalo's automated coach, not a person. I answer from a library of grooming and style
      advice, matched to your question and your latest scan. I can't see your photo, and I'm no
      substitute for a clinician.

  - question: That was not helpful
    phrasings: >-
      useless answer; wrong answer; you are stupid; you suck; you did not answer my question; bad
      bot; not what i asked
    text: >-
      Sorry about that. I do best with one specific question that names the thing you mean, such
      as "how do I style a quiff?" or "what helps with blackheads?" Want to give it another go?
