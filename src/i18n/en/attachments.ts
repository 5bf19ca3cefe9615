export const attachments = {
  errors: {},
} as const;
