export const safety = {
  block: {
    action: 'Block {{name}}',
    title: 'Block {{name}}?',
    message:
      'This cancels your requests and rides together, stops location sharing and closes your chat. You won’t see each other’s trips. We won’t tell {{name}} about the block.',
    confirm: 'Block',
    done: 'You blocked {{name}}',
  },
  unblock: {
    action: 'Unblock {{name}}',
    title: 'Unblock {{name}}?',
    message:
      'You’ll be able to see each other’s trips and send requests again. Cancelled rides stay cancelled.',
    confirm: 'Unblock',
    done: 'You unblocked {{name}}',
  },
  blocked: {
    title: 'Blocked neighbors',
    notice: 'You don’t see each other’s trips, and they can’t message you. We don’t tell them.',
    since: 'Since {{date}}',
    report: 'Report',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage:
      'You can block or report someone from the menu on their trip, request, ride or chat.',
  },
  report: {
    action: 'Report {{name}}',
    unnamedNeighbor: 'this person',
    heading: 'What happened?',
    message: 'Only our team sees this. We won’t tell {{name}}.',
    emergency: 'If you’re in danger right now, call 911.',
    reasons: {
      unsafe_driving: 'Unsafe driving',
      harassment: 'Harassment or threats',
      no_show: 'Didn’t show up',
      overcharging: 'Asked for more than the split',
      fake_profile: 'Not who they said they were',
      other: 'Something else',
    },
    reasonRequired: 'Choose what happened.',
    details: 'Details',
    detailsPlaceholder: 'When was it, and what should we know?',
    detailsRequired: 'Tell us what happened, in a few words.',
    send: 'Send report',
    sentTitle: 'Thanks for telling us',
    sentMessageUnnamed: 'We’ll look into it.',
    sentMessageBlocked: 'We’ll look into it. {{name}} stays blocked.',
    sentMessage:
      'We’ll look into it. If you don’t want to hear from {{name}} again, you can block them too.',
  },
} as const;
