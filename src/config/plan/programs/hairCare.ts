import type { ProgramWeekContent } from '../../../types/planContent';
import { varyBy } from '../adaptiveText';
import { PROGRAM_HABITS } from '../habits';

export const HAIR_CARE_WEEKS: ProgramWeekContent[] = [
  {
    theme: 'Know your hair',
    days: [
      {
        title: 'See where you are',
        tasks: [
          'Photograph your hair from the front, side and back, as you usually wear it.',
          varyBy('faceShape', {
            oval: 'Push it off your face, then let it fall. An oval carries both, so note which you prefer.',
            round: 'Lift the top and smooth the sides with your hands. Notice the length it adds.',
            square: 'Loosen a few pieces at the temples. Notice how they soften the corners.',
            heart: 'Sweep the front to one side. Notice how the eye moves to your cheekbones.',
            diamond: 'Fluff the hair at your temples. Notice how it frames your cheekbones.',
            oblong: 'Flatten the top and fluff the sides. Notice the width it adds.',
            triangle: 'Lift the hair at your temples and crown. Notice how it balances your jaw.',
          }),
        ],
      },
      {
        title: 'Wash the scalp',
        tasks: [
          'Next wash, massage shampoo into your scalp with your fingertips for a minute.',
          'Let the lather run through the rest of your hair instead of scrubbing it.',
        ],
        habit: PROGRAM_HABITS.scalpMassage,
      },
      {
        title: 'Condition well',
        tasks: [
          varyBy('hairTexture', {
            straight: 'Put conditioner on the ends only, and rinse after two minutes.',
            wavy: 'Condition from the ears down, and scrunch it in before rinsing.',
            curly: 'Work conditioner through soaking-wet curls until they feel slippery.',
            coily: 'Condition in four sections, root to tip, and leave it for five minutes.',
            default: 'Condition from the middle to the ends, and rinse after two minutes.',
          }),
          'Squeeze the water out with a soft towel or T-shirt. Don’t rub.',
        ],
      },
      {
        title: 'Meet your texture',
        tasks: [
          'Let your hair air-dry once with no product, and see what pattern it makes.',
          'Set your hair texture and length in your style profile, so the next weeks fit.',
        ],
      },
      {
        title: 'Choose your wash days',
        tasks: [
          varyBy('hairTexture', {
            straight: 'Try washing every one to three days, when your roots feel oily.',
            wavy: 'Try washing every two to four days.',
            curly: 'Try washing once or twice a week.',
            coily: 'Try washing every one to two weeks, and moisturizing in between.',
            default: 'Notice how many days your scalp stays comfortable, and wash that often.',
          }),
          'Add a habit for those weekdays, if a reminder would help.',
        ],
      },
      {
        title: 'Detangle kindly',
        tasks: [
          varyBy('hairTexture', {
            curly: 'Detangle wet, with conditioner, using fingers and then a wide-tooth comb.',
            coily: 'Detangle damp, conditioned hair one small section at a time.',
            default: 'Let hair dry a little, then use a wide-tooth comb.',
          }),
          'Start at the ends and work upward. Stop when it pulls.',
        ],
      },
      {
        title: 'Clean your tools',
        tasks: [
          'Clear your combs and brushes, and soak them in warm, soapy water.',
          'Replace any with broken teeth or rough seams.',
        ],
      },
    ],
  },
  {
    theme: 'Care and protect',
    days: [
      {
        title: 'Deep-condition',
        tasks: [
          varyBy('hairLength', {
            short: 'Leave conditioner on for five minutes. A pea-sized amount is enough.',
            long: 'Leave a mask on the lower half of your hair for ten minutes.',
            default: 'Leave a mask or conditioner on for ten minutes.',
          }),
          'Rinse well, especially at the nape.',
        ],
        habit: PROGRAM_HABITS.hairMask,
      },
      {
        title: 'Lower the heat',
        tasks: [
          'Turn your dryer or iron down one setting, and use heat protectant first.',
          'Keep a dryer moving, about six inches away. No hot tools? Keep it that way today.',
        ],
      },
      {
        title: 'Protect it overnight',
        tasks: [
          varyBy('hairTexture', {
            curly: 'Gather curls loosely on top of your head, or wear a satin bonnet.',
            coily:
              'Wear a satin bonnet, scarf or durag, over loose twists if your hair is long enough.',
            default: 'Sleep on a smooth pillowcase, with long hair in a loose braid.',
          }),
          'Let your hair dry before you lie down.',
        ],
        habit: PROGRAM_HABITS.nightHair,
      },
      {
        title: 'Ease the tension',
        tasks: [
          varyBy('hairLength', {
            short: 'Check that caps and headphones don’t rub the same spot all day.',
            default: 'Swap tight elastics for soft ties, and move a ponytail or bun to a new spot.',
          }),
          'Loosen any style that makes your scalp ache.',
        ],
      },
      {
        title: 'Clear the buildup',
        tasks: [
          'If your hair feels coated, use a clarifying shampoo once, then condition.',
          'If it’s colored or chemically treated, use your usual shampoo twice instead.',
        ],
      },
      {
        title: 'Refresh between washes',
        tasks: [
          varyBy('hairTexture', {
            straight: 'Work a little dry shampoo into the roots, wait two minutes, then brush.',
            wavy: 'Mist with water and scrunch upward.',
            curly: 'Dampen loose curls and twist each around a finger.',
            coily: 'Mist with water, add a leave-in, and seal the ends with a drop of oil.',
            default: 'Dampen any flattened areas and reshape them with your fingers.',
          }),
          'Leave it alone until it’s dry.',
        ],
      },
      {
        title: 'Check your ends',
        tasks: [
          'Look at your ends in daylight. If they’re split or catch on each other, plan a trim.',
          'Note which change this week made your hair feel best. Ask a doctor about sudden shedding or a sore scalp.',
        ],
      },
    ],
  },
];
