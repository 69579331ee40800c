fillerWords: >-
  a all always an are become been bit constantly damn extremely fucking her his is just kinda literally my quite
  really so sooo such super that the their this totally very your

stopWords: >-
  about actual actually advice again ago almost alot already also although am and another any anyone
  anything anyway apparently around as at away basically be because being both bought bro bruh but
  by came can coach come could curious currently definitely did do does doing done dude each either
  eli else even ever every everything exactly fam few for fr from fuck gave get give go goes gone
  got gotten guess had haha has have having he heard here him honest honestly how however i idea if
  imo in into ish it kind lately like lil lmao lol lot lowkey made many may maybe me might mine most
  must n nah never ngl now o of oh omg on one onto or other our own people please possible pretty
  probably put question rather recommend recommendation s said seem she shit should since some
  someone something sometimes sort stuff suggest suggestion supposed sure t take tbh tell than them
  then there these they thing those though thought till tip to today told took try two ugh um until
  us use usually want was way we well went were what whatever whether which while who whole will
  with wonder would wtf yeah yes yesterday yet you

minorWords: >-
  after annoying app awful back bad before best better buy confused crazy day desperate dislike down
  dumb everyone feel finally friend full good happen happy hate help hopefully horrible husband
  impossible insane issue keep know little look love make mom month more much mum need no not off
  okay old only out over problem recently regular right say see serious seriously sister sorry still
  struggle stupid terrible think time too twice up wear week weird when where why wife year

intentTerms: often upkeep howlong avoid

areaTerms: hair skin beard glasses makeup brow lash lip teeth

# A message with none of these terms, nor one under narrowerTerms, is a follow-up or off topic.
subjectTerms: >-
  crown head mouth nostril powder roots
  acid alopecia arbutin argan attractive bald barber beanie beard beardruff bedhead biotin blade
  bleach bonnet borderline braces brassy breakage brow cancel cannotgrow canthal castor cateye
  centella chapped cheek cheekbone chin chintuck chlorine clay collagen collar cologne comb
  comedogenic confidence contacts cowlick darkcircle deodorant dermaplaning detangle diffuse dimple
  durag dye ear earring edges eye eyebag eyelid face faceshape faceyoga flaky follicle forehead
  fragrance frizz fwhr gel glasses gloss glow glowup glycerin groom growout guard guasha hair
  haircolor haircut hairspray hat heatless hooded hydrafacial jawline jewelry jojoba jowls
  ketoconazole kojic lamination lash lineup lip makeup maxilla measurement microblading microcurrent
  microneedling midface minoxidil monolid mousse mouthbreathing mouthtape mucin nape neck necklace
  neckline nizoral nose oily olaplex ombre ovalo overall overpluck patchtest perfume philtrum photo
  piercing pillowcase plopping pluck pomade posture potential priority product protectant puffy
  purge ratio razor refund relaxer retwist rosehip rosemary routine saltspray scan score scorechange selftan
  shave shed sideburns skin skincare skinquality smile squalane strand streak subscription sulfate
  sunburn symmetry tallow tan techneck teeth temple threading tightline tongue toppik toupee
  tranexamic tretinoin trim turtleneck twists undereye undertone unibrow vaseline volume wax widow
  wig

narrowerTerms:
  hair: >-
    haircut curly wavy coily frizz dandruff splitends blowdry airdry straighten shampoo dryshampoo
    conditioner leavein saltspray hairspray pomade clay mousse dye haircolor hairloss hairline receding
    scalp locs braids cornrows cowlick porosity perm keratin diffuser balayage ponytail bun blond
    finehair thickhair extensions middlepart sidepart growout bangs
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
