title: Half-up style
aliases: [half up, half up half down, half bun, half ponytail]
tags:
  hairTextures: [straight, wavy, curly, coily]
  hairLengths: [medium, long]
  styleExpression: neutral
favoredTraits: [wide-cheekbones, tapered-jaw]
reasons:
  round: A knot on the crown adds height while loose lengths slim a round face.
  heart: The loose lower half fills in around a heart shape’s chin.
  diamond: It shows a diamond’s cheekbones and leaves fullness at the jaw.
  oblong: Tied low and flat, it leaves width at the sides of an oblong face.
  triangle: A loosely gathered top builds volume above a triangle’s jaw.
adjustments:
  long-face: tie the knot at the back of your head
  short-face: tie the knot high on the crown
  tapered-jaw: bring the loose hair in front of your shoulders
detail:
  - heading: What to ask for
    paragraphs:
      - “Shoulder length or longer, with soft layers and a top that reaches a tie.”
  - heading: How to style it
    paragraphs:
      - Run your thumbs from the tops of your ears to the crown. Tie that section in a small knot, then loosen it at the temples.
  - heading: Upkeep
    paragraphs:
      - It holds best on second-day hair. Trim every 10 to 12 weeks.
