import type { ProgramWeekContent } from '../../../types/planContent';
import { varyBy } from '../adaptiveText';
import { PROGRAM_HABITS } from '../habits';

export const SKINCARE_UPKEEP_WEEKS: ProgramWeekContent[] = [
  {
    theme: 'Rested skin',
    days: [
      {
        title: 'Move your routine earlier',
        tasks: [
          'Do your evening routine right after dinner, before you’re tired.',
          'Notice whether that makes it easier to get to bed.',
        ],
      },
      {
        title: 'Make room for sleep',
        tasks: [
          'Count back eight hours from your alarm, and be in bed by then.',
          'Keep the room cool and dark.',
        ],
        habit: PROGRAM_HABITS.bedtime,
      },
      {
        title: 'Cool down the morning',
        tasks: [
          varyBy('skinType', {
            sensitive: 'Rest a soft, barely cool cloth over closed eyes for one minute. Skip ice.',
            default: 'Rest a cool, damp cloth over closed eyes for two minutes. Skip ice.',
          }),
          'Moisturize straight afterward.',
        ],
      },
      {
        title: 'Keep water nearby',
        tasks: [
          'Keep a glass or bottle within reach, and drink when you’re thirsty.',
          'Moisturize as usual. Drinking water doesn’t replace it.',
        ],
      },
      {
        title: 'Get outside',
        tasks: [
          'Put on sunscreen and take a ten-minute walk.',
          'If it’s cold or windy, add a layer of cream to your cheeks and lips first.',
        ],
        habit: PROGRAM_HABITS.walk,
      },
      {
        title: 'Slow down for a minute',
        tasks: [
          'Spend a full minute on your moisturizer tonight, with light pressure.',
          varyBy('faceShape', {
            oval: 'Glide from the center of your face out to your ears.',
            round: 'Glide from beside your nose up toward your temples.',
            square: 'Make small circles at the corners of your jaw.',
            heart: 'Glide from between your brows out to your temples.',
            diamond: 'Trace under each cheekbone, from nose to ear.',
            oblong: 'Glide outward across your forehead, then your cheeks.',
            triangle: 'Trace your jaw from chin to ear, then down your neck.',
          }),
        ],
      },
      {
        title: 'Look for patterns',
        tasks: [
          'Think back to your skin’s most comfortable days. Note the sleep, weather and products.',
          'Pick one of those things to repeat next week.',
        ],
      },
    ],
  },
  {
    theme: 'Make it last',
    days: [
      {
        title: 'Plan for tired nights',
        tasks: [
          'Try a one-minute version tonight: cleanse, moisturize, done.',
          'Keep a spare moisturizer by your bed.',
        ],
      },
      {
        title: 'Plan for the seasons',
        tasks: [
          varyBy('skinType', {
            dry: 'Note a richer cream or balm for cold months, when indoor air is driest.',
            oily: 'Note a lighter sunscreen for hot months. It may be all the daytime moisture you need.',
            default:
              'Note a lighter moisturizer for humid months and a richer one for cold months.',
          }),
          'Keep sunscreen in both plans. UV passes through clouds.',
        ],
      },
      {
        title: 'Plan for a flare-up',
        tasks: [
          'Write down your fallback: gentle cleanser, plain moisturizer and sunscreen, for a week.',
          'For anything painful or lasting, or a mole that changes, book a doctor’s visit.',
        ],
      },
      {
        title: 'Restock',
        tasks: [
          'Check how much is left of each basic, and replace sunscreen before it runs out.',
          'Photograph the labels of the products that suit you.',
        ],
      },
      {
        title: 'Clear the shelf',
        tasks: [
          'Recycle or throw out what has expired, separated or changed smell.',
          'Line up what’s left in the order that you use it.',
        ],
      },
      {
        title: 'Write down your routine',
        tasks: [
          'List your morning and evening steps in your own words.',
          'Edit your habits so they match what you really do.',
        ],
      },
      {
        title: 'Eight weeks on',
        tasks: [
          'Take a last photo by the same window, and put all three side by side.',
          'Note what feels different, and set a date in three months to review your routine.',
        ],
      },
    ],
  },
];
