title: Light stubble
aliases: [stubble, light stubble, five o'clock shadow, 5 o'clock shadow, three day beard]
tags:
  styleExpression: masculine
bestFor: [square, triangle]
favoredTraits: [angular-jaw, long-face]
reasons:
  oval: A light shadow outlines an oval’s jaw without changing it.
  square: A square jaw needs only a little shading to stand out.
  diamond: A soft shadow gives a diamond’s lower half more presence.
  oblong: It adds texture to an oblong face and no length at all.
  triangle: It shades a triangle’s jaw without adding any width.
adjustments:
  tapered-jaw: keep a crisp neckline for definition
  angular-jaw: let the neckline fade out naturally
  long-face: leave the cheek line high
detail:
  - heading: How to get it
    paragraphs:
      - "Grow it for 3 to 4 days, then trim everything to 1/16 in (1.5 mm), a #0.5 guard."
      - Shave the strays on your upper cheeks, and go over your neck without a guard.
  - heading: Upkeep
    paragraphs:
      - Trim every 2 to 3 days and moisturize afterward.
