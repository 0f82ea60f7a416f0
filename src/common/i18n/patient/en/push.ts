export const push = {
  keepOpen: 'Keep this page open',
  why: 'Otherwise we cannot tell you when it is your turn.',
  turnOn: 'Turn on notifications',
  blocked: 'Or allow notifications in your settings.',
  open: 'Open',
  channels: {calls: 'Your turn', updates: 'Messages and reminders'},
};
