import type { ProgramWeekContent } from '../../../types/planContent';
import { varyBy } from '../adaptiveText';
import { PROGRAM_HABITS } from '../habits';

export const STYLE_WARDROBE_WEEKS: ProgramWeekContent[] = [
  {
    theme: 'Edit your wardrobe',
    days: [
      {
        title: 'Sort your tops',
        tasks: [
          'Make three piles: wear, repair and unsure.',
          'Hang your best necklines and colors at the front.',
        ],
      },
      {
        title: 'Sort the rest',
        tasks: [
          'Sort pants, skirts and jackets into the same three piles.',
          'Box the unsure pile for a month before you give anything away.',
        ],
      },
      {
        title: 'Revive your shoes',
        tasks: [
          'Clean the two pairs you wear most, and wash or replace their laces.',
          'Let each pair air for a day between wears.',
        ],
        habit: PROGRAM_HABITS.shoes,
      },
      {
        title: 'Fix one thing',
        tasks: [
          'Sew on a button, remove pilling, or take one piece to a tailor.',
          'Steam or iron three things that you’ll wear this week.',
        ],
      },
      {
        title: 'Build three outfits',
        tasks: [
          'Combine what you kept into three outfits: everyday, smart and weekend.',
          'Photograph each for your album.',
        ],
      },
      {
        title: 'Add a third piece',
        tasks: [
          varyBy('styleExpression', {
            masculine: 'Add an overshirt, a knit or a jacket to your simplest outfit.',
            feminine: 'Add a cardigan, a blazer or a belt to your simplest outfit.',
            default: 'Add a jacket, a vest or an open shirt to your simplest outfit.',
          }),
          'Wear it open and closed, and notice what each does to your neckline.',
        ],
      },
      {
        title: 'List the gaps',
        tasks: [
          'Write down up to three things that would each complete three outfits.',
          'Wait a week before you buy, and look secondhand first.',
        ],
      },
    ],
  },
  {
    theme: 'Your signature',
    days: [
      {
        title: 'Prepare the night before',
        tasks: [
          'Set out tomorrow’s outfit, including shoes.',
          'Check it against the weather and your plans.',
        ],
        habit: PROGRAM_HABITS.outfit,
      },
      {
        title: 'A five-minute finish',
        tasks: [
          varyBy('groomingPref', {
            makeup: 'Time a short routine: brows, a little color on the cheeks, and lips.',
            beard:
              'Time a short routine: comb or shave, tidy the cheek line, and brush your brows.',
            both: 'Time a short routine: brows, lip balm, and either a beard tidy or a little color.',
          }),
          'Keep what it takes in one pouch or tray.',
        ],
      },
      {
        title: 'Look after your hands',
        tasks: [
          'Trim and file your nails, and rub in some hand cream.',
          'Polish the watch, rings or glasses that you wear every day.',
        ],
      },
      {
        title: 'Choose a signature',
        tasks: [
          'Pick one thing to wear most days: a color, a frame, a scent or a piece of jewelry.',
          'Wear it with two different outfits from your album.',
        ],
      },
      {
        title: 'Be ready for an occasion',
        tasks: [
          varyBy('styleExpression', {
            masculine: 'Put together one dressed-up outfit around your best jacket or shirt.',
            feminine: 'Put together one dressed-up outfit around your best dress, suit or blouse.',
            default: 'Put together one dressed-up outfit around your best-fitting piece.',
          }),
          'Try all of it on now, and hang it together.',
        ],
      },
      {
        title: 'Take one small risk',
        tasks: [
          'Wear something that you like but keep saving for later.',
          'Tonight, note how it felt, whatever anyone said.',
        ],
      },
      {
        title: 'Four weeks on',
        tasks: [
          'Reread your three words from day 1, and change any that no longer fit.',
          'Save one note with your necklines, colors, frames and sizes, for the next time you shop.',
        ],
      },
    ],
  },
];
