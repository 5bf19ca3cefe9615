export const workspaces = {
  errors: {},
} as const;
