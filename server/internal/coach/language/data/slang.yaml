# Standard words, then the spellings that stand for them. Apostrophes are removed before lookup.
expansions:
  about: abt bout
  and: nd
  anymore: anymor anymoar nemore
  anyone: anybody
  are: r
  are not: arent
  because: bc bcs bcuz cuz coz cos cus
  blond: blonde
  can not: cant cannot cnt
  center: centre
  color: colour
  colored: coloured
  colors: colours
  could not: couldnt
  cut: cit
  did not: didnt
  die: d1e dei diee
  do not: dont dnt dunt
  does not: doesnt dosent dosnt
  everyone: everybody evryone
  girlfriend: gf
  going to: gonna gunna gona imma
  good: gud
  got to: gotta
  gray: grey greyish grayish
  graying: greying
  grays: greys
  hair: hiar har
  has not: hasnt
  have: hav hv
  have not: havent
  he is: hes
  hours: hrs hr
  how: hw
  how is: hows
  i am: im iam
  i do not care: idc idgaf
  i do not know: idk dunno
  i do not want: idw
  i have: ive
  i will: ill
  i would: id
  is not: isnt aint
  it is: its
  kill: kil kll k1ll
  kill myself: kms kmsing
  kill yourself: kys
  live: liv
  losing: loosing
  minutes: mins min
  moisturize: moisturise
  moisturizer: moisturiser
  moisturizing: moisturising
  months: mos
  mustache: moustache stache tache mustach
  my: mah
  myself: meself myslef mysef myslf
  no one: noone nobody
  no one is: noones
  nothing: nothin nuthin
  okay: ok okk kk
  overdose: oding
  people: ppl
  please: pls plz plss
  really: rly rlly
  recommendations: recs reccs
  right now: rn
  she is: shes
  should: shud shld
  should not: shouldnt
  someone: somebody
  something: smth sth somethin
  suicide: sewerslide suicde suiside
  thanks: thx ty thanx tysm thankyou
  that is: thats
  the: teh da
  there is: theres
  they are: theyre
  though: tho
  through: thru
  tomorrow: tmrw tmr tomoz
  tonight: tonite
  tonight is: tonights
  trying to: tryna
  want to: wanna wana
  was not: wasnt
  weeks: wks wk
  were not: werent
  what: wat wht wut
  what is: whats wats
  will not: wont
  with: w wit
  would: wud
  would not: wouldnt
  years: yrs yr
  you: u ya
  you are: youre
  your: ur
