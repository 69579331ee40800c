import type { ProgramWeekContent } from '../../../types/planContent';
import { varyBy } from '../adaptiveText';
import { PROGRAM_HABITS } from '../habits';

export const SKINCARE_FOUNDATION_WEEKS: ProgramWeekContent[] = [
  {
    theme: 'The three basics',
    days: [
      {
        title: 'Start with what you have',
        tasks: [
          'Take a bare-faced photo by a window. You’ll compare it in four weeks.',
          'Set out one cleanser, one moisturizer and one sunscreen. Put anything expired aside.',
          'Do the evening routine from your plan tonight.',
        ],
      },
      {
        title: 'Cleanse gently',
        tasks: [
          varyBy('skinType', {
            dry: 'Rinse with water this morning, and use a cream cleanser tonight.',
            oily: 'Use a gel cleanser morning and night. More than twice a day can irritate.',
            combination: 'Cleanse forehead, nose and chin first, and your cheeks last.',
            sensitive: 'Use a fragrance-free cleanser tonight, with fingertips only.',
            default: 'Massage cleanser in with your fingertips for 30 seconds.',
          }),
          'Keep the water lukewarm, and pat dry with a clean towel.',
        ],
      },
      {
        title: 'Sunscreen, every morning',
        tasks: [
          'Apply two finger lengths of broad-spectrum SPF 30 or higher to face, ears and neck.',
          'Leave the bottle next to your toothbrush so you see it tomorrow.',
        ],
        habit: PROGRAM_HABITS.sunscreen,
      },
      {
        title: 'Moisturize on damp skin',
        tasks: [
          varyBy('skinType', {
            dry: 'Press in a ceramide cream within a minute of washing.',
            oily: 'Smooth on a thin layer of oil-free gel within a minute of washing.',
            sensitive: 'Press in a fragrance-free cream within a minute of washing.',
            default: 'Smooth on a nickel-sized amount of moisturizer within a minute of washing.',
          }),
          'Carry what’s left on your hands down your neck.',
        ],
      },
      {
        title: 'Read your skin',
        tasks: [
          'Cleanse, apply nothing, and wait 30 minutes. Notice where it feels tight or looks shiny.',
          'If that differs from the skin type in your style profile, update it. The plan will follow.',
        ],
      },
      {
        title: 'Get the order right',
        tasks: [
          'This morning, go thinnest to thickest and end with sunscreen.',
          'Give each layer a minute to settle so it doesn’t roll off.',
        ],
      },
      {
        title: 'Review week one',
        tasks: [
          'Count the mornings and evenings that you did your routine.',
          'Pick the one you skipped most, and tie it to something you already do, like brushing your teeth.',
        ],
      },
    ],
  },
  {
    theme: 'Keep moisture in',
    days: [
      {
        title: 'Turn down the heat',
        tasks: [
          'Keep today’s shower warm rather than hot, and under ten minutes.',
          'Wash your face at the sink instead of under the spray.',
        ],
      },
      {
        title: 'Read one label',
        tasks: [
          varyBy('skinType', {
            dry: 'Look for ceramides, shea butter or squalane on your moisturizer.',
            oily: 'Look for “oil-free” or “non-comedogenic” on your moisturizer.',
            sensitive: 'Check your moisturizer for fragrance, parfum and essential oils.',
            default: 'Look for glycerin, ceramides or hyaluronic acid on your moisturizer.',
          }),
          'If it feels comfortable all day, keep it. Price says little about how well it works.',
        ],
      },
      {
        title: 'Look after your lips',
        tasks: [
          'Use a plain, unflavored balm before bed.',
          'For daytime, choose a balm with SPF 30.',
        ],
        habit: PROGRAM_HABITS.lipBalm,
      },
      {
        title: 'Go easy around the eyes',
        tasks: [
          'Tap moisturizer along the bone under each eye with your ring finger.',
          'Catch yourself before rubbing your eyes today, and press lightly instead.',
        ],
      },
      {
        title: 'Put the scrubs away',
        tasks: [
          'Set aside gritty scrubs, cleansing brushes and stinging toners for the rest of the program.',
          'If your skin feels squeaky after washing, use half as much cleanser tonight.',
        ],
      },
      {
        title: 'Give skin an overnight layer',
        tasks: [
          varyBy('skinType', {
            dry: 'Seal tonight’s cream with a thin film of petroleum jelly on dry patches.',
            oily: 'Add a second thin layer of gel tonight, on your cheeks only.',
            combination: 'Add a second layer of moisturizer tonight, on your cheeks only.',
            default: 'Add a second thin layer of moisturizer tonight, wherever skin feels tight.',
          }),
          'Point fans, heaters and air conditioning away from your bed.',
        ],
      },
      {
        title: 'Check for comfort',
        tasks: [
          'At midday, notice whether your skin feels tight, greasy or comfortable.',
          'If it’s tight, use more moisturizer next week. If it’s greasy, use less.',
        ],
      },
    ],
  },
  {
    theme: 'Sun sense',
    days: [
      {
        title: 'Measure your sunscreen',
        tasks: [
          'Put your usual amount on a quarter-teaspoon measure. That’s about what a face needs.',
          'Apply it in two thin layers if one feels heavy.',
        ],
      },
      {
        title: 'Cover the missed spots',
        tasks: [
          'Go over your ears, hairline and the back of your neck.',
          varyBy('hairLength', {
            short: 'Short hair leaves more scalp in the sun. Use sunscreen on it, or wear a hat.',
            default: 'Run a little sunscreen along your part, or wear a hat.',
          }),
        ],
      },
      {
        title: 'Learn the UV index',
        tasks: [
          'Find today’s UV index in your weather app, and when it peaks.',
          'When it’s 3 or higher, take the shady side of the street.',
        ],
      },
      {
        title: 'Reapply once',
        tasks: [
          'Pack sunscreen. Reapply every two hours outdoors, and after swimming or sweating.',
          varyBy('groomingPref', {
            beard:
              'Press it into any stubble or thin areas of beard, where sun still gets through.',
            default: 'Over makeup, press it on with a clean sponge rather than rubbing.',
          }),
        ],
      },
      {
        title: 'Find a finish you like',
        tasks: [
          varyBy('skinType', {
            oily: 'If sunscreen looks shiny, try a sample of a matte fluid or gel.',
            dry: 'If sunscreen clings to dry patches, moisturize first and wait two minutes.',
            sensitive: 'If sunscreen stings, try a sample of one based on zinc oxide.',
            default: 'If sunscreen feels heavy, try a sample of a lighter fluid.',
          }),
          'Check it in daylight. A tinted or clear formula avoids a white cast.',
        ],
      },
      {
        title: 'Wear some shade',
        tasks: [
          'Put sunglasses labeled UV400 and a brimmed hat by the door.',
          'Rub leftover sunscreen into the backs of your hands.',
        ],
      },
      {
        title: 'Take it all off',
        tasks: [
          'Tonight, loosen sunscreen with micellar water or a balm before you cleanse.',
          'Rinse along your hairline and under your jaw, where residue stays.',
        ],
      },
    ],
  },
];
