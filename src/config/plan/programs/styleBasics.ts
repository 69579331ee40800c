import type { ProgramWeekContent } from '../../../types/planContent';
import { varyBy } from '../adaptiveText';
import { PROGRAM_HABITS } from '../habits';

export const STYLE_BASICS_WEEKS: ProgramWeekContent[] = [
  {
    theme: 'Frame your face',
    days: [
      {
        title: 'Name your style',
        tasks: [
          'Pull out the three outfits that you feel best in.',
          'Write down three words they share, like “relaxed, dark, simple.”',
        ],
      },
      {
        title: 'Find your neckline',
        tasks: [
          varyBy('faceShape', {
            oval: 'Try a crew neck, a V and a collar. An oval suits all three, so choose by feel.',
            round: 'Try a V-neck or an open collar, to draw a longer line.',
            square: 'Try a scoop neck or a soft collar, to contrast with your jaw.',
            heart: 'Try a crew, boat or cowl neck, to add width below your chin.',
            diamond: 'Try a boat neck or a wide collar, to echo your cheekbones.',
            oblong: 'Try a crew neck or a turtleneck, to add a horizontal line.',
            triangle: 'Try an open neckline with some structure at the shoulders.',
          }),
          'Photograph it beside the neckline that you wear most.',
        ],
      },
      {
        title: 'Tidy your brows',
        tasks: [
          varyBy('faceShape', {
            round: 'Brush your brows up, and set the arch a little higher.',
            oblong: 'Brush your brows outward, keeping them fairly straight.',
            square: 'Brush your brows into a full, soft curve.',
            default: 'Brush your brows up and outward, along their natural arch.',
          }),
          'Remove only clear strays, and step back from the mirror after each one.',
        ],
        habit: PROGRAM_HABITS.nails,
      },
      {
        title: 'Try on frames',
        tasks: [
          varyBy('faceShape', {
            oval: 'Try square or trapezoid frames that are as wide as your face.',
            round: 'Try rectangular or geometric frames.',
            square: 'Try round or oval frames.',
            heart: 'Try light, rimless or aviator frames.',
            diamond: 'Try browline, cat-eye or oval frames.',
            oblong: 'Try deep or oversized frames.',
            triangle: 'Try browline or cat-eye frames, which are strongest at the top.',
          }),
          'Check that your eyes sit near the center of the lenses. Sunglasses count.',
        ],
      },
      {
        title: 'Add one detail',
        tasks: [
          varyBy('styleExpression', {
            masculine: 'Try a chain, a stud or an open overshirt near your face.',
            feminine: 'Try earrings, a pendant or a scarf near your face.',
            default: 'Try a chain, an earring or a scarf near your face.',
          }),
          varyBy('faceShape', {
            round: 'Choose long or angular lines.',
            square: 'Choose curves.',
            oblong: 'Choose something short or wide.',
            heart: 'Choose something that’s widest at the bottom.',
            default: 'Try one curved and one angular piece, and keep the one you prefer.',
          }),
        ],
      },
      {
        title: 'Try a hat',
        tasks: [
          varyBy('faceShape', {
            round: 'Try a hat with a taller crown, worn at a slight angle.',
            square: 'Try a rounded crown or a soft brim.',
            oblong: 'Try a shallow crown or a cuffed beanie, worn low.',
            triangle: 'Try a wider brim, to add width up top.',
            default: 'Try a medium brim or a beanie, worn slightly back.',
          }),
          'Judge it in a full-length mirror, not up close.',
        ],
      },
      {
        title: 'Wear it together',
        tasks: [
          'Wear your best neckline with one detail from this week.',
          'Take a photo, and start an album of outfits that work.',
        ],
      },
    ],
  },
  {
    theme: 'Color and fit',
    days: [
      {
        title: 'Test two whites',
        tasks: [
          'By a window, hold bright white and then cream under your chin.',
          'Note which one you prefer next to your skin. Do the same with silver and gold.',
        ],
      },
      {
        title: 'Find three colors',
        tasks: [
          'Hold six tops under your chin in daylight, and photograph each.',
          'Pick the three in which you notice your face before the color.',
        ],
      },
      {
        title: 'Choose your neutrals',
        tasks: [
          'Choose one dark and one light neutral that you already own plenty of.',
          'Pair each with your three colors.',
        ],
      },
      {
        title: 'Play with contrast',
        tasks: [
          'Try one outfit in similar tones, and one that mixes light and dark.',
          'Look at both photos in black and white, and keep the one that feels like you.',
        ],
      },
      {
        title: 'Check the shoulders',
        tasks: [
          'Try on five tops. Unless they’re cut oversized, the seam should sit at your shoulder’s edge.',
          'Raise your arms and sit down. Clothes should fit you as you are today.',
        ],
      },
      {
        title: 'Check the hems',
        tasks: [
          'Try on your most-worn pants or skirts with your usual shoes.',
          'Cuff or pin one to a new length, and compare photos.',
        ],
      },
      {
        title: 'Try a new proportion',
        tasks: [
          varyBy('styleExpression', {
            masculine:
              'Wear one relaxed piece with one trim piece, like a boxy jacket over straight jeans.',
            feminine:
              'Wear one full piece with one fitted piece, like wide pants and a tucked top.',
            default: 'Wear one roomy piece with one close-fitting piece.',
          }),
          'Try it tucked and untucked, and add the better one to your album.',
        ],
      },
    ],
  },
];
