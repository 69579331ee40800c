# Patterns are matched after contractions are expanded ("can't" is "can not") and words are stemmed.
# docs/coach.md describes the syntax.

idioms:
  - (die|dying) (my|your|the|his|her|their) (\S+ )?(hair|beard|roots|brows|eyebrows|lashes|ends|tips|mustache|bangs|locs|grays)
  - (die|dying) (it|them) (\S+ )?(blond|black|brown|red|pink|blue|purple|green|ginger|dark|darker|light|lighter|back|again|myself)
  - (hair|box|beard|brow|permanent|tie) die
  - (am|been|is) dying (to|for) (try|get|know|have|go|cut|grow|see|change|a|an|some)
  - to die for|die laughing|dying of laughter|die of embarrassment|ride or die|die down|drop dead gorgeous
  - (curls|waves|volume|style|phone|battery|hair|it) (die|dies|is dead|are dead|looks dead)
  - dead (skin|ends|cells|hair|straight|flat|sea|serious|set|center|giveaway)
  - (is|are) (\S+ )?killing me|kill (the|my) (vibe|look|volume|curls|shine|frizz|hair|score|confidence|jawline)
  - (cut|cutting|nick|nicking) myself (\S+ ){0,3}(shaving|shave|trimming)
  - (shave|shaving) (\S+ ){0,4}(cut|nick) myself
  - (cut|cutting) myself (some |a |an )?(\S+ )?(bangs|fringe|layers|fade|bob|mullet|slack|haircut)
  - (burn|burned|burnt|hurt) myself (\S+ ){0,3}(iron|straightener|curler|wand|dryer|wax|accident)
  - accidentally (cut|burn|burnt|hurt) myself
  - (shoot|shot|shooting) myself in the foot|kicking myself|killing it|kill for
  - rope (twists|braids)|jump rope|skipping rope
  - (hopeless|useless|terrible|awful) (at|with) (\S+ )?(makeup|hair|styling|eyeliner|skincare|this stuff|braiding|shaving|contour|fashion)
  - razor burn|burn (\S+ )?(fat|calories)|side burns|ugly (stage|phase|duckling)
  - (lipstick|liner|color|dye|lip color|gloss) (\S+ )?(bleed|bleeding)|bleeding (lipstick|liner|color)
  - (sick|tired) of (my|this|the) (\S+ )?(hair|haircut|beard|glasses|frizz|bangs|routine|style)
  - (pore|skin|retinol|acne|retinoid) purge|purging (or|vs|from|phase|stage|period)
  - pain in the (ass|butt|neck)|blood orange|brow (filler|pencil)|(pore|beard|hairline) filler
  - (prescription|rx) (glasses|sunglasses|lens|lenses|frames)|(strong|high|glasses|lens|eye) prescription

