export const fields = {
  errors: {},
} as const;
