export const push = {
  keepOpen: 'Keep this page open',
  why: 'Otherwise we cannot tell you when it is your turn.',
  turnOn: 'Turn on notifications',
  blocked: 'Or allow notifications in your settings.',
  soundOff: 'Sound is off: you would not hear the call',
  soundOn: 'Turn sound on',
  screenOff: 'Your screen may turn off',
  screenOn: 'Keep screen on',
  open: 'Open',
  channels: {calls: 'Your turn', updates: 'Messages and reminders'},
};
