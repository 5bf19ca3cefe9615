export const views = {
  errors: {},
} as const;
