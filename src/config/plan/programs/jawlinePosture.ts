import type { ProgramWeekContent } from '../../../types/planContent';
import { varyBy } from '../adaptiveText';
import { PROGRAM_HABITS } from '../habits';

export const JAWLINE_POSTURE_WEEKS: ProgramWeekContent[] = [
  {
    theme: 'Posture',
    days: [
      {
        title: 'Take a starting photo',
        tasks: [
          'Prop your phone at eye level, and photograph yourself from the front and side.',
          'Stand tall, with your ears over your shoulders, and take both again. Compare them.',
        ],
      },
      {
        title: 'Learn the chin tuck',
        tasks: [
          'Sit tall, look ahead, and glide your head straight back. Hold for three seconds.',
          'Do five, gently. Stop if you feel pain, tingling or dizziness.',
        ],
        habit: PROGRAM_HABITS.chinTucks,
      },
      {
        title: 'Raise your screens',
        tasks: [
          'Lift your monitor or laptop until its top edge is at eye level.',
          'Hold your phone at chest height or above today.',
        ],
      },
      {
        title: 'Stand at a wall',
        tasks: [
          'Rest your hips and shoulder blades against a wall for a minute, chin level.',
          'Walk away, and keep that height for ten steps.',
        ],
      },
      {
        title: 'Open your chest',
        tasks: [
          'Put your forearms on a door frame, and lean in lightly for 20 seconds.',
          'Roll your shoulders back ten times.',
        ],
      },
      {
        title: 'Let your jaw rest',
        tasks: [
          'Three times today, check: lips together, teeth apart, tongue relaxed.',
          'Skip jaw trainers and hard gum. They can strain the joint, and they don’t reshape bone.',
        ],
      },
      {
        title: 'Put it together',
        tasks: [
          'Do five chin tucks, the doorway stretch and a minute at the wall.',
          'Choose a daily cue for it, like waiting for the kettle or coffee.',
        ],
      },
    ],
  },
  {
    theme: 'Rested mornings',
    days: [
      {
        title: 'Fix your wake-up time',
        tasks: [
          'Choose a wake-up time that you can keep all week.',
          'Count back eight hours, and set a reminder to get ready for bed.',
        ],
        habit: PROGRAM_HABITS.bedtime,
      },
      {
        title: 'Check your pillow',
        tasks: [
          'Lie down, and check that your neck is in line with your spine.',
          'If you wake up puffy, try raising your head and shoulders slightly.',
        ],
      },
      {
        title: 'Wind down',
        tasks: [
          'Put screens away 30 minutes before bed.',
          'Take ten slow breaths, and let your jaw loosen on each one.',
        ],
      },
      {
        title: 'Notice your evenings',
        tasks: [
          'Look at your face when you wake, and again at noon. Morning puffiness usually fades by itself.',
          'Note whether a short night or a very salty dinner came before it. There’s no need to eat less.',
        ],
      },
      {
        title: 'Start with something cool',
        tasks: [
          varyBy('skinType', {
            sensitive: 'Rest a soft, barely cool cloth along your jaw for 30 seconds.',
            default: 'Hold a cool, damp cloth along your jaw and cheeks for a minute.',
          }),
          'Moisturize afterward. The fresher look is real, and temporary.',
        ],
      },
      {
        title: 'Try a light massage',
        tasks: [
          varyBy('skinType', {
            oily: 'With a little gel moisturizer, glide your fingers from chin to ears five times.',
            default: 'With a little moisturizer, glide your fingers from chin to ears five times.',
          }),
          'Use a feather-light touch, and go around any sore or broken skin.',
        ],
      },
      {
        title: 'Walk tall',
        tasks: [
          'Take a ten-minute walk with your eyes on the horizon.',
          'Pick the one evening change from this week that you’d like to keep.',
        ],
        habit: PROGRAM_HABITS.walk,
      },
    ],
  },
];
