import type { ProgramWeekContent } from '../../../types/planContent';
import { varyBy } from '../adaptiveText';

export const JAWLINE_FRAMING_WEEKS: ProgramWeekContent[] = [
  {
    theme: 'Grooming and framing',
    days: [
      {
        title: 'Find the line',
        tasks: [
          varyBy('groomingPref', {
            makeup: 'Under an overhead light, find the natural shadow beneath your jawbone.',
            beard:
              'Find your neckline: about two fingers above the Adam’s apple, curving up behind each jaw corner.',
            both: 'Under an overhead light, find the shadow beneath your jaw. A beard’s neckline or a contour belongs just below the bone.',
          }),
          'Take a side photo, so you can see where it runs.',
        ],
      },
      {
        title: 'Define it',
        tasks: [
          varyBy('groomingPref', {
            makeup:
              'Brush a matte powder, one or two shades deeper than your skin, under the jaw and blend down.',
            beard: 'Trim or shave below your neckline, working from the center outward.',
            both: 'Tidy any hair below that line, or blend a little matte contour along it.',
          }),
          'Check both sides in daylight. Do less than you think you need.',
        ],
      },
      {
        title: 'Work with your shape',
        tasks: [
          varyBy('faceShape', {
            oval: 'Follow your jaw’s own curve with any beard or contour. An oval needs no extra length.',
            round:
              'Keep any beard short, or any shading deeper, at the sides. Leave the chin fuller or lighter.',
            square:
              'Round off the corners slightly with any beard or contour, or leave them bare to show them.',
            heart: 'Keep any beard fuller beside the chin, and any contour away from it.',
            diamond: 'Keep any beard full along the jaw, or add a touch of highlight there.',
            oblong: 'Keep any beard short at the chin, or shade just under its tip.',
            triangle: 'Keep any beard close at the jaw corners, or shade them softly.',
          }),
          'Step back six feet from the mirror to judge it.',
        ],
      },
      {
        title: 'Care for the skin there',
        tasks: [
          'Take cleanser, moisturizer and sunscreen over your jaw and down your neck.',
          varyBy('groomingPref', {
            makeup: 'Remove makeup from under your jaw tonight, where it’s easy to miss.',
            default: 'If you shave, use a sharp blade, light pressure and an alcohol-free balm.',
          }),
        ],
      },
      {
        title: 'Clear the frame',
        tasks: [
          varyBy('hairLength', {
            short: 'Tidy your sideburns and the hair behind your ears.',
            medium: 'Tuck your hair behind your ears, to show the corner of your jaw.',
            long: 'Wear your hair up or behind your shoulders, to show your jaw.',
            default: 'Move hair away from your ears and jaw for the day.',
          }),
          'Compare a side photo with the one from the start of this week.',
        ],
      },
      {
        title: 'Try two collars',
        tasks: [
          varyBy('faceShape', {
            round: 'Try a V-neck or open collar beside a crew neck. The V draws a longer line.',
            square:
              'Try a scoop neck or soft collar beside a crew neck. The curve sets off your jaw.',
            oblong: 'Try a crew or mock neck beside a V. The higher line underlines your jaw.',
            heart: 'Try a crew or boat neck beside a V. The wider line balances your chin.',
            default: 'Try an open collar beside a crew neck, and see which shows more of your jaw.',
          }),
          'Check that a finger fits easily inside any buttoned collar.',
        ],
      },
      {
        title: 'Set your upkeep',
        tasks: [
          varyBy('groomingPref', {
            makeup: 'Time your jaw contour. Aim for a version that takes a minute.',
            default: 'Choose one or two days a week to tidy your edges.',
          }),
          'Run through your posture routine from week one.',
        ],
      },
    ],
  },
  {
    theme: 'Light and camera',
    days: [
      {
        title: 'Find your light',
        tasks: [
          'Face a window, then turn slowly until one side of your jaw falls into soft shadow.',
          'Take a photo there and one under a ceiling light, and compare them.',
        ],
      },
      {
        title: 'Step back',
        tasks: [
          'Take one photo up close, and one from five feet away with 2× zoom.',
          'Notice how much the close lens changes your proportions.',
        ],
      },
      {
        title: 'Set the height',
        tasks: [
          'Take photos from chest height, eye level and just above.',
          varyBy('faceShape', {
            oblong: 'Start from eye level, which keeps an oblong face in proportion.',
            heart: 'Start from eye level, since a high camera enlarges the forehead.',
            default: 'Start from just above eye level, which puts a shadow under the jaw.',
          }),
        ],
      },
      {
        title: 'Forward and down',
        tasks: [
          'For a photo, bring your forehead an inch toward the lens, and lower your chin slightly.',
          'Relax afterward. It’s a pose, not a posture.',
        ],
      },
      {
        title: 'Turn a little',
        tasks: [
          'Photograph a three-quarter turn to each side.',
          'Keep the one you like. Every face differs from left to right.',
        ],
      },
      {
        title: 'Relax your expression',
        tasks: [
          'Breathe out, let your teeth part, and then take the photo.',
          'Set up your next video call with the camera at eye level and a light in front of you.',
        ],
      },
      {
        title: 'Four weeks on',
        tasks: [
          'Retake the front and side photos from day 1, in the same light.',
          'Keep one posture habit, one sleep habit and one grooming habit.',
        ],
      },
    ],
  },
];
