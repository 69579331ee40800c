oval:
  - category: hair
    title: Hair that covers the face
    reason: Long, heavy pieces over the eyes and cheeks hide an oval’s outline. Keep one or the other clear.
  - category: hair
    title: Very tall styles with shaved sides
    reason: A lot of height can tip an oval toward long. Keep the lift moderate.
  - category: glasses
    title: Very narrow frames
    reason: Frames that stop short of the temples make an oval look longer. Match your face’s width.
  - category: makeup
    title: Heavy all-over contour
    reason: An oval has little to rebalance, so strong shading mostly shows as makeup. One soft shadow is enough.
  - category: makeup
    title: Very high, drawn-on arches
    reason: A steep arch lengthens an oval. Follow your natural brow bone.
  - category: beard
    title: A long, narrow beard
    reason: Length at the chin alone stretches an oval. Keep the sides in proportion.
  - category: beard
    title: A neckline on the jawbone
    reason: Shaving too high takes away an oval’s jaw definition. Keep the line just above the Adam’s apple.
  - category: guide
    title: Very long, thin earrings
    reason: Shoulder-length drops can stretch an oval. Stop near the jaw.
  - category: guide
    title: Close-up selfies
    reason: A lens a few inches away distorts an oval’s proportions. Step back and zoom in.
round:
  - category: beard
    title: Mutton chops
    reason: Hair on the cheeks with a bare chin widens a round face. Put the length at the chin.
  - category: guide
    title: Chokers and tight, high necks
    reason: They shorten a round face. An open collar gives it room.
  - category: guide
    title: Snug, round beanies
    reason: They repeat a round outline. Leave some height at the crown.
square:
  - category: glasses
    title: Frames narrower than the jaw
    reason: A small frame makes a square jaw look wider. Go up a size.
  - category: makeup
    title: Sharp stripes of contour
    reason: Hard lines add more angles to a square face. Blend in curves.
  - category: makeup
    title: Thin, pointed brows
    reason: Fine, angular brows look slight above a square jaw. Keep them full and softly curved.
  - category: beard
    title: Wide, flared sideburns
    reason: "Bulk at the sides broadens a square face. Taper them to a #2."
  - category: guide
    title: Square necklines
    reason: They repeat a square jaw. A scoop or soft V gives contrast.
  - category: guide
    title: Flat, boxy hats
    reason: A flat crown squares off the top of the face too. Try a rounded one.
heart:
  - category: makeup
    title: Shimmer on the temples
    reason: Shine there widens a heart shape’s forehead. Keep it on the cheeks and chin.
  - category: guide
    title: High-angle selfies
    reason: Shooting from above enlarges a heart shape’s forehead. Keep the lens at eye level.
  - category: guide
    title: Earrings that taper to a point
    reason: They repeat a heart shape’s chin. Choose a pair that widens at the bottom.
diamond:
  - category: hair
    title: High skin fades
    reason: Bare temples make a diamond’s cheekbones look wider. Keep the fade low.
  - category: beard
    title: Bushy cheeks with a short chin
    reason: Volume up high adds to a diamond’s widest point. Keep the fullness low.
  - category: guide
    title: Tall, narrow hats
    reason: A pinched crown narrows the top of a diamond. Choose a wider, lower one.
  - category: guide
    title: Hard overhead light
    reason: It casts deep shadows under a diamond’s cheekbones. Face a window instead.
oblong:
  - category: glasses
    title: Small, narrow lenses
    reason: Tiny frames leave more of an oblong’s length on show. Look for 40 mm of depth or more.
  - category: guide
    title: Deep V-necks with long pendants
    reason: Together they extend an oblong’s length. Add a crew neck underneath.
  - category: guide
    title: Tall crowns and peaked beanies
    reason: They add height to an oblong face. Cuff the beanie and wear it low.
triangle:
  - category: glasses
    title: Narrow or bottom-heavy frames
    reason: Low weight points to a triangle’s jaw. Look for width and detail on top.
  - category: beard
    title: Chin straps
    reason: A thin line traces the full width of a triangle’s jaw. Even stubble is softer.
  - category: guide
    title: Wide earrings at jaw level
    reason: They add width where a triangle has the most. Wear them higher.
  - category: guide
    title: Low-angle photos
    reason: Shooting from below enlarges a triangle’s jaw. Raise the lens to just above your eyes.
