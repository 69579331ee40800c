export const ONBOARDING_PANELS = [
  {
    scene: 'onboardingShape',
    title: 'Your face shape, measured',
    message: 'One selfie gives your shape and proportions, drawn on your own photo.',
  },
  {
    scene: 'onboardingMatches',
    title: 'Styles that suit you',
    message: 'Haircuts, glasses, makeup and beards, with why each fits and what to ask for.',
  },
  {
    scene: 'onboardingPlan',
    title: 'A plan you can keep',
    message: 'A daily routine, a streak to keep you going, and a coach for your questions.',
  },
] as const;
