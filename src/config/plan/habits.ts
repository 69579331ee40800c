import { WEEKDAYS, type Weekday } from '../../types/plan';
import type {
  AdaptiveText,
  HabitSuggestion,
  HabitTemplate,
  RoutineTime,
} from '../../types/planContent';
import { varyBy } from './adaptiveText';

/** `id` is stored as the habit's ID, so it must never change. */
function createTemplate(
  source: HabitTemplate['source'],
  id: string,
  title: string,
  weekdays: readonly Weekday[] = WEEKDAYS,
): HabitTemplate {
  return { id, source, title, weekdays };
}

export const ROUTINE_HABITS: Record<RoutineTime, HabitTemplate> = {
  morning: createTemplate('suggested', 'routine-am', 'Morning skincare routine'),
  evening: createTemplate('suggested', 'routine-pm', 'Evening skincare routine'),
};

export const PROGRAM_HABITS = {
  sunscreen: createTemplate('program', 'sunscreen', 'Sunscreen on face, ears and neck'),
  lipBalm: createTemplate('program', 'lip-balm', 'Lip balm before bed'),
  phoneScreen: createTemplate('program', 'phone-screen', 'Wipe phone and glasses', [1, 4]),
  serum: createTemplate('program', 'serum', 'Evening serum', [1, 3, 5]),
  brushes: createTemplate('program', 'brushes', 'Clean brushes and razor', [0]),
  scalpMassage: createTemplate('program', 'scalp-massage', 'One-minute scalp massage'),
  hairMask: createTemplate('program', 'hair-mask', 'Deep-condition hair', [6]),
  nightHair: createTemplate('program', 'night-hair', 'Protect hair for the night'),
  chinTucks: createTemplate('program', 'chin-tucks', 'Five gentle chin tucks'),
  bedtime: createTemplate('program', 'bedtime', 'In bed on time'),
  walk: createTemplate('program', 'walk', 'Ten-minute walk'),
  outfit: createTemplate('program', 'outfit', 'Set out tomorrow’s outfit', [1, 2, 3, 4, 0]),
  nails: createTemplate('program', 'nails', 'Tidy nails and brows', [0]),
  shoes: createTemplate('program', 'shoes', 'Wipe down shoes', [6]),
} as const;

/** Offered before the first scan. */
export const STARTER_SUGGESTIONS: HabitSuggestion[] = [
  {
    habit: { ...PROGRAM_HABITS.sunscreen, source: 'suggested' },
    kind: 'skincare',
    reason: 'The one step that suits every skin type and tone.',
  },
  {
    habit: { ...PROGRAM_HABITS.bedtime, source: 'suggested' },
    kind: 'jawline',
    reason: 'A steady bedtime helps you wake up looking rested.',
  },
  {
    habit: { ...PROGRAM_HABITS.outfit, source: 'suggested' },
    kind: 'style',
    reason: 'Two minutes at night makes the morning easier.',
  },
];

/**
 * Every user is offered all of these, and scores change only their order. An added habit
 * therefore says nothing about a score once Pro has lapsed.
 */
export const PLAN_SUGGESTIONS: HabitSuggestion<AdaptiveText>[] = [
  {
    habit: createTemplate('suggested', 'pillowcase', 'Fresh pillowcase', [3, 0]),
    kind: 'skincare',
    reason: varyBy('skinType', {
      oily: 'Less of yesterday’s oil ends up back on your skin.',
      sensitive: 'Wash it in a fragrance-free detergent.',
      default: 'Keeps hair products and oil off your cheeks.',
    }),
  },
  {
    habit: createTemplate('suggested', 'moisturize', 'Moisturize after showering'),
    kind: 'skincare',
    reason: varyBy('skinType', {
      dry: 'Dry skin holds on to more when it’s still damp.',
      default: 'Moisturizer works best on damp skin.',
    }),
  },
  {
    habit: createTemplate('suggested', 'hair-shape', 'Two minutes to shape hair'),
    kind: 'hair',
    reason: varyBy('faceShape', {
      oval: 'Hair off the forehead shows an oval’s outline.',
      round: 'Lift at the crown adds length to a round face.',
      square: 'Movement at the temples softens a square outline.',
      heart: 'A side sweep balances a heart shape’s forehead.',
      diamond: 'Fullness at the temples frames a diamond face.',
      oblong: 'Width at the sides balances an oblong face.',
      triangle: 'Volume up top balances a triangle’s jaw.',
    }),
  },
  {
    habit: createTemplate('suggested', 'hair-ends', 'Condition hair ends', [2, 5]),
    kind: 'hair',
    reason: varyBy('hairTexture', {
      curly: 'Curls hold their shape when they’re moisturized.',
      coily: 'Coils lose moisture fastest at the ends.',
      default: 'The ends are the oldest, driest part of your hair.',
    }),
  },
  {
    habit: createTemplate('suggested', 'posture', 'One-minute posture reset'),
    kind: 'jawline',
    reason: 'Ears over shoulders shows the line of your jaw.',
  },
  {
    habit: createTemplate('suggested', 'screens-off', 'Screens off 30 minutes before bed'),
    kind: 'jawline',
    reason: 'Better sleep can mean less morning puffiness.',
  },
  {
    habit: createTemplate('suggested', 'brows', 'Brush brows into shape'),
    kind: 'style',
    reason: varyBy('faceShape', {
      oval: 'Following your natural arch suits an oval.',
      round: 'Brushing the arch up adds angles to a round face.',
      square: 'A soft curve contrasts with a square jaw.',
      heart: 'A low, rounded brow suits a heart shape.',
      diamond: 'A gentle curve offsets a diamond’s cheekbones.',
      oblong: 'A straighter brow adds width to an oblong face.',
      triangle: 'Brushing outward widens the top of a triangle.',
    }),
  },
  {
    habit: createTemplate('suggested', 'grooming', 'Ten-minute grooming check', [4]),
    kind: 'style',
    reason: varyBy('groomingPref', {
      beard: 'A tidy neckline and cheek line last about a week.',
      makeup: 'Wash a brush, sharpen a pencil, tidy your brows.',
      both: 'Edges, brows and tools, once a week.',
    }),
  },
];
