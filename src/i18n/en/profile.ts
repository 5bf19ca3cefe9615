export const profile = {
  title: 'Profile',
  account: 'Account',
  name: 'Name',
  namePlaceholder: 'First and last name',
  changeName: 'Change your name',
  notifications: 'Notifications',
  notificationsHint: 'Choose what reaches you',
  setup: {
    title: 'What should we call you?',
    hint: 'Your team sees this name on tasks and messages.',
    password: 'Password (optional)',
    passwordHint: 'Without a password, you sign in with a link that we e-mail you.',
    submit: 'Continue',
  },
  password: {
    label: 'Password',
    change: 'Change password',
    set: 'Set a password',
    current: 'Current password',
    currentHint: 'Forgot it? Sign in with an e-mailed link, then leave this empty.',
    new: 'New password',
    placeholder: 'At least {{minLength}} characters',
    consequence: 'Your other devices will be signed out.',
    submit: 'Save password',
    saved: 'Password saved',
    resetTitle: 'Choose a new password',
    skip: 'Not now',
  },
  theme: { label: 'Theme', dark: 'Dark', light: 'Light', system: 'System' },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Drafts and downloaded files will be removed from this device.',
    unsent_one:
      '{{count}} change hasn’t been sent yet. Signing out discards it, along with your drafts.',
    unsent_other:
      '{{count}} changes haven’t been sent yet. Signing out discards them, along with your drafts.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your name, e-mail, photo and assignments are erased, with any workspace that only you are in. Your messages and edits stay, as “Former member”. This can’t be undone.',
    confirmation: 'Type your e-mail to confirm',
    blockedTitle: 'Your team still needs an owner',
    blocked: 'First transfer or delete the workspaces you own that have other members: {{names}}.',
    deleted: 'Your account has been deleted',
  },
  errors: {
    current_password_required: 'Enter your current password.',
    current_password_incorrect: 'That isn’t your current password.',
    owns_shared_workspace:
      'First transfer or delete the workspaces you own that have other members.',
  },
} as const;
