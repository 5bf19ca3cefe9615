export const onboarding = {
  slides: {
    projects: {
      title: 'Plan it your way',
      hint: 'See tasks as a board, a table, a list or by person, and automate the chores.',
    },
    chat: {
      title: 'Talk beside the work',
      hint: 'Every project has its own chat, and any message can become a task.',
    },
    docs: {
      title: 'Keep what you learn',
      hint: 'Write the team’s wiki together, and read it anywhere, even offline.',
    },
  },
  progress: 'Step {{step}} of {{total}}',
  skip: 'Skip',
  next: 'Next',
  start: 'Get started',
  errors: {},
} as const;
