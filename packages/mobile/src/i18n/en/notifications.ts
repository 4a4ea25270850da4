export const notifications = {
  banner: { label: 'New notification', dismiss: 'Dismiss' },
  matchSummary: {
    title: '{{matchCount}} new trips are going your way',
    body: 'See who they are and pick who to ride with.',
  },
  permission: {
    title: 'Want to hear from your neighbors?',
    message:
      'We’ll tell you when someone goes your way, answers or sets off, and remind you before each ride.',
  },
  reminder: {
    channelName: 'Ride reminders',
    title: 'Your ride with {{names}} is coming up',
    meeting: '{{intersection}} · {{time}}',
    firstMeeting: 'First corner: {{intersection}} · {{time}}',
  },
} as const;
