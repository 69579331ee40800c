title: Oversized frames
aliases: [oversized glasses, oversized frames, big glasses, large frames, butterfly frames]
tags:
  styleExpression: feminine
bestFor: [oblong]
favoredTraits: [long-face, straight-sides]
reasons:
  square: Big, rounded lenses match a square’s scale and soften it.
  oblong: Tall lenses cover more of an oblong face, so it reads shorter.
  triangle: A wide butterfly shape makes a triangle’s jaw look narrower.
cautions:
  oval: Frames much wider than the face hide an oval’s balance. Stay close to your own width.
  diamond: Very wide lenses hide a diamond’s cheekbones and make the chin look smaller. Size down.
adjustments:
  long-face: go as deep as 50 mm
  short-face: stop at about 45 mm deep
  wide-forehead: choose a clear or pale acetate
detail:
  - heading: What to look for
    paragraphs:
      - Deep, softly squared lenses in light acetate, no more than 3 mm wider than your face on each side.
  - heading: Size
    paragraphs:
      - "Start near 55-17-140: lens width, bridge and arm length in mm, printed inside the arm."
  - heading: Fit check
    paragraphs:
      - The rims should stay off your cheeks. Ask about thinner lenses to cut the weight.
