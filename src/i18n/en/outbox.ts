export const outbox = {
  failedCount_one: '1 change wasn’t saved',
  failedCount_other: '{{count}} changes weren’t saved',
  review: 'Review',
  storageFull: 'This device is full. Keep Crewfox open until your changes sync.',
  title: 'Unsaved changes',
  changes: {
    task: {
      create: 'New task',
      update: 'Task edit',
      delete: 'Task deletion',
      restore: 'Restored task',
    },
    message: {
      send: 'Message',
      edit: 'Message edit',
      delete: 'Message deletion',
      react: 'Reaction',
      pin: 'Pin',
    },
    conversation: { read: 'Read marker' },
    page: { create: 'New page', save: 'Page edit' },
  },
  errors: {},
} as const;
