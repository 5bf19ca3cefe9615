export const members = {
  formerMember: 'Former member',
  errors: {},
} as const;
