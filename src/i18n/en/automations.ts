export const automations = {
  errors: {},
} as const;
