export const docs = {
  errors: {},
} as const;
