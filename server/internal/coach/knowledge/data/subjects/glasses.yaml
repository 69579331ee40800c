answers:
  - question: Which glasses suit my face shape?
    phrasings: >-
      glasses; glasses for my face shape; what frames should i get; glasses suit me; new glasses;
      choose glasses; glasses shape; regular glasses; normal glasses; reading glasses shape;
      prescription glasses shape; best glasses for me; glasses that suit my face; glasses for
      strong jaw; glasses for wide jaw; glasses for pointy chin; glasses for chubby face
    matches: glasses
    shapeNotes:
      oval: >-
        An oval suits most frames, as long as they are about as wide as the face.
      round: >-
        For a round face, angular frames add definition: rectangular, square or browline.
      square: >-
        For a square face, round or oval frames with thin rims soften the angles.
      heart: >-
        For a heart face, choose light, rimless, round or bottom-heavy frames, such as aviators,
        that add width lower down.
      diamond: >-
        For a diamond face, oval, cat-eye or browline frames widen the brow and soften the
        cheekbones.
      oblong: >-
        For an oblong face, deep or oversized frames break up the length.
      triangle: >-
        For a triangle face, top-heavy frames such as browline or cat-eye balance the jaw.
    text: >-
      Frames look best when they match your face's width and contrast with its outline: angles on
      soft faces, curves on angular ones. In Matches you can try them on your own photo.

  - question: Which sunglasses suit my face shape?
    phrasings: >-
      sunglasses; sunglasses for my face shape; sunglasses suit me; choose sunglasses; what
      sunglasses should i get
    matches: glasses
    shapeNotes:
      oval: >-
        An oval can wear most sunglasses, from wayfarers to aviators.
      round: >-
        For a round face, angular sunglasses add definition: square, rectangular or wayfarer.
      square: >-
        For a square face, round, oval or aviator sunglasses soften the angles.
      heart: >-
        For a heart face, aviator, round or rimless sunglasses keep the top light and add width
        lower down.
      diamond: >-
        For a diamond face, oval, cat-eye or browline sunglasses balance the cheekbones.
      oblong: >-
        For an oblong face, oversized sunglasses, wayfarers or deep aviators break up the length.
      triangle: >-
        For a triangle face, browline, cat-eye or aviator sunglasses add width up top.
    text: >-
      Sunglasses can run a little larger than glasses and cover your brows. Look for a UV400
      label, since a dark tint alone doesn't protect your eyes.

  - question: Which glasses should I avoid?
    phrasings: >-
      glasses to avoid for my face shape; worst glasses; sunglasses to avoid; frames not suit me
    stylesToAvoid: glasses
    text: >-
      These are tendencies, not rules. A frame that fits your width and bridge well can carry
      almost any shape.

  - question: How should glasses fit?
    phrasings: >-
      glasses size; numbers on glasses; glasses too big; glasses fit; 52 18 140; measure for
      glasses; buy glasses online; pupillary distance; glasses too wide; glasses width; frame too
      narrow; lens width; bridge size; glasses too small for my face; glasses measurements; where
      should glasses sit; frames wider than my face; how wide glasses; should glasses be wider
      than face
    text: >-
      The three numbers inside the arm, such as 52-18-140, are lens width, bridge width and arm
      (temple) length in millimeters. Start from a pair that fits and stay within 2 mm. The frame
      should be as wide as your face, with your eyes centered, the top at or just below your
      brows, and the bottom clear of your cheeks when you smile.

  - question: How do I stop my glasses sliding down?
    phrasings: >-
      glasses slip; glasses slip down my nose; glasses loose; low nose bridge glasses; glasses
      touch my cheeks; flat nose bridge; asian fit; pushing glasses up all day; glasses fall off
      nose; glasses lift when i smile; sunglasses slip
    text: >-
      Have an optician tighten the arms and adjust the nose pads, which is usually free. Stick-on
      silicone pads, ear hooks or a little glasses wax also help, as does washing oil off the
      frame daily. If they sit on your cheeks, look for a low-bridge fit or adjustable nose pads.

  - question: Which frame color suits me?
    phrasings: >-
      glasses color; black or tortoise frames; gold or silver glasses; clear frames; glasses color
      skin tone; metal or plastic frames; thick or thin frames; glasses for pale skin; glasses for
      dark skin; glasses with gray hair; glasses blond hair; wire or acetate; what color frames;
      tortoise or black; tortoise
    text: >-
      Warm undertones suit tortoiseshell, honey, olive and gold; cool undertones suit black, gray,
      navy and silver. Dark, thick acetate makes a statement and suits strong contrast between
      hair and skin. Clear or thin metal frames are softer and lighter to wear. Tortoiseshell is
      the safest all-rounder.

  - question: Which frames work with thick lenses?
    phrasings: >-
      strong prescription glasses; thick lenses; glasses make my eyes look small; high index lens;
      glasses make eyes big; high prescription frames; prescription minus lenses; coke bottle
      lenses; bad eyesight frames; prescription frames
    text: >-
      Choose a small, rounded, full-rim frame with your eyes centered, since lenses get thicker
      toward the edge. Acetate hides the edge better than rimless. Ask your optician about
      high-index (1.67 or 1.74) aspheric lenses with an anti-reflective coating, which also lessen
      the change in eye size.

  - question: Which glasses suit my nose and eyes?
    phrasings: >-
      glasses for big nose; glasses for long nose; glasses close set eyes; glasses wide set eyes;
      glasses for small face; glasses for wide face; glasses for big head; glasses big forehead;
      sunglasses for big head; sunglasses small face; sunglasses big nose
    text: >-
      A low, dark bridge shortens a nose, and a high or keyhole bridge lengthens it. A clear
      bridge opens up close-set eyes, and a bold one draws wide-set eyes together. For a small
      face, look for lenses under 50 mm wide; for a wide one, 55 mm or more with spring hinges.

  - question: Why do my glasses leave marks or pinch?
    phrasings: >-
      glasses marks on nose; glasses dents; glasses pinch; glasses acne; glasses uneven; glasses
      too tight; glasses behind ears; glasses give me pimples on nose; breakouts where glasses sit
    text: >-
      Marks mean the weight is sitting on too small an area. Ask an optician to widen the pads or
      arms and level the frame, and consider lighter lenses or titanium. Wash the pads and arms
      daily with a drop of dish soap, which also prevents breakouts where they touch.

  - question: Do blue light or polarized lenses matter?
    phrasings: >-
      blue light glasses; polarized; lens coating; anti reflective; transition lenses; uv
      protection sunglasses; glasses glare in photos; lens tint; cheap sunglasses protect eyes
    text: >-
      An anti-reflective coating is worth it, since it cuts glare and shows your eyes in photos.
      Blue-light filters have little evidence for eye strain; regular screen breaks do more. For
      sunglasses, UV400 is what protects you, while polarization only reduces glare from roads and
      water.

  - question: Should I wear glasses or contacts?
    phrasings: >-
      glasses or contacts; contacts; do i look better without glasses; colored contacts; glasses
      with a beard
    text: >-
      Glasses and contacts can both look great. Glasses add structure and work like an accessory,
      while contacts leave your features open and are easier for sports. With a full beard or
      bangs, lighter frames keep things uncluttered. Get any contacts, including colored ones,
      fitted by an optometrist, and take them out to sleep.

  - question: How do I clean glasses and stop fogging?
    phrasings: >-
      clean glasses; glasses fog; smudged lenses; scratched lenses
    text: >-
      Rinse with lukewarm water, rub a drop of plain dish soap over the lenses, rinse again and
      dry with a microfiber cloth. Shirts and paper towels scratch coatings, and scratches can't
      be polished out. Anti-fog wipes or spray last about a day.

  - question: How do I get used to how I look in glasses?
    phrasings: >-
      look nerdy in glasses; hate how i look in glasses; first pair of glasses; glasses make me
      look older; glasses trendy
    text: >-
      New frames always look loud to you for the first 2 weeks, and other people adjust in
      seconds. If they still feel wrong, it's usually the size: they should match your face's
      width and follow your brow line. Thin metal, clear or tortoiseshell frames are the easiest
      to wear, and a slight upsweep lifts the face.

  - question: Should my eyebrows show above my glasses?
    phrasings: >-
      eyebrows above glasses; should glasses cover eyebrows; frames hide my brows; sunglasses
      cover eyebrows; glasses brow line
    text: >-
      With regular glasses, the top of the frame should sit at or just below your brows and follow
      their line, so at least half of each brow shows. Brows seen through the lenses usually mean
      the frame is too big or sits too high. Sunglasses are the exception, and can cover them.

  - question: Do wayfarers or aviators suit me better?
    phrasings: >-
      wayfarer or aviator; ray ban; classic sunglasses which
    shapeNotes:
      round: >-
        Wayfarers are the better fit for a round face.
      diamond: >-
        Wayfarers are the better fit for a diamond face.
      square: >-
        Aviators are the better fit for a square face.
      heart: >-
        Aviators are the better fit for a heart face.
      triangle: >-
        Aviators are the better fit for a triangle face.
      oval: >-
        Both work on an oval face.
      oblong: >-
        Both work on an oblong face.
    text: >-
      Wayfarers are angular and top-heavy, so they add structure to soft outlines. Aviators are
      curved and hang lower, so they soften a strong jaw and add width near a narrow chin. Check
      that either pair clears your cheeks when you smile.
