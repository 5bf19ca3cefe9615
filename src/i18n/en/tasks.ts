export const tasks = {
  errors: {},
} as const;
