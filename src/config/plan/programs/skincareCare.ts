import type { ProgramWeekContent } from '../../../types/planContent';
import { varyBy } from '../adaptiveText';
import { PROGRAM_HABITS } from '../habits';

export const SKINCARE_CARE_WEEKS: ProgramWeekContent[] = [
  {
    theme: 'What touches your face',
    days: [
      {
        title: 'Change your pillowcase',
        tasks: [
          'Put on a fresh pillowcase, and choose two days a week to do it.',
          'Keep a small towel just for your face, and let it dry fully between uses.',
        ],
      },
      {
        title: 'Wipe your screens',
        tasks: [
          'Clean your phone screen and the nose pads of any glasses.',
          'Take today’s calls on speaker or earphones.',
        ],
        habit: PROGRAM_HABITS.phoneScreen,
      },
      {
        title: 'Hands off',
        tasks: [
          'Notice when you rest your face on your hand or pick at it.',
          'Cover a spot that tempts you with a plain hydrocolloid patch instead of squeezing.',
        ],
      },
      {
        title: 'Clean your tools',
        tasks: [
          varyBy('groomingPref', {
            makeup: 'Wash brushes and sponges in mild soap, and dry them flat.',
            beard: 'Clean your trimmer, and replace any razor blade that tugs.',
            both: 'Wash any brushes and sponges, and replace any razor blade that tugs.',
          }),
          'Store them somewhere dry, away from the shower.',
        ],
        habit: PROGRAM_HABITS.brushes,
      },
      {
        title: 'Keep hair products on hair',
        tasks: [
          'Wash your face after you rinse out conditioner, not before.',
          varyBy('hairTexture', {
            curly: 'Keep curl creams and oils half an inch back from your hairline.',
            coily:
              'Keep oils, butters and edge gel off your forehead, and wash your bonnet or scarf.',
            default: 'Shield your face when you use spray, and wipe your hairline afterward.',
          }),
        ],
      },
      {
        title: 'Rinse after sweat',
        tasks: [
          'After exercise or a hot day, rinse your face and moisturize again.',
          'Wash anything that sits on your skin: a cap, headband, scarf or helmet lining.',
        ],
      },
      {
        title: 'Take a halfway photo',
        tasks: [
          'Take a bare-faced photo by the same window, at the same time of day.',
          'Compare it with day 1, and write down one thing that feels better. Skin changes slowly.',
        ],
      },
    ],
  },
  {
    theme: 'Add one thing, carefully',
    days: [
      {
        title: 'Choose one optional extra',
        tasks: [
          varyBy('skinType', {
            dry: 'If you’d like an extra step, choose a fragrance-free hyaluronic acid serum.',
            oily: 'If you’d like an extra step, choose a serum with 2–5% niacinamide.',
            combination: 'If you’d like an extra step, choose a serum with 2–5% niacinamide.',
            sensitive: 'If you’d like an extra step, choose a fragrance-free panthenol serum.',
            default: 'If you’d like an extra step, choose a simple glycerin or niacinamide serum.',
          }),
          'Ask a pharmacist first if you’re pregnant, have a skin condition or use a prescription cream. The basics alone are a full routine.',
        ],
      },
      {
        title: 'Start a patch test',
        tasks: [
          'Rub a little of the new product on the inside of your elbow, morning and night.',
          'Keep it off your face this week. No new product? Enjoy an easy week of basics.',
        ],
      },
      {
        title: 'Check the patch',
        tasks: [
          'Look for itching, swelling, bumps or a change of color. If you see any, wash it off and stop.',
          'If all is calm, apply it to the same spot again.',
        ],
      },
      {
        title: 'Date your products',
        tasks: [
          'Find the open-jar symbol on each product, and write the date you opened it.',
          'Repeat the patch test, morning and night.',
        ],
      },
      {
        title: 'Store things well',
        tasks: [
          'Move sunscreen and serums out of the sun and away from steam.',
          'Repeat the patch test. Reactions can take several days to show.',
        ],
      },
      {
        title: 'Spot the doubles',
        tasks: [
          'Check your products for acids or retinol. Layering several of them is a common cause of irritation.',
          'Repeat the patch test, and change nothing else.',
        ],
      },
      {
        title: 'Pack a small kit',
        tasks: [
          'Put travel sizes of your three basics in the bag you take overnight.',
          'Repeat the patch test, so that it has run for a full week by the time you use the product.',
        ],
      },
    ],
  },
  {
    theme: 'Find your rhythm',
    days: [
      {
        title: 'Read the result',
        tasks: [
          'If the patch stayed calm, apply it one last day. If it didn’t, stay with your basics.',
          'Choose three evenings a week for the extra step, with a rest day between them.',
        ],
      },
      {
        title: 'First night',
        tasks: [
          'If your patch test was calm, press two drops onto clean skin, away from your eyes.',
          'Follow with moisturizer. Rinse off anything that burns.',
        ],
        habit: PROGRAM_HABITS.serum,
      },
      {
        title: 'Rest night',
        tasks: [
          'Use only cleanser and moisturizer tonight.',
          'Check in daylight for flaking or tenderness. If you find any, pause the extra step.',
        ],
      },
      {
        title: 'Second night',
        tasks: [
          'If your skin is comfortable, use the same two drops again. More doesn’t work faster.',
          varyBy('skinType', {
            combination: 'Keep it to forehead, nose and chin if your cheeks feel tight.',
            oily: 'Blot midday shine with a tissue instead of washing again.',
            default: 'Apply it to slightly damp skin, then moisturize.',
          }),
        ],
      },
      {
        title: 'Groom without irritation',
        tasks: [
          varyBy('groomingPref', {
            makeup: 'Let sunscreen set for five minutes before makeup, and use thin layers.',
            beard:
              'Soften hair with warm water, use shaving gel, and shave in the direction it grows.',
            both: 'If you shave, go in the direction hair grows. If you wear makeup, let sunscreen set first.',
          }),
          'Skip the extra step on freshly shaved, waxed or threaded skin.',
        ],
      },
      {
        title: 'Third night',
        tasks: [
          'Use your extra step if your skin has stayed comfortable all week.',
          'Take moisturizer down your neck and over your collarbones.',
        ],
      },
      {
        title: 'Keep it or drop it',
        tasks: [
          'Decide whether the extra step earns its place. Dropping it is a fine result.',
          'Add nothing else for the next two weeks, so you can tell what’s working.',
        ],
      },
    ],
  },
];
