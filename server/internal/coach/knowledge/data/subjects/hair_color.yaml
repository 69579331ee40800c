topic: hair
answers:
  - question: Which hair color would suit me?
    phrasings: >-
      haircolor; haircolor for my skin tone; should i dye my hair; should i go blond; dye my hair
      darker; red hair suit; black or brown hair; haircolor undertone; ginger hair suit; blond
      hair suit; dark hair suit
    text: >-
      Undertone matters more than face shape. Warm skin suits honey, caramel, copper and
      chocolate; cool skin suits ash, platinum, burgundy and blue-black; neutral skin suits most.
      Staying within two shades of your natural color is the easiest to keep up. A semi-permanent
      gloss lets you try it for a few weeks.

  - question: How do I dye my hair at home?
    phrasings: >-
      dye; dye at home; dye safe; semi permanent vs permanent dye; dye damage; how often dye; dye
      my hair myself; dye hair black
    text: >-
      Do the patch test 48 hours before, every time. Stay within two shades of your color, and buy
      two boxes for long hair. Protect your hairline with petroleum jelly, wear gloves, work in
      four sections and follow the timing exactly. Semi-permanent dye is gentlest. Touch up only
      the roots, every 4 to 6 weeks.

  - question: What should I know before bleaching my hair?
    phrasings: >-
      will bleach damage my hair; bleach hair; bleach my hair at home; platinum; lighten dark
      hair; bleach buzz cut; go from black to blond; bleach; go lighter hair; bleach damage how
      bad; dye hair silver; lemon juice lighten hair; dyed black to brown; remove black dye;
      lighten dyed hair; color remover
    text: >-
      Bleach permanently weakens hair, and dark hair often needs two or three sessions several
      weeks apart, so a salon is the safer choice. Never bleach over relaxer or henna, and do a
      strand test first. Expect to use toner, a weekly mask and a bond treatment, with root
      touch-ups every 6 to 8 weeks.

  - question: How do I keep color from fading or going brassy?
    phrasings: >-
      brassy hair; purple shampoo; dye fading; hair turned orange; dye last longer; blond yellow;
      hair toner; orange bleached hair; yellow bleached hair; tone hair; highlights going orange
    text: >-
      Wait 48 hours to wash after coloring, then use a color-safe shampoo and cool water, 2 to 3
      times a week. Purple shampoo cancels yellow and blue shampoo cancels orange: use it once a
      week for 3 to 5 minutes. Heat, sun and chlorine fade color fastest. A salon gloss refreshes
      it for 4 to 6 weeks.

  - question: Should I get highlights or balayage?
    phrasings: >-
      highlights; balayage; balayage vs highlights; money piece; ombre
    text: >-
      Foil highlights start at the root, look brighter and need a touch-up every 6 to 8 weeks.
      Balayage is painted on lower down, so it grows out softly over 3 to 6 months. Lighter pieces
      draw the eye and add width wherever they sit, so place them by the feature you want to show.

  - question: What can I do about gray hair?
    phrasings: >-
      gray hair; going gray early; pluck gray hair; cover grays; white hairs; reverse gray hair;
      gray beard; gray; let gray grow in; hair gone white; go gray gracefully; gray at the temples
    text: >-
      Graying is mostly genetic, and can't reliably be reversed. Plucking one won't bring more,
      but snipping is kinder to the follicle. To blend it, use a demi-permanent color one shade
      lighter than your own, which fades without a line; beards need a dye made for the face. To
      show it off, keep a sharp cut and use purple shampoo weekly.
