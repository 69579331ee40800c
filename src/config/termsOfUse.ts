import type { LegalDocument } from '../types/legal';
import { formatCount } from '../utils/format';
import { DISCLAIMER } from './labels';
import {
  ENTITLEMENT_CACHE_DAYS,
  FREE_DAILY_COACH_MESSAGES,
  FREE_MATCHES_PER_SECTION,
  FREE_PROGRAM_DAY_COUNT,
  FREE_SCAN_COUNT,
  PRO_DAILY_COACH_MESSAGES,
  PRO_DAILY_SCANS,
} from './limits';

export const TERMS_OF_USE: LegalDocument = {
  headline: 'The terms, in plain words',
  highlights: [
    { icon: 'palette-outline', text: 'Ovalo gives style ideas, not medical advice.' },
    { icon: 'autorenew', text: 'Pro is optional, and renews until you cancel in the store.' },
    { icon: 'account-check-outline', text: 'Scan yourself, or someone who has agreed.' },
  ],
  sections: [
    {
      title: 'What Ovalo is',
      paragraphs: [
        `${DISCLAIMER} Lighting, angle and expression can change them, and they say nothing about your worth.`,
        'The coach is automated and can be wrong. Ask a doctor or pharmacist about your health, and stop any routine that hurts or irritates.',
      ],
    },
    {
      title: 'Free and Pro',
      paragraphs: [
        `The free plan has ${formatCount(FREE_SCAN_COUNT, 'scan')} with your face shape and Overall rating, ${FREE_MATCHES_PER_SECTION} matches per section, the first ${FREE_PROGRAM_DAY_COUNT} days of each program and ${FREE_DAILY_COACH_MESSAGES} coach messages a day.`,
        `Pro has all six ratings, Compare, every match, complete programs and ${PRO_DAILY_COACH_MESSAGES} coach messages a day. Scans are unlimited, within a fair use of ${PRO_DAILY_SCANS} a day.`,
      ],
    },
    {
      title: 'Paying and renewing',
      paragraphs: [
        'Pro is a weekly or yearly subscription, charged to your App Store or Google Play account at the price shown before you confirm. It renews automatically unless you cancel at least 24 hours before the current period ends.',
        'Free trials and introductory prices are for new subscribers whom the store finds eligible. When one ends, the regular price applies.',
      ],
    },
    {
      title: 'Canceling and refunds',
      paragraphs: [
        'Cancel anytime with Manage subscription in Settings. You keep Pro until the period ends, and nothing you saved is deleted afterward. Deleting Ovalo or its data does not cancel a subscription.',
        'Apple and Google handle refunds under their own policies.',
      ],
    },
    {
      title: 'Your data and connection',
      paragraphs: [
        'There is no account, so we can’t recover your data after a reinstall. Restore Purchases brings back an active subscription on the same store account.',
        `Scans and the coach need a connection, and may sometimes be unavailable. If the store can’t be reached for more than ${ENTITLEMENT_CACHE_DAYS} days, Pro pauses until it can.`,
      ],
    },
    {
      title: 'Fair use',
      paragraphs: [
        'Scan only your own face, or that of someone who has agreed. Don’t use results to judge or make decisions about other people, and don’t try to overload the service or get around its limits.',
        'Nothing here limits the rights you have under the consumer laws where you live.',
      ],
    },
  ],
};
