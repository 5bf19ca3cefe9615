export const projects = {
  errors: {},
} as const;
