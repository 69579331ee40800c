stopWords: >-
  a about actually advice again ago all almost alot already also although am an and another any anyone
  anything anyway app around as at away basically be because been being best bit both bro bruh but by
  came can coach come could curious currently definitely did do does doing done dude each either else
  even ever every exactly fam feel few for fr from fuck fucking gave get give go goes going gone good
  got gotten guess had haha has have having he heard help her here him his honestly how however i idea if
  imo in into is it just keep kind kinda know lately like lil literally lmao lol look lot lowkey made make
  many may maybe me might mine more most much must my need ngl no not now of off oh omg on one only onto
  or other our out over own people please possible pretty probably put question quite rather really
  recommend recommendation right said say see seem she shit should so some someone something sometimes
  sort still stuff such suggest suggestion super supposed sure take tbh tell than that the their them
  then there these they thing think this those though thought tip to told too totally try ugh um up us
  use usually very want was way we well went were what whatever when where whether which while who whole
  will with wonder would wtf yeah yes yet you your s t ish better always never two

# A message with none of these terms, nor one under narrowerTerms, is a follow-up or off topic.
subjectTerms: >-
  hair haircut beard glasses makeup skin skincare face faceshape jawline chin cheek cheekbone forehead
  nose lip eye ear neck temple teeth smile brow unibrow lash eyelid hooded monolid canthal philtrum
  midface dimple jowls score scan skinquality symmetry potential overall confidence attractive glowup
  priority subscription streak ratio measurement borderline groom barber posture techneck chintuck
  faceyoga mouthbreathing mouthtape guasha puffy undertone hat beanie earring necklace piercing jewelry
  collar turtleneck cologne fragrance perfume deodorant contacts biotin collagen rosemary castor
  lineup guard growout sideburns cowlick pomade clay mousse gel wax saltspray hairspray haircolor dye
  selftan tan sunburn vaseline microneedling dermaplaning patchtest chapped darkcircle undereye eyebag
  oily frizz pillowcase durag bonnet wig toupee routine ovalo photo minoxidil

narrowerTerms:
  hair: >-
    haircut curly wavy coily frizz dandruff splitends blowdry airdry straighten shampoo dryshampoo
    conditioner leavein saltspray hairspray pomade clay mousse dye haircolor hairloss hairline receding
    scalp locs braids cornrows cowlick porosity perm keratin diffuser balayage ponytail bun blond
    extensions middlepart sidepart growout bangs
  haircut: >-
    fade taper undercut buzz crewcut quiff pompadour mullet wolfcut bob lob pixie shag layers mohawk
    slickback barber afro caesar edgar shavehead
  bangs: curtainbangs sidebangs
  hairloss: receding minoxidil
  beard: goatee stubble mustache cheekline cleanshaven beardstache
  shave: razor razorburn ingrown aftershave shaver
  glasses: sunglasses aviator wayfarer rimless browline clubmaster lens
  makeup: >-
    foundation concealer contour bronzer blush highlighter eyeliner eyeshadow mascara lipstick lipliner
    primer cakey
  skin: >-
    skincare acne pore blackhead whitehead darkspot wrinkle redness skintype cleanser moisturizer
    sunscreen serum toner exfoliate freckles scar milia melasma complexion smileline bacne whitecast
    barrier pimplepatch
  skincare: >-
    retinol adapalene vitaminc niacinamide hyaluronic salicylic glycolic azelaic benzoyl ceramide peptide
    bakuchiol cerave cetaphil micellar
  retinol: adapalene
  exfoliate: glycolic
  acne: bacne whitehead pimplepatch
  jawline: mewing jawtrainer gum doublechin weakchin facefat masseter
  chin: doublechin weakchin
  posture: techneck chintuck
  score: skinquality potential overall
  trim: trimmer
