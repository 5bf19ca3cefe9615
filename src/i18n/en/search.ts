export const search = {
  errors: {},
} as const;
