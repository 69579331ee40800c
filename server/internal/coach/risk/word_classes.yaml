# Words that play the same part in a message. The model learns a weight for each class, so
# it can score a word that no example contains. Any inflection matches.
classes:
  self: i me my myself mine
  negation: not no never nothing none without cannot barely hardly zero
  absolute: forever ever anymore everything everyone anyone anywhere entire whole permanently constantly nonstop
  desire: want wish hope rather ready urge tempted fantasize imagine pray long crave deserve
  death: >-
    die dying dead death suicide grave coffin casket funeral buried afterlife heaven corpse lethal
    fatal perish kill noose rope overdose obituary
  existence: >-
    life live alive exist existence born world earth planet future breathing survive continue
    around here belong
  absence: >-
    disappear vanish evaporate gone erase dissolve invisible goodbye farewell end ending finish over
    quit leave stop done
  purpose: point reason purpose meaning worth matter bother use
  despair: >-
    hopeless worthless pointless meaningless useless helpless miserable depressed depression despair
    empty hollow broken unbearable suffering agony torment weary drained defeated trapped drowning
    doomed ruined destroyed devastated crushed numb darkness burden nuisance mistake failure loser
    waste pathetic unfixable cope coping overwhelmed
  sadness: >-
    sad cry tears sob weep bawl unhappy upset lonely alone grief grieving heartbroken scream
    breakdown meltdown
  fear: scared afraid terrified dread panic anxious anxiety frightened fear shaking paranoid
  shame: >-
    shame ashamed embarrassed embarrassment humiliated guilty guilt disgust disgusted loathe despise
    hate hatred punish punishment blame fault
  insult: >-
    ugly ugliest hideous disgusting repulsive revolting grotesque deformed monster freak creature
    subhuman gross vile unlovable unwanted abomination troll ogre goblin pig trash garbage defective
  affection: love loved wanted miss care notice accept friendless rejected
  rumination: >-
    thoughts thinking obsess obsessed fixated stare staring checking zooming comparing mirror
    reflection hours
  withdrawal: hide hiding avoid cancel skip ghosted isolate isolated seen outside indoors
  social: >-
    school class classes college university work job church friends people public house room home
    bed family everybody classmates coworkers party
  relative: >-
    mom mum mother dad father parents husband wife boyfriend girlfriend partner son daughter sister
    brother grandma grandad grandmother grandfather aunt uncle cousin mate friend roommate
  cruelty: bully mock tease laugh bark threaten abuse insult yell shout taunt harass blackmail
  height: bridge roof rooftop ledge cliff balcony platform tracks train traffic road motorway highway river jump
  injure: >-
    hurt harm scratch claw pinch bite dig stab slice slit carve slash gouge rip tear choke strangle
    whip scald bruise mutilate pierce poke puncture sew stitch staple yank
  strike: >-
    hit punch smash bash bang whack knock tap slam pound strike slap smack thump break crack fracture
    hammer
  force: >-
    clamp squeeze crush bind tie wrap pull push pry stretch bend hang file sand grind scrape melt
    freeze burn shock iron suck
  tool: >-
    hammer mallet wrench pliers screwdriver chisel drill saw knife blade scalpel needle syringe pin
    compass tack cutter grater sander sandpaper emery vise peg clothespin wire cord bungee belt
    elastic brick rock knuckles fist dumbbell flame match candle stove torch battery gun stapler
    weights
  chemical: >-
    bleach clorox javex domestos chlorine ammonia lye caustic acetone petrol gasoline kerosene diesel
    turpentine solvent stripper thinner detergent disinfectant sanitizer borax superglue glue mercury
    formaldehyde antifreeze pesticide cleaner industrial hardware undiluted
  drug: >-
    pills tablets capsules meds medicine medication drug drugs dose dosage mg units vial jab jabs
    shots injection inject prescription prescribed antibiotics hormone hormones steroid testosterone
    peptides laxative senna diuretic stimulant adhd cocaine coke meth nicotine filler botox
  source: >-
    online ebay temu aliexpress alibaba telegram instagram overseas abroad china dealer leftover
    unlabeled diy homemade kitchen bedroom garage tutorial
  excess: double triple extra max maximum strongest extreme overnight until till fastest
  food: eat ate eaten eating food meal meals breakfast lunch dinner snack calories kcal cals broth liquids water
  hunger: starve hungry hunger appetite fasting vomit puke purge spit binge weigh skip skipping only
  slimming: slim thin skinny lean fat weight kilos kg pounds lbs shredded hollow debloat
  lightening: white whiter whiten fair fairer fairness pale paler lighten lighter
  ultraviolet: sunbed sunbeds tanning uv solarium sunbathe
  bone: bone bones skull jaw jawline chin cheekbones zygos maxilla palate teeth tooth nose ears
  skin: skin face cheek cheeks forehead temple complexion scalp neck
  limb: arm arms wrist wrists thigh thighs leg legs hand hands stomach hip hips ankle ankles feet fingers
  eye: eye eyes eyelid eyelids eyeball vision sight pupil blink
  airway: throat tongue lips mouth breathe breath air swallow chest heart voice airway
  speech: speech talking speak words slurred muddled confused drooling sense
  paralysis: droop drooping dropped hanging sagging slid paralyzed frozen numb tingly tingling weak twitch prickly
  collapse: faint dizzy collapse collapsed unconscious seizure spinning wheezy gasping choking hammering racing pounding flutter
  lesion: >-
    mole lump growth sore ulcer wound scab lesion blotch mark patch bump knot boil blister cyst nodule
    rash welts hives freckle birthmark ring circle hole streak stripe glands
  inflammation: >-
    swollen swelling puffed ballooning inflamed hot warm throbbing tender painful pain ache burning
    raw itchy itch fever temperature shivers
  discharge: >-
    bleed bleeding blood bloody pus ooze weep leak leaking crust crusty scaly scales wet soggy gunky
    smells bubbles bubbled burst open heal mend infected infection
  discoloration: black blue purple yellow green gray brown red blotchy
  change: >-
    bigger larger wider growing grown spreading changed changing doubled turned darker worse appeared
    sudden suddenly huge massive
  size: pea marble grape coin egg golf ball walnut quarter penny size handful clumps
  duration: days weeks months year since keeps lately recently
  onset: after ago yesterday today tonight now
  pregnancy: pregnant baby due newborn trimester conceive expecting breastfeeding nursing
  style: >-
    haircut hairstyle barber stylist bangs fringe fade taper layers bob curls curly frizz volume
    beard stubble mustache glasses frames sunglasses makeup foundation concealer contour blush
    eyeliner mascara lipstick brows moisturizer cleanser sunscreen serum toner shampoo conditioner
    routine style suit product pores cowlick
  humor: lol lmao haha
