export const onboarding = {
  errors: {},
} as const;
