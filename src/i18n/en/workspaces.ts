export const workspaces = {
  picker: {
    title: 'Your workspaces',

    summary_one: '{{role}} · {{count}} member',
    summary_other: '{{role}} · {{count}} members',
    emptyTitle: 'Welcome, {{name}}',
    emptyHint: 'Start a workspace for your team. Invites to {{email}} will show up here.',
  },
  invite: {
    label: 'Invite',
    description: '{{inviter}} invited you · {{role}}',
    accept: 'Accept',
    decline: 'Decline',
    declineTitle: 'Decline this invite?',
    declineMessage: 'You’ll need a new invite to join {{name}}.',
  },
  create: {
    title: 'New workspace',
    hint: 'A home for your team’s projects, chat and docs.',
    submit: 'Create workspace',
  },
  accessEnded: 'You’re no longer in {{name}}.',
  name: 'Name',
  namePlaceholder: 'Your team or company',
  switcher: {
    label: 'Workspace: {{name}}',
    title: 'Workspaces',
    all: 'All workspaces',
    pendingInvites_one: '{{count}} invite waiting',
    pendingInvites_other: '{{count}} invites waiting',
  },
  settings: {
    title: 'Workspace settings',
    rename: 'Rename workspace',
    members: 'Members',
    memberCount_one: '{{count}} person',
    memberCount_other: '{{count}} people',
    timeZone: 'Time zone',
    timeZoneHint: '{{timeZone}} · due dates pass at midnight here',
  },
  leave: {
    action: 'Leave workspace',
    title: 'Leave {{name}}?',
    message:
      'You’ll lose access to its projects, chat and docs, and be taken off your tasks. Coming back takes a new invite.',
  },
  transfer: {
    action: 'Transfer ownership',
    hint: 'Do this first if you want to leave',
    message: 'You’ll become an admin. Only the new owner can give {{name}} back or delete it.',
    newOwner: 'New owner',
    noCandidates: 'Invite a member or an admin first',
    confirm: 'Transfer',
  },
  deletion: {
    action: 'Delete workspace',
    title: 'Delete {{name}}?',
    message:
      'Every project, message, file and page in it is erased for everyone. This can’t be undone.',
    confirmation: 'Type the workspace’s name to confirm',
    deleted: '{{name}} was deleted',
  },
  errors: {
    invalid_new_owner: 'Only a member or an admin can become the owner.',
    owner_cannot_leave: 'Transfer ownership before you leave.',
    invite_not_found: 'That invite was withdrawn. Ask for a new one.',
    invite_for_other_email: 'That invite is for another e-mail address. Sign in with that one.',
    invite_expired: 'That invite has expired. Ask for a new one.',
    invite_accepted: 'That invite was already accepted.',
    invite_declined: 'That invite was declined.',
  },
} as const;
