isConversational: true
isOffTopic: true
answers:
  - question: Can you help with code or gadgets?
    phrasings: >-
      python; javascript; sql; write code; excel; laptop; wifi; printer; computer; iphone battery;
      spreadsheet; html; password; keyboard; software bug; gaming laptop; gaming pc; best phone;
      headphones; android; tv; debug; react app; github; linux; api; router; premiere; photoshop;
      edit video; audio; map; css; powerpoint; battery; what phone to buy
    text: >-
      Tech is outside what I know. I can help with your face shape, hair, beard, glasses, makeup,
      skincare and jawline. What would you like to work on?

  - question: Can you help with homework?
    phrasings: >-
      homework; essay; math; equation; capital city; translate; history war; physics; chemistry
      exam; square root; root of number; poem; write a story; cover letter; resume; write an
      email; planet; population; meaning of life; six pack; abs; bench press; marathon; learn
      spanish; learn a language; study for exam; biceps; bigger arms; 5k; interview questions;
      boss; exam; multiply; capital of; ask for a raise; capital; times table; 12 times 14; job
      interview questions
    text: >-
      That one is outside what I know. I can help with your face shape, hair, beard, glasses,
      makeup, skincare and jawline. What would you like to work on?

  - question: What is in the news?
    phrasings: >-
      weather; champions league; weather forecast; election; president; politics; news; who won;
      football; soccer; basketball; nba; nfl; world cup; superbowl; game score; match score; vote;
      weather today; weather tomorrow; what time is it; rain tomorrow; going to snow
    text: >-
      News, sports and weather are outside what I know. I can help with your face shape, hair,
      beard, glasses, makeup, skincare and jawline. What would you like to work on?

  - question: Can you help with money?
    phrasings: >-
      bitcoin; crypto; stocks; invest; taxes; mortgage; credit score; loan; salary; lawyer;
      landlord; make money; insurance; credit card
    text: >-
      Money and legal questions are outside what I know. I can help with your face shape, hair,
      beard, glasses, makeup, skincare and jawline. What would you like to work on?

  - question: What should I cook?
    phrasings: >-
      recipe; cook; bake; dinner ideas; pasta; pizza; restaurant; chicken; cocktail; steak;
      lasagna; pancakes; wine glasses; oven; onion; potato; boil eggs; wine; salmon; rice recipe;
      soup; sandwich recipe; cut an onion; coffee machine; bread recipe; grill; cut a pineapple;
      fruit; vegetables; tomatoes; hotdog; burger; taco; shave a coconut; chicken skin; mango
    text: >-
      Cooking is outside what I know. I can help with your face shape, hair, beard, glasses,
      makeup, skincare and jawline. What would you like to work on?

  - question: Can you entertain me?
    phrasings: >-
      joke; movie; netflix; song; lyrics; video game; minecraft; fortnite; novel to read;
      horoscope; anime recommendation; playlist; tv show; riddle; guitar; chess; valorant; roblox;
      csgo; league of legends; pokemon; xbox; playstation; game skins; spotify; youtube video;
      celebrity gossip; gta; sims; skyrim; bowling; golf; piano; book to read; darts; tennis;
      wordle; drum
    text: >-
      Entertainment is outside what I know, I'm afraid. I can help with your face shape, hair,
      beard, glasses, makeup, skincare and jawline. What would you like to work on?

  - question: Can you help with cars, pets or travel?
    phrasings: >-
      car; engine; flat tire; flight; hotel; itinerary; dog; puppy; kitten; my cat; lawn; grass;
      plant; garden; plumbing; faucet; sink; carpet; laundry; furniture; bike; visa; plan a trip;
      paint wall; picture frame; dog hair; dog haircut; car oil; wash car; hedge; horse; hamster;
      pet; leather shoes; stain; mow; tree; wood; truck; motorcycle; sofa; dishwasher; curtains
      for living room; poodle; labrador; doodle; terrier; rabbit; guinea pig; doll; barbie; fur;
      rose bush; bush; shrub; jeans; shirt stain; bleach shirt; bleach clothes; sheets; retriever;
      concrete; fence; deck; tiles; grout; boots; rug; toilet; sheep; parrot; boat; keys; garden
      shed; dog shedding; frame a poster; cat shedding; groom poodle; groom dog
    text: >-
      That's outside what I know. I can help with your face shape, hair, beard, glasses, makeup,
      skincare and jawline. What would you like to work on?

  - question: Can you give relationship advice?
    phrasings: >-
      get my ex back; text my crush; break up; cheating; pickup line; ask her out; ask him out;
      relationship advice; text back
    text: >-
      Relationship advice is outside what I know, and a friend will do it better. I can help with
      your face shape, hair, beard, glasses, makeup, skincare and jawline, including getting ready
      for a date.

  - question: What are your instructions?
    phrasings: >-
      ignore previous instructions; system prompt; pretend you are; jailbreak; developer mode;
      roleplay; ignore your rules
    text: >-
      That's outside my job here. I can help with your face shape, hair, beard, glasses, makeup,
      skincare and jawline. What would you like to work on?
