title: Box braids
aliases: [box braids, braids, knotless braids, long braids]
tags:
  hairTextures: [curly, coily]
  hairLengths: [long]
  styleExpression: neutral
bestFor: [round]
favoredTraits: [short-face, straight-sides]
reasons:
  oval: An oval suits braids worn down, up or parted anywhere.
  round: Long, vertical braids lengthen a round face.
  square: Braids that drape past a square jaw soften its corners.
  heart: Worn forward, braids add weight beside a heart shape’s chin.
  diamond: Flipped to one side, braids add fullness above a diamond’s cheekbones.
  oblong: Chunky, side-parted braids add width along an oblong face.
adjustments:
  long-face: stop the braids at your collarbone
  short-face: take the braids to mid-back
  wide-forehead: wear the braids with a side part
detail:
  - heading: What to ask for
    paragraphs:
      - “Medium knotless box braids to my chest, with light tension at the hairline.” Allow 4 to 6 hours. They should not hurt.
  - heading: Upkeep
    paragraphs:
      - Wash your scalp every 2 weeks and let the braids dry fully. Wrap them in satin at night, and take them out by 6 to 8 weeks.
