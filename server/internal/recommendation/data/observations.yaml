# Clauses that open a reason's second sentence: "<observation>, so <adjustment>."
# `slight` applies inside the typical range, `marked` outside it. A section uses each at most once.
long-face:
  slight:
    - Your face runs slightly long
    - Your proportions lean a little long
    - You have a touch of extra length
    - Your face is a bit long for its width
  marked:
    - Your face is long for its width
    - Your proportions run long
    - You have length to work with
    - Your face measures on the long side
short-face:
  slight:
    - Your face runs slightly short
    - Your proportions lean compact
    - You have room for a little more length
    - Your face is a bit short for its width
  marked:
    - Your face is short for its width
    - Your proportions are compact
    - You have room for more length
    - Your face measures on the short side
wide-forehead:
  slight:
    - Your forehead is a little wide for your jaw
    - Your width sits slightly high
    - Your forehead leans broad next to your jaw
    - You carry a touch more width up top
  marked:
    - Your forehead is wide for your jaw
    - Your width sits high
    - Your forehead is broad next to your jaw
    - You carry your width up top
narrow-forehead:
  slight:
    - Your forehead is a little narrow for your jaw
    - Your forehead leans slim next to your jaw
    - You have room for a touch more width up top
    - Your temples run slightly narrow
  marked:
    - Your forehead is narrow for your jaw
    - Your forehead is slim next to your jaw
    - You have room for more width up top
    - Your temples run narrow
wide-cheekbones:
  slight:
    - Your cheekbones are a little wide for your jaw
    - Your cheekbones stand out slightly
    - Your cheekbones lean broad next to your jaw
    - You have a touch of extra width at the cheekbones
  marked:
    - Your cheekbones are wide for your jaw
    - Your cheekbones stand out
    - Your cheekbones are broad next to your jaw
    - You have extra width at the cheekbones
straight-sides:
  slight:
    - Your face is fairly straight from cheek to jaw
    - Your jaw keeps much of your cheekbones’ width
    - Your outline narrows only gently below the cheeks
    - Your sides run fairly straight
  marked:
    - Your face is quite straight from cheek to jaw
    - Your jaw keeps most of your cheekbones’ width
    - Your outline narrows little below the cheeks
    - Your sides run straight
angular-jaw:
  slight:
    - Your jaw is slightly angular
    - Your jaw has a bit of a corner
    - Your jawline leans angular
    - Your jaw turns a little sharply
  marked:
    - Your jaw is angular
    - Your jaw has a clear corner
    - Your jawline is sharply angled
    - Your jaw turns sharply
tapered-jaw:
  slight:
    - Your jaw angle is on the gentle side
    - Your jawline leans soft
    - Your jaw curves fairly smoothly
    - Your jaw has only a mild corner
  marked:
    - Your jaw angle is gentle
    - Your jawline is softly angled
    - Your jaw curves smoothly
    - Your jaw slopes evenly to the chin