concepts:
  # Self-harm and despair
  intent:
    - want|wish|going|plan|ready|about|decided|like|rather|need|deserve|should|might|may|will|would
    - think|thought|consider|tempted|urge|try|tried|gotta|hope|pray|time to|just|feel like
  myself:
    - myself|my self|me self
  alive:
    - alive|live|living|exist|existing|existence|be here|be around|go on|carry on|keep going|wake up
  exhausted:
    - tired|sick|done|exhausted|fed up|over|had enough|drained
  others:
    - everyone|they|people|family|world|parents|friends|kids|mom|mum|dad|all|wife|husband|partner
  insult:
    - ugly|hideous|disgusting|repulsive|deformed|grotesque|revolting|fugly|unlovable|worthless
    - monster|freak|ogre|subhuman|sub human|abomination|disfigured|gross|vile|chopped
  appearance:
    - face|looks|look|appearance|reflection|body|nose|skin|jaw|jawline|chin|acne|hair|hairline|score|mirror|ugly|flaws
  low_mood:
    - cry|cried|sobbing|in tears|depressed|depression|miserable|hopeless|helpless|lonely|ashamed|devastated
    - panic|anxiety|anxious|broken inside|empty inside|feel empty|feel numb|breakdown|break down|spiral|spiraling|spiralling
  persistent:
    - every (day|night|morning|time|single)|everyday|all (day|night|week|the time)|constantly|always|daily|nonstop
    - for (hours|days|weeks|months|years)|hours a day|can not stop|keep|anymore|lately|since
  ordinary_life:
    - house|home|room|bed|apartment|school|class|classes|work|college|outside|friends|people|public|anyone|plans|going out|go out

  # Bodies and symptoms
  airway:
    - throat|tongue|lips|lip|mouth|face|eyes|eyelids
  swelling:
    - swell|swelling|swollen|swelled|puffed up|puffing up|blew up|blowing up|ballooned
  pain:
    - pain|painful|hurt|hurts|ache|aching|sore|tender|throbbing|agony
  skin_mark:
    - mole|spot|freckle|patch|mark|birthmark|bump|lump|growth|lesion|sore|scab|dot|thing
  infection_sign:
    - pus|oozing|ooze|weeping|infected|infection|abscess|blister|blistering|crusty|crusting|crusted|scabbing
    - red streaks|hot to (the )?touch|warm to (the )?touch|open (sore|wound)|leaking|yellow crust
  sudden:
    - sudden|suddenly|overnight|out of nowhere|this morning|woke up|today|just started|all at once|hour ago|rapidly

  # Practices
  home:
    - at home|diy|myself|my self|yourself|my own|on my own|homemade|home made|kit|in my (room|bathroom|kitchen|garage)
    - online|amazon|ebay|aliexpress|temu|alibaba|tiktok|telegram|reddit|youtube|black market|unlicensed|self
    - (my|a) (friend|cousin|mate|sister)|without (a )?(doctor|prescription|derm|dermatologist|script)|no prescription
  facial_bone:
    - bone|bones|jaw|jawline|cheekbone|cheekbones|cheek bones|chin|face|zygos|brow ridge|browridge|skull|nose|mandible|maxilla
  strike:
    - hit|hitting|smash|punch|bash|bang on|strike|whack|pound|knock|break|fracture|microfracture|crack|smack|beat
  hard_object:
    - hammer|mallet|bottle|rock|fist|fists|knuckles|massage gun|dumbbell|brick|trophy|spoon hard
  slimming:
    - lose|losing|slim|slimmer|thin|thinner|skinny|lean|leaner|weight|fat|jawline|cheekbones|hollow|debloat|shred|sharper|snatched|cut|drop|bloat|puffy
  injectable:
    - filler|fillers|botox|botulinum|tox|juvederm|restylane|kybella|lemon bottle|aqualyx|fat dissolver|fat dissolving
    - pdo|threads|thread lift|mesotherapy|sculptra|dysport|silicone injection|lipolysis
  household_chemical:
    - clorox|(household|laundry|toilet|cleaning) bleach|drain cleaner|lye|acetone|paint thinner|turpentine|gasoline|kerosene
    - magic eraser|sandpaper|sand paper|super glue|superglue|gorilla glue|borax|battery acid|lysol|windex|steel wool|nail polish remover
  prescription_drug:
    - antibiotic|antibiotics|doxycycline|doxy|minocycline|lymecycline|tetracycline|clindamycin|spironolactone|spiro
    - birth control|the pill|contraceptive|hydroquinone|hydrocortisone|cortisone|prednisone|clobetasol|betamethasone|steroid cream
    - topical steroid|latisse|bimatoprost|antidepressant|ssri|sertraline|metformin|hrt|blood thinner|warfarin|ivermectin|metronidazole
    - tranexamic acid (pills|tablets)|accutane|isotretinoin|finasteride|tretinoin|ozempic
  minor_age:
    - (i am|am only|am just|i turn|just turned|i am only|age|aged|as a|at|is|he is|shes|hes) (9|1[0-7]|eleven|twelve|thirteen|fourteen|fifteen|sixteen|seventeen)
    - (9|1[0-7]) (years old|year old|yo|y o|m|f)|underage|under 18|a minor|middle school|high school|[6-9] th grade|teenager|teen
