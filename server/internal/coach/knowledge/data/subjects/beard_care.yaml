answers:
  - question: What can I do about a patchy beard?
    phrasings: >-
      patchy beard; beard patchy cheeks; mustache not connect to beard; can not grow a beard; thin
      beard; beard will not fill in; patchy; beard uneven growth; wispy beard; cannotgrow beard;
      beard only on neck; no hair on cheeks beard; bare spots beard; beard holes; one side of
      beard thinner; beard not connecting; still no beard at 20
    text: >-
      Patchy growth is very common. Give it 8 to 12 weeks before judging, since longer hairs cover
      a lot of gaps, and brush it down daily. If the cheeks stay thin, work with that: stubble at
      2 to 3 mm, a lower cheek line, a goatee or a mustache all look deliberate. Density is mostly
      genetics, and beards often keep filling in until 30.

  - question: How can I grow a thicker beard?
    phrasings: >-
      grow beard fast; thick beard; how long to grow a beard; beard growth oil; beard growth kit;
      start growing a beard; microneedling beard; beard stages; beard grows slow; beard vitamins;
      beard roller; how long full beard; what age beard fills in; beard awkward phase; beard
      growth tips; how long till beard fills in
    text: >-
      Genetics and age set your beard, and it often thickens into your late twenties. It grows
      about half an inch a month, so a short beard takes 4 to 6 weeks and a full one 2 to 4
      months. Growth oils and vitamins add no follicles, and rollers have little evidence. Sleep,
      enough protein and patience let it reach its potential.

  - question: Does minoxidil work on beards?
    phrasings: >-
      minoxidil beard; minoxidil on face; minoxidil patchy beard; minoxidil eyebrows; minoxidil on
      cheeks; minoxidil mustache
    text: >-
      Small studies of minoxidil show some extra beard growth after 3 to 4 months, but facial use
      is off-label and the gains may fade when you stop. It can cause dry, irritated skin,
      unwanted hair and, rarely, a fast heartbeat, and it's toxic to pets. Talk to a doctor or
      pharmacist before trying it, and skip it if you're under 18.

  - question: How do I stop beard itch and flakes?
    phrasings: >-
      itchy beard; beard dandruff; beardruff; flaky skin under beard; dry skin under beard;
      stubble itchy
    text: >-
      Itch peaks in weeks 2 to 3 and then fades. Wash with a gentle face cleanser, dry it well,
      and massage 3 to 5 drops of beard oil or a moisturizer down to the skin every day. Brush to
      lift flakes. If they persist, use a dandruff shampoo on the beard twice a week for a month.

  - question: Do I need beard oil or balm?
    phrasings: >-
      beard oil; beard balm; beard oil vs balm; soften beard; beard routine; wash beard; beard
      products; beard rough; how often beard oil; beard scratchy girlfriend; beard dry; beard
      care; beard shampoo; beard prickly; beard smells; how much beard oil; beard wash; stubble
      like sandpaper; stubble scratchy kissing; soften stubble; beard oil myth; does beard oil do
      anything; when to start beard oil
    text: >-
      Oil softens the hair and the skin under it: use 3 to 5 drops daily on a slightly damp beard.
      Balm adds light hold, which helps once it's over an inch. Neither makes it grow. Rinse
      daily, wash 2 to 3 times a week with a gentle cleanser or beard wash, and comb it into
      shape.

  - question: How do I tame a wiry or curly beard?
    phrasings: >-
      curly beard; wiry beard; beard sticks out; straighten beard; messy beard; scraggly beard;
      beard frizz; brush beard; beard like wire
    text: >-
      Condition your beard in the shower, add oil while it's damp, then blow-dry on low while
      brushing down with a boar-bristle brush. Set it with a thumbnail of balm. Snip strays with
      scissors rather than taking the whole length down, and keep the sides shorter than the chin.

  - question: Why is my beard a different color?
    phrasings: >-
      ginger beard; red hairs in beard; dye beard; blond beard; darken beard; beard color
      different from hair; light mustache
    text: >-
      Beard follicles make their own mix of pigment, so red, blond or gray hairs are completely
      normal. To even it out or make it look denser, use a dye made for beards, one shade lighter
      than you think, after a 48-hour patch test. It lasts 2 to 4 weeks. Tinted brow gel works for
      a day.

  - question: Why do I break out under my beard?
    phrasings: >-
      acne under beard; beard acne; skincare with a beard; beard oil acne
    text: >-
      Oil, sweat and heavy balms get trapped against the skin. Work a salicylic acid cleanser down
      to the skin once a day, rinse well and dry it fully. Swap coconut-based products for a few
      drops of squalane or jojoba, and clean your comb and trimmer weekly.

  - question: Will a beard affect my scan?
    phrasings: >-
      beard scan result; beard change face shape result; beard jawline score; shave before scan;
      beard mess up the scan; beard affect scan accurate
    text: >-
      A full beard hides the true jaw, so the scan may read the lower face as wider or longer, and
      Jawline becomes less reliable. Stubble makes little difference. To compare scans, keep your
      beard about the same length each time.

  - question: Will my beard fill in as I get older?
    phrasings: >-
      beard at 17; beard at 18; beard at 19; no beard at 21; what age full beard; teen mustache;
      only peach fuzz beard; cannotgrow beard age
    text: >-
      Very likely, at least somewhat. Facial hair usually starts on the upper lip and chin and
      reaches the cheeks last, and it keeps thickening into the late twenties or until 30.
      Genetics sets the final pattern. Until then, a clean shave or short, even stubble looks
      sharper than long, sparse growth.
