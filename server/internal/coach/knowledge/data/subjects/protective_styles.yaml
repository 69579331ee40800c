topic: hair
answers:
  - question: How long can I keep braids in?
    phrasings: >-
      braids upkeep; how long braids; protective styles; wash braids; cornrows how long; twists
      how long; braids itchy
    text: >-
      Keep box braids or twists for 6 to 8 weeks and cornrows for 2 to 4. Wash your scalp every 2
      weeks with diluted shampoo and dry fully, mist with leave-in a few times a week, and sleep
      in satin. Braids should never feel tight; knotless ones pull less. Give your hair a week or
      two of rest between installs.

  - question: How do I start and maintain locs?
    phrasings: >-
      start locs; locs upkeep; retwist; wash locs; how often retwist locs
    text: >-
      Start with comb coils or two-strand twists on at least 2 to 4 inches of hair. They take 6 to
      18 months to mature. Wash every 1 to 2 weeks with a residue-free shampoo and dry completely.
      Retwist no more than every 4 to 6 weeks to protect the roots, and use a light mist or oil
      rather than wax.

  - question: Can tight hairstyles thin my edges?
    phrasings: >-
      traction alopecia; thinning edges; tight ponytail hair loss; braids hairline; bun receding
      hairline; grow edges back; edges; edges disappearing; slick bun edges; claw clip damage;
      hair ties breakage; ponytail every day bad
    text: >-
      Steady pulling from tight ponytails, buns, braids or extensions can thin the hairline, which
      is called traction alopecia. Caught early, it usually grows back in 3 to 6 months once the
      tension stops. Wear looser styles, vary the position, use fabric ties and go easy on edge
      gel and brushing.

  - question: Should I get a perm?
    phrasings: >-
      perm; perm men; how long does a perm last; perm damage; perm upkeep; make straight hair
      curly
    text: >-
      A perm gives straight hair waves or curls for 3 to 6 months. You need about 3 to 4 inches of
      hair that hasn't been bleached. Have it done in a salon, and bring a photo of the curl size.
      Keep it dry for 48 hours afterward, then treat it like curly hair, with gentle shampoo,
      conditioner and curl cream.

  - question: Is a keratin treatment or relaxer worth it?
    phrasings: >-
      keratin; relaxer; brazilian blowout; permanently straighten hair; chemical straightening;
      silk press
    text: >-
      A keratin treatment smooths frizz for 3 to 5 months; ask for a formaldehyde-free formula. A
      relaxer straightens permanently and weakens the strand, so leave 8 to 12 weeks between
      touch-ups and never combine it with bleach. Both are salon jobs. A silk press gives a
      similar look until your next wash, with heat alone.
