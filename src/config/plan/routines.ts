import type { AdaptiveText, RoutineStep, RoutineTime } from '../../types/planContent';
import { varyBy } from './adaptiveText';

export const ROUTINES: Record<RoutineTime, RoutineStep<AdaptiveText>[]> = {
  morning: [
    {
      title: 'Cleanse',
      detail: varyBy('skinType', {
        dry: 'A lukewarm rinse is enough. Pat until just damp.',
        oily: 'A gentle gel cleanser for 30 seconds, then rinse.',
        combination: 'Gel cleanser on forehead, nose and chin; water on the cheeks.',
        sensitive: 'Rinse with lukewarm water and pat dry without rubbing.',
        default: 'A gentle cleanser and lukewarm water. Pat dry.',
      }),
    },
    {
      title: 'Moisturize',
      detail: varyBy('skinType', {
        dry: 'A cream with ceramides or glycerin, on damp skin.',
        oily: 'A thin layer of oil-free gel.',
        combination: 'A light lotion, with a little extra on the cheeks.',
        sensitive: 'A fragrance-free cream with a short ingredient list.',
        default: 'A light lotion on face and neck while skin is damp.',
      }),
    },
    {
      title: 'Protect',
      detail: varyBy('skinType', {
        oily: 'A matte, broad-spectrum SPF 30 or higher. Use two finger lengths.',
        sensitive: 'A mineral, broad-spectrum SPF 30 or higher. Use two finger lengths.',
        default: 'Broad-spectrum SPF 30 or higher. Use two finger lengths.',
      }),
    },
    {
      title: 'Go over the edges',
      detail: varyBy('faceShape', {
        oval: 'Blend sunscreen right out to your hairline and ears.',
        round: 'Sweep sunscreen across the full width of your cheeks, to the ears.',
        square: 'Carry sunscreen around the corners of your jaw.',
        heart: 'Add a dab of sunscreen at your temples and along your hairline.',
        diamond: 'Add a dab of sunscreen on your cheekbones, which catch the most sun.',
        oblong: 'Check that sunscreen reaches from your hairline to under your chin.',
        triangle: 'Carry sunscreen along your jaw and down the sides of your neck.',
      }),
    },
  ],
  evening: [
    {
      title: 'Take the day off',
      detail: varyBy('groomingPref', {
        makeup: 'Lift makeup and sunscreen with micellar water or a balm.',
        beard: 'Rinse well, working the water through any facial hair.',
        both: 'Lift sunscreen and any makeup with micellar water or a balm.',
      }),
    },
    {
      title: 'Cleanse',
      detail: varyBy('skinType', {
        dry: 'A cream cleanser that doesn’t foam. Rinse lukewarm.',
        oily: 'A gentle foaming cleanser for a full minute.',
        combination: 'A gel cleanser, spending longest around the nose.',
        sensitive: 'A fragrance-free milk cleanser, with fingertips only.',
        default: 'A gentle cleanser for 30 seconds, hairline to neck.',
      }),
    },
    {
      title: 'Moisturize',
      detail: varyBy('skinType', {
        dry: 'A rich cream, with a little petroleum jelly on dry spots.',
        oily: 'Your oil-free gel again. Oily skin needs water too.',
        combination: 'Cream on the cheeks and lotion everywhere else.',
        sensitive: 'The same cream as in the morning, pressed in gently.',
        default: 'A slightly thicker layer than in the morning.',
      }),
    },
    {
      title: 'Finish',
      detail: varyBy('groomingPref', {
        beard: 'Lip balm, and a drop of beard oil if you have a beard.',
        default: 'Plain lip balm, and hair away from your face for the night.',
      }),
    },
  ],
};
