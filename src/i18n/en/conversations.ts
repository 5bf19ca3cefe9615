export const conversations = {
  errors: {},
} as const;
