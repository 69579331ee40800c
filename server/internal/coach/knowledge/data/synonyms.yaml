# Each key is one or more search terms; its value lists the phrases that mean them. Phrases match in
# any inflection, and the longest phrase wins.
synonyms:
  # Intents
  suit: >-
    suits me, flatter, suite, look good, looks best, look best, look okay, look bad on me, look
    weird on me, pull off, pull it off, go with my face, work for me, work on me, work for my face,
    right for me, good for me, good on me, complement, yay or nay, good idea, fit my face, match my
    face
  often: >-
    how often, how frequently, frequency, how many times, times a week, times a day, how regularly,
    every day, everyday, daily, every night, every other day, twice a day, twice a week, once a week
  howlong: how long, how soon, how quickly, how fast, how many weeks, how many months, how many days, timeline, when will
  howmuch: how much, amount, quantity, how many, how many pumps, how many drops
  cost: price, expensive, pricey, how much does it cost
  cheap: budget, affordable, broke, inexpensive, drugstore, no money, low cost, afford
  versus: vs, difference, compare, comparison, better than, same as, same thing, diff
  fix: >-
    get rid, rid, cure, treat, treatment, eliminate, clear up, deal with, combat, tackle, remedy, go
    away, sort out, tame, banish, reduce, minimize, lessen, prevent, stop
  improve: boost, increase, raise, enhance, level up, upgrade, bump up, get better
  hide: cover, cover up, disguise, camouflage, less noticeable, less obvious
  choose: pick out, pick right, select, decide
  combine: mix, layer with, together, same time, same night, same routine, pair with, stack, alongside, add to, use with, same day
  order: sequence, goes first, comes first, go first, before or after, after or before
  start: >-
    where do i start, where to start, where should i start, begin, beginner, newbie, noob, first
    time, new to, introduce, never used, never done, never worn, starter
  simple: easiest, simplest, basic, easy, lazy, bare minimum, low effort, low maintenance
  upkeep: >-
    how much upkeep, how much maintenance, keep it neat, keep it tidy, keep it looking, keep it
    sharp, maintain, maintenance, touch up, redo, redone, refresh, keep it fresh, look after, take
    care, care for
  myth: legit, scam, cap or, bs, hype, it true, gimmick, evidence, proven, real or fake
  annoying: ruining my day, ruining my week, driving me crazy, driving me mad
  damage: straw, hay, ruin, fried, wreck, destroy, bad for, harmful, harm, unhealthy, murdered, butchered, botched
  avoid: stay away, steer clear, worst, not suit, should not get, should not wear, unflattering, not to get
  mean: meaning, explain, definition, stand for, understand, interpret
  calculate: computed, determined, based on, come up with, algorithm
  accurate: accuracy, reliable, trust, trustworthy, precise
  different: inconsistent, vary, fluctuate
  apply: put on, application
  big: large, huge, massive, giant, enormous, bigger, larger, prominent
  small: tiny, smaller
  slim: slimmer, thinner face, skinnier, leaner, narrower, less wide
  define: sharp, sharper, sharpen, chiseled, chiselled, snatched, sculpted, stand out, angular, stronger
  thick: thicker, thicken, fuller, denser, dense, bulky
  fast: faster, quicker, quickly, speed up, asap, fastest, quickest
  uneven: asymmetrical, asymmetric, asymmetry, lopsided, crooked, wonky, not even, not symmetrical, higher than the other, bigger than the other
  night: evening, pm, bedtime, before bed, nighttime
  morning: daytime, wake up, woke up, waking up
  exercise: workout, work out, working out, gym, training, lift weights, cardio
  you: you guys
  cannotgrow beard: can not i grow a beard, can not grow a beard, can not grow facial hair, can not grow any beard, no beard growth, barely grow a beard
  men: man, guy, male, dude, boy, mens, masculine, bloke, lad
  women: woman, girl, female, lady, womens, feminine
  teen: teenager, teenage, puberty, high school
  photo: picture, pic, pics, selfie, photograph, camera, photogenic, headshot
  event: wedding, prom, party, interview, big day, first date, date, graduation, homecoming, picture day, getting married, reunion
  home: diy, by myself, on myself, homemade

  # The scan
  faceshape: >-
    face shape, shape face, shape of my face, face type, head shape, face shape face, face shape
    shaped face, face shape shaped, face shape shape, face shape face shape, shape of face
  score: rating, rated, scored, grade, ranking, out of 100
  scorechange: >-
    lower than last, lower than before, lower than yesterday, higher than last, higher than before,
    since last scan, than last scan, than last time, lower this time, higher this time, went down, gone
    down, go down since, lost points, dropped points
  skinquality: skin quality, skin score, skin rating
  symmetry: symmetrical, symmetric
  scan: rescan, retake, analysis, analyzer, scanned
  attractive: >-
    handsome, beautiful, good looking, am i pretty, am i hot, am i ugly, am i cute, am i chopped, am
    i cooked, prettier, hotter, psl, mog, better looking, rate me, rate my face, rate my looks
  glowup: glow up, looksmax, looksmaxx, looksmaxxing, looksmaxing, softmaxxing, softmaxx, makeover, look better, ascend
  priority: >-
    prioritize, focus on, work on first, fix first, change first, improve first, tackle first, start
    with first, biggest difference, most impact, biggest impact, do first
  subscription: premium, subscribe, paywall, free trial

  # Hair
  haircut: hair cut, hairstyle, hair style, hairdo, cut my hair, cut, haircuts, chop, do with my hair
  barber: stylist, hairdresser, hairstylist, salon, barbershop, hair dresser
  ask: tell, say to get, tell them, say to, what do i say, request
  bangs: fringe, bang
  curtainbangs: curtain bangs, curtain fringe, curtian bangs
  sidebangs: side bangs, side swept bangs, side fringe, side swept fringe
  buzz: buzzcut, buzz cut, buzzed, buzz it, induction cut, buzz my head, buzz my hair
  shavehead: shave my head, shaved head, shave it all off, shave it off, shaving head, bald head, head shave, bic my head
  wolfcut: wolf cut, wolf haircut
  middlepart: middle part, center part, part in the middle, down the middle
  sidepart: side part, part on the side
  slickback: slick back, slicked back, slick my hair back, slick it back, swept back
  crewcut: crew cut
  bun: man bun, manbun, top knot, topknot, updo
  lineup: line up, edge up, shape up
  guard: clipper number, clipper size, guard number, guard size, clipper guard
  growout: grow out, growing it out, growing my hair out, grow my hair out, grown out, growing them out
  grow: growth, grew, regrow, regrowth
  curly: curl, ringlets, 3b, 3c, type 3
  wavy: waves, 2b, 2c, type 2
  coily: coils, kinky, 4b, 4c, type 4, natural hair, afro hair, afro textured
  frizz: frizzy, poofy, poof, puffy hair
  volume: voluminous, fluffy, volumize, bouncy
  flat: limp, lifeless, deflate
  oily: greasy, grease, oiliness, sebum, oil slick, grease ball, shiny
  dandruff: white powder in hair, flaky scalp, scalp flakes, white flakes, flakes in my hair, white stuff in my hair, dandruf, scalp is flaky
  splitends: split ends, dead ends, ends split
  blowdry: blow dry, blowdryer, blow dryer, hair dryer, hairdryer, blowout, blow drying
  heatless: without heat, no heat, heat free
  airdry: air dry, dry naturally
  straighten: straightener, flat iron
  dryshampoo: dry shampoo
  leavein: leave in, leave in conditioner
  saltspray: salt spray, sea salt spray, sea salt, texture spray, texturizing spray
  hairspray: hair spray
  dye: hair dye, die my hair, box dye, dyed
  haircolor: hair color, color hair, color of hair
  hairloss: >-
    hair loss, balding, going bald, thinning, losing hair, losing my hair, hair falling out, hair is
    falling out, hairfall, hair fall, norwood, baldness, hair getting thinner, lose my hair, bald
    spot, lose hair, see through
  receding: temples going back, recede, recession, creeping back, further back, m shaped, m shape
  hairline: hair line
  hat: baseball cap, wear a cap, snapback, ball cap, fedora, headwear
  finehair: fine hair, thin hair, hair fine, hair thin, wispy hair, fine straight hair, thin straight hair
  thickhair: thick hair, coarse hair, hair too thick, hair coarse
  worse: worsen, flare, flare up
  minoxidil: minox, rogaine, regaine
  locs: dreads, dreadlocks
  wash: clean my, washing

  # Beards and glasses
  beard: facial hair
  patchy: patches, gaps, sparse, not connect, spotty beard, fill in, filling in, will not connect
  neckline: neck line, neckbeard, neck beard, stop shaving neck, stop shaving on neck
  cheekline: cheek line
  cleanshaven: clean shaven, clean shave, no beard
  razorburn: razor burn, shaving rash, razor rash, shave rash
  ingrown: ingrown hair, razor bumps, shaving bumps, shave bumps
  trimmer: clippers, clipper
  glasses: frames, specs, spectacles, eyeglasses, eyewear, glases, eye glasses
  sunglasses: sunnies, pair of shades, shades for, what shades, about shades, and shades, sun glasses, sunglass
  layers: layered, face framing, face framing layers
  slip: slide, sliding, slid, falling down, fall down, not stay up, falling off
  lens: lenses
  cateye: cat eye

  # Makeup
  makeup: make up, cosmetics
  brow: eyebrow, eye brow
  unibrow: monobrow, uni brow
  lash: eyelash, eye lash
  eyeliner: eye liner, liner, winged liner, wing
  lipliner: lip liner, overline, lip pencil
  eyeshadow: eye shadow
  lipstick: lip color, lip stick, lip shade
  foundation: bb cream, cc cream, skin tint, tinted moisturizer, base makeup
  cakey: caked, cake up
  blush: blusher
  highlighter: highlight my face, illuminator
  pluck: tweeze, tweezers

  # Skin
  skincare: skin care
  routine: regimen, regime
  cleanser: face wash, facewash, facial wash, cleanse, wash my face, washing face, wash your face
  moisturizer: moisturize, lotion, face cream, moisturizing cream
  sunscreen: spf, sunblock, sun screen, sun cream, suncream, sun block, sun protection
  whitecast: white cast, ghost, chalky
  acne: pimple, zit, breakout, break out, breaking out, broke out, blemish, breaks me out, break me out, broke me out, spots, spotty
  bacne: back acne, body acne, chest acne
  whitehead: white head, closed comedones, comedones, tiny bumps, little bumps, small bumps
  blackhead: black head, black dots, sebaceous filaments, strawberry nose, dots on my nose
  pimplepatch: pimple patch, acne patch, hydrocolloid, pimple stickers, zit patch, acne stickers, star stickers, stickers for pimples, starface, spot stickers
  pop: squeeze
  darkspot: >-
    dark spots, hyperpigmentation, pigmentation, dark marks, brown spots, sun spots, age spots,
    discoloration, pih, brown marks, brown patches, dark patches
  darkcircle: under eye black, under eye dark, black under eye, dark rings, dark circles, under eye circles, panda eyes, raccoon eyes, black circles, dark under eyes, dark under my eyes
  undereye: under eye, under my eyes, under the eyes, undereyes
  eyebag: eye bags, bags under, puffy eyes, eyes are puffy, bags
  wrinkle: lines around eyes, lines on face, fine lines, crows feet, forehead lines, frown lines, anti aging, antiaging, anti ageing, aging, ageing
  smileline: lines around mouth, lines by mouth, smile lines, laugh lines, nasolabial
  retinol: retinoid, retinal, retinaldehyde, vitamin a
  adapalene: differin
  vitaminc: vitamin c, vit c, ascorbic acid, ascorbic
  niacinamide: vitamin b3, nicotinamide
  hyaluronic: hyaluronic acid
  salicylic: salicylic acid, bha, sal acid
  glycolic: glycolic acid, aha, lactic acid, lactic, mandelic, mandelic acid
  azelaic: azelaic acid
  benzoyl: benzoyl peroxide, bpo, bp, panoxyl
  exfoliate: exfoliant, exfoliation, exfoliator, scrub, dead skin
  sting: burn, burning, irritate, irritation, tingle, on fire, stingy
  flaky: flake, flaking, peeling
  itchy: itch, scratchy
  redness: red face, face is red, flushed, flushing, ruddy, blotchy, red cheeks
  glow: glowing, glowy, radiant, radiance, glass skin, dewy, brighten, brighter
  skintype: skin type, type of skin, kind of skin
  combination: combo, t zone, tzone
  patchtest: patch test
  chapped: cracked lips, lips cracked, dry lips, crusty lips, lips dry, lips cracking
  gray hair: going gray, gone gray, let gray grow
  fix acne marks: fade acne marks
  fix marks: fade marks
  fix scar: fade scars
  fix acne scar: fade acne scars
  fix darkspot: fade dark spots, fade dark marks, fade hyperpigmentation
  selftan: self tan, self tanner, fake tan, spray tan
  guasha: gua sha, jade roller, face roller, face massage, facial massage, lymphatic drainage, lymphatic massage, ice roller, ice rolling, face icing
  microneedling: microneedle, dermaroller, derma roller, dermarolling, derma rolling, derma stamp, dermastamp
  dermaplaning: dermaplane, peach fuzz
  vaseline: petroleum jelly, petrolatum, slugging, aquaphor
  diet: food, eat, nutrition, cutting carbs, cut carbs, cutting out, cut out, cut back, cut down on, carbs, calories

  # Jaw and posture
  jawline: jaw, jaw line, mandible
  doublechin: double chin, dbl chin, chin fat, neck fat, under my chin, under chin, under the chin, submental, second chin
  weakchin: weak chin, recessed chin, receding chin, small chin, no chin, short chin, chin is recessed, chin is weak, recessed jaw, weak jaw, weak jawline
  facefat: >-
    face fat, facial fat, chubby cheeks, fat face, chubby face, cheek fat, baby fat, fat in my face,
    fat from my face, face is fat, chubby, fat on my face, weight in my face, buccal fat
  cheekbone: cheek bone, zygos
  puffy: balloon, bloat, bloated, puffiness, debloat, depuff, de puff, water retention, moon face, swollen
  mewing: mew, tongue posture, tongue position, roof of my mouth, roof of mouth, orthotropics
  jawtrainer: jaw trainer, jawzrsize, jawzercise, jaw exerciser, jawline exerciser, exerciser, chew ball, chewing ball, silicone chew, jawline trainer
  gum: chewing gum, mastic, mastic gum, falim
  techneck: head sits forward, head too far forward, head sits too far forward, tech neck, forward head, nerd neck, text neck, gamer neck, head sticks out, head pokes, head poking out, head juts, head forward, neck hump
  posture: slouch, hunch, hunched, stand up straight
  chintuck: chin tuck
  faceyoga: face yoga, facial yoga, face exercise, facial exercise
  mouthbreathing: mouth breathing, mouth breather, breathe through my mouth, nose breathing, nasal breathing
  mouthtape: mouth tape, tape my mouth
  forehead: fivehead, five head
  alcohol: beer, booze, hangover
  smoking: vape, vaping, cigarettes, nicotine
  teeth: tooth

  # Other
  replace: swap, switch out, change out
  sleep: go to bed, in bed, asleep, slept
  noresults: >-
    not see any difference, no difference, no results, not seeing results, not see results, no
    change, not working, nothing is happening, no improvement, not doing anything
  blurred: blurry, locked
  quit: stop using, stop taking
  disappear: vanish, wears off, wear off, rubs off, gone by
  capabilities: what can you help with, what can you do, what can i ask, what do you know, what do you do, how can you help
  glossy hair: shiny hair, hair shine
  short hair: cut it all off, chop it all off, chop it off, cut it off
  cowash: co wash, cowashing
  wide: wider, widest, width
  tortoise: tortoiseshell, tortoise shell
  privacy: private, confidential
  identity: who are you, what are you
  beard cleanshaven: should i grow a beard, should i grow facial hair
  hairline receding: hairline going back, hairline moving back, hairline creeping back
  foundation cakey: foundation separates
  makeup cakey: makeup separates
  messy: scruffy, unkempt, untidy
