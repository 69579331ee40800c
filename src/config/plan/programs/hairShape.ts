import type { ProgramWeekContent } from '../../../types/planContent';
import { varyBy } from '../adaptiveText';

export const HAIR_SHAPE_WEEKS: ProgramWeekContent[] = [
  {
    theme: 'Style for your shape',
    days: [
      {
        title: 'Move your part',
        tasks: [
          varyBy('faceShape', {
            oval: 'Try a center part and a side part. An oval suits both.',
            round: 'Try a deep side part, to draw a long diagonal.',
            square: 'Try a soft, off-center part rather than a sharp one.',
            heart: 'Try a side part that sweeps across part of your forehead.',
            diamond: 'Try a side part, with some fullness left at the temples.',
            oblong: 'Try a low side part that takes hair across rather than up.',
            triangle: 'Try an off-center part, with lift on both sides.',
          }),
          'Set it on damp hair and take a photo. If your hair is too short to part, brush it in that direction.',
        ],
      },
      {
        title: 'Place the volume',
        tasks: [
          varyBy('faceShape', {
            oval: 'Keep volume even, with a little lift at the front.',
            round: 'Build height at the crown, and keep the sides close.',
            square: 'Add soft height on top, and movement around the jaw.',
            heart: 'Keep the top relaxed, and add fullness from the ears down.',
            diamond: 'Add fullness at the forehead and chin, and keep it close at the cheekbones.',
            oblong: 'Keep the top low, and build width at the cheekbones.',
            triangle: 'Build width at the temples, and keep it close at the jaw.',
          }),
          varyBy('hairTexture', {
            curly: 'For lift, clip the roots while your curls dry.',
            coily: 'For lift, use a pick at the roots only.',
            default: 'For lift, dry the roots against the way they grow.',
          }),
        ],
      },
      {
        title: 'Use one product well',
        tasks: [
          varyBy('hairTexture', {
            straight: 'Try a pea-sized amount of matte paste, or a light mousse at the roots.',
            wavy: 'Scrunch a light mousse into damp hair.',
            curly: 'Rake curl cream through wet hair, then scrunch in gel.',
            coily: 'Layer a leave-in and a cream on damp sections.',
            default: 'Try a pea-sized amount of light styling cream on damp hair.',
          }),
          'Warm it between your palms, and start at the back.',
        ],
      },
      {
        title: 'Preview the front',
        tasks: [
          varyBy('faceShape', {
            round: 'Pin a long piece diagonally across your forehead, or push short hair up.',
            oblong: 'Bring hair forward to brow level, to preview bangs.',
            heart: 'Let pieces fall to either side of your forehead, like curtains.',
            square: 'Bring a few wispy pieces forward, avoiding a straight line.',
            default: 'Bring some hair forward and to the side, to preview soft bangs.',
          }),
          'Photograph it forward and back. Don’t cut anything yet.',
        ],
      },
      {
        title: 'Practice drying',
        tasks: [
          varyBy('hairTexture', {
            curly: 'Diffuse on low, or air-dry, without touching your curls.',
            coily: 'Set twists or sponge coils on damp hair, and let them dry fully.',
            wavy: 'Scrunch with a T-shirt, then air-dry or diffuse on low.',
            default: 'Aim the dryer from roots to ends, and finish with cool air.',
          }),
          'Check the back with a second mirror.',
        ],
      },
      {
        title: 'Try a second look',
        tasks: [
          varyBy('hairLength', {
            short:
              'Restyle the same cut: neat if you wear it tousled, tousled if you wear it neat.',
            medium: 'Tuck one side behind your ear, or pin the top half back.',
            long: 'Try a loose bun or half-up style, with two pieces left out.',
            default: 'Wear your hair differently for an evening: back, up or to the other side.',
          }),
          'Take a photo from the same spot as on day 1.',
        ],
      },
      {
        title: 'Pick your favorite',
        tasks: [
          'Look through this week’s photos and choose the one that feels most like you.',
          'Recreate it in five minutes or less.',
        ],
      },
    ],
  },
  {
    theme: 'Your next cut',
    days: [
      {
        title: 'Make a shortlist',
        tasks: [
          'Open your matches and save three hairstyles.',
          'Read the upkeep of each, and drop any that needs more time than you have.',
        ],
      },
      {
        title: 'Collect references',
        tasks: [
          'Find front, side and back photos of your favorite, on hair with your texture.',
          'Add one photo of what you don’t want.',
        ],
      },
      {
        title: 'Find the right hands',
        tasks: [
          varyBy('hairTexture', {
            curly: 'Look for a stylist who shows curly cuts, and ask whether they cut dry.',
            coily: 'Look for a stylist or barber who shows recent work on coily hair.',
            default: 'Look for a stylist or barber who shows recent work like your references.',
          }),
          'Ask for a price and a short consultation.',
        ],
      },
      {
        title: 'Write what to ask for',
        tasks: [
          varyBy('faceShape', {
            oval: 'Write down: “Keep it balanced, and keep my face clear.”',
            round: 'Write down: “Height on top, and less bulk at the cheeks.”',
            square: 'Write down: “Soft texture, and no blunt line at the jaw.”',
            heart: 'Write down: “Light on top, with some weight lower down.”',
            diamond: 'Write down: “Fullness at the temples, and none at the cheekbones.”',
            oblong: 'Write down: “Keep width at the sides, and not much height.”',
            triangle: 'Write down: “Volume at the temples, and tapered toward the jaw.”',
          }),
          'Add how much length may go, in inches, and how long you spend styling.',
        ],
      },
      {
        title: 'Tidy the edges',
        tasks: [
          varyBy('hairLength', {
            short: 'Check your neckline and around your ears, and tidy only stray hairs.',
            default: 'Smooth flyaways with a drop of conditioner on your fingertips.',
          }),
          'Leave bangs and your hairline to a professional.',
        ],
      },
      {
        title: 'Set a trim schedule',
        tasks: [
          varyBy('hairLength', {
            short: 'Put a trim in your calendar every three to five weeks.',
            medium: 'Put a trim in your calendar every six to eight weeks.',
            long: 'Put a trim in your calendar every ten to twelve weeks.',
            default:
              'Plan a trim every month for short hair, or every two to three for longer hair.',
          }),
          'Plan to photograph the fresh cut from all sides, for next time.',
        ],
      },
      {
        title: 'Four weeks on',
        tasks: [
          'Retake the three photos from day 1 and compare them.',
          'Write down your wash days, your one product and your five-minute style.',
        ],
      },
    ],
  },
];
