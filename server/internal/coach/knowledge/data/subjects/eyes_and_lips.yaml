answers:
  - question: How do I do winged eyeliner?
    phrasings: >-
      eyeliner; start eyeliner; eyeliner uneven; pencil or liquid eyeliner; tightline; apply
      eyeliner
    text: >-
      Look straight ahead with your eyes open. Draw a short flick that continues your lower lash
      line toward the tail of your brow, join its tip back to the upper lashes, and fill it in.
      Mark both sides before thickening either. A felt tip or dark shadow is easiest, and a swab
      with micellar water sharpens the edge.

  - question: Which makeup suits hooded eyes?
    phrasings: >-
      hooded eyes; eyeliner hooded eyes; monolid; eyeshadow hooded eyes; eyeliner disappears;
      downturned eyes makeup; droopy eyes makeup
    text: >-
      On hooded eyes or monolids, apply makeup with your eyes open, looking straight ahead. Blend
      matte shadow slightly above your natural crease so it stays visible. Keep liner thin or
      tightline the upper lashes, and draw the wing straight over the fold, the "bat wing." Primer
      and waterproof formulas stop transfer, and curled lashes open the eye.

  - question: How do I make my eyes look bigger?
    phrasings: >-
      eyes look bigger; small eyes; makeup small eyes; look more awake makeup; eye shape makeup
    text: >-
      Curl your lashes and add mascara, line only the outer half of the upper lid, and put a nude
      pencil on the lower waterline. A light shade at the inner corners and brows brushed upward
      open things further. Dark liner all the way around makes eyes look smaller.

  - question: How do I apply eyeshadow?
    phrasings: >-
      eyeshadow; eyeshadow color; smoky eye; eyeshadow for brown eyes; eyeshadow blue eyes;
      eyeshadow creasing; eye makeup
    text: >-
      Prime the lid, blend a mid-tone matte through the crease, press a lighter shade on the lid,
      and deepen the outer corner. For a smoky eye, smudge dark pencil along the lashes first.
      Copper brings out blue eyes, plum brings out green and hazel, and brown eyes suit nearly
      anything, especially bronze or navy.

  - question: How do I stop mascara from smudging?
    phrasings: >-
      mascara; mascara smudge; eyeliner smudge; mascara clumps; lashes will not hold curl; curl
      lashes; straight lashes; oily eyelids; eye makeup transfers; lashes point down; lashes dead
      straight
    text: >-
      Switch to a tubing mascara, which resists oil and slides off with warm water, and dust a
      little powder under your eyes. Curl before mascara, for 10 seconds; waterproof formulas hold
      a curl best. Wipe the wand, wiggle from the roots and stop at two coats to avoid clumps.

  - question: How can I get longer lashes?
    phrasings: >-
      lash; lash serum; grow lashes; lash lift; lash extensions; castor oil lashes; false lashes;
      vaseline lashes; lashes look longer without mascara
    text: >-
      Castor oil and petroleum jelly condition lashes but won't grow them. Serums with
      prostaglandin ingredients can, but may irritate the eyes, darken the lids or hollow the
      area, so read the label; peptide ones are milder and subtler. A professional lift and tint
      lasts 6 to 8 weeks, and extensions need fills every 2 to 3 weeks.

  - question: Which lipstick shade suits me?
    phrasings: >-
      lipstick; lipstick shade; red lipstick; nude lipstick; lipstick last longer; lipstick
      undertone; lip gloss
    text: >-
      Cool undertones suit berry, rose and blue-reds; warm ones suit coral, terracotta and
      orange-reds. For a nude, go one or two shades deeper than your own lips. To make it last,
      fill in with liner, apply, blot and apply again.

  - question: How do I make my lips look fuller?
    phrasings: >-
      thin lips; lipliner; bigger lips without filler; plump lips; small lips; lips; long philtrum
    text: >-
      Use a liner close to your lip color and go about 1 mm over the edge, only at the cupid's bow
      and the center of the lower lip. Fill in, then dab gloss or a lighter shade in the middle.
      Hydrated lips look fuller, and dark mattes make them look smaller. Suction gadgets only
      bruise.

  - question: How do I fix chapped lips?
    phrasings: >-
      chapped; lips flaky; lip balm; lip care; lips peeling; dark lips; lip scrub
    text: >-
      Use a plain ointment such as petroleum jelly or lanolin several times a day and thickly at
      night. Skip balms with menthol, camphor or fragrance, and try not to lick or pick. By day,
      wear a balm with SPF 30, which also limits darkening. They usually heal in 1 to 2 weeks.

  - question: How do I make my eyes look lifted or closer or farther apart?
    phrasings: >-
      close set eyes; wide set eyes; lift eyes makeup; fox eye; deep set eyes; round eyes almond;
      downturned eyes
    text: >-
      Put depth where you want the eye to extend. For close-set eyes, keep the inner corners light
      and wing liner outward. For wide-set eyes, bring liner and shadow into the inner corners. To
      lift downturned eyes, end the liner just before the outer corner and flick it up, with
      mascara on the top lashes only.
