export const notifications = {
  title: 'Notifications',
  buttonLabel: 'Notifications, {{count}} unread',
  filters: { all: 'All', unread: 'Unread' },
  filter: 'Show',
  unreadLabel: 'Unread: {{label}}',
  markAllRead: 'Mark all as read',
  showOlder: 'Show older',
  emptyTitle: 'You’re all caught up',
  emptyHint: 'Mentions, direct messages, replies and assignments land here.',
  reminder: {
    title_one: 'Due today',
    title_other: '{{count}} tasks are due today',
  },
  settings: {
    title: 'Notification settings',
    kindsSection: 'Notify me about',
    deliverySection: 'Reminders',
    mention: { label: 'Mentions', hint: 'Someone writes your @name' },
    directMessage: { label: 'Direct messages', hint: 'One-to-one and group messages' },
    threadReply: { label: 'Replies', hint: 'In your threads and on your tasks' },
    assignment: { label: 'Assignments', hint: 'A task is assigned to you' },
    guestMessage: { label: 'Messages from guests', hint: 'In projects you are a member of' },
    dueDate: { label: 'Due dates', hint: 'At 9:00 on the day a task is due' },
    email: { label: 'E-mail', hint: 'One e-mail for what is still unread after 10 minutes' },
  },
  permission: {
    undetermined: {
      title: 'Turn on alerts',
      hint: 'Know when someone needs you, even with Crewfox closed.',
    },
    denied: {
      title: 'Alerts are off on this device',
      hint: 'Allow them in Settings. Badges in Crewfox still work.',
    },
  },
  errors: {},
} as const;
