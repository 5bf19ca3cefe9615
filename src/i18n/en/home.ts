export const home = {
  errors: {},
} as const;
