title: Side-parted twist-out
aliases: [twist out, twistout, braid out, wash and go]
tags:
  hairTextures: [curly, coily]
  hairLengths: [medium]
  styleExpression: feminine
bestFor: [heart]
favoredTraits: [wide-forehead, angular-jaw]
reasons:
  round: A deep part and one high side give a round face a diagonal.
  square: Soft, uneven volume offsets a square’s straight sides.
  heart: The part sweeps over a heart shape’s forehead, and the ends fill out the jaw.
  diamond: Defined coils add body at a diamond’s temples and chin.
  oblong: Full sides bring width to an oblong face.
adjustments:
  short-face: pin the smaller side flat
  long-face: fluff the sides and leave the crown
  wide-forehead: let the front fall over one brow
detail:
  - heading: What to ask for
    paragraphs:
      - “Long, rounded layers for a side part, to sit at my jaw in a twist-out.”
  - heading: How to style it
    paragraphs:
      - Part damp hair, add twisting cream and make 12 to 16 two-strand twists. Let them dry fully, unravel with oiled fingers and lift the roots.
  - heading: Upkeep
    paragraphs:
      - It lasts 4 to 5 days under a satin bonnet. Trim every 12 weeks.
