import type { PaywallReason, Period, SubscriptionPlan } from '../types/billing';
import { PRO_DAILY_COACH_MESSAGES, PRO_DAILY_SCANS } from './limits';

export const PLAN_LABELS: Record<SubscriptionPlan, string> = { weekly: 'Weekly', yearly: 'Yearly' };

export const PLAN_UNITS: Record<SubscriptionPlan, Period['unit']> = {
  weekly: 'week',
  yearly: 'year',
};

export const PAYWALL_HEADLINES: Record<PaywallReason, string> = {
  scans: 'Scan again anytime',
  scores: 'See every rating',
  matches: 'See every match',
  compare: 'See what changed',
  programs: 'Keep your plan going',
  coach: 'Ask your coach more',
  membership: 'Get all of Ovalo',
};

export const RENEWAL_TERMS = 'Auto-renews until you cancel in the store';

/** A feature is emphasized when one of its `reasons` opened the paywall. */
export const PRO_FEATURES = [
  {
    icon: 'camera-outline',
    label: `Unlimited scans (fair use: ${PRO_DAILY_SCANS} a day)`,
    reasons: ['scans'],
  },
  { icon: 'chart-donut', label: 'All six ratings, plus Compare', reasons: ['scores', 'compare'] },
  { icon: 'content-cut', label: 'Every style match for your shape', reasons: ['matches'] },
  { icon: 'calendar-check', label: 'Complete glow-up programs', reasons: ['programs'] },
  {
    icon: 'message-text',
    label: `${PRO_DAILY_COACH_MESSAGES} coach messages a day`,
    reasons: ['coach'],
  },
] as const;
