title: Crew cut
aliases: [crew cut, crewcut, ivy league, short back and sides, taper, taper fade]
tags:
  hairTextures: [straight, wavy, curly]
  hairLengths: [short]
  styleExpression: masculine
bestFor: [square]
favoredTraits: [angular-jaw, short-face]
reasons:
  oval: A short, graduated top keeps an oval open and tidy.
  round: The small lift at the front and close sides add length to a round face.
  square: Tapered sides echo the clean lines of a square jaw.
  heart: Left longer and swept sideways, the front softens a heart shape’s hairline.
  oblong: With fuller sides and a low front, it keeps an oblong face in proportion.
  triangle: Cut with fuller sides, it squares off the top of a triangle to match the jaw.
adjustments:
  long-face: keep the front under 1.5 in (4 cm)
  narrow-forehead: leave a little extra at the temples
  wide-cheekbones: start the taper low
detail:
  - heading: What to ask for
    paragraphs:
      - "“A crew cut: 1.5 in (4 cm) at the front, shorter toward the crown. A #3 on the sides, tapered to a #1 at the edges.”"
  - heading: How to style it
    paragraphs:
      - Rub a pea-sized dab of matte paste between your palms. Work it through dry hair, then push the front up and slightly across.
  - heading: Upkeep
    paragraphs:
      - Trim every 3 to 4 weeks.
