export const reminders = {
  label: 'Reminder',
  none: 'No reminder',
  custom: 'Another time',
  day: 'Reminder day',
  time: 'Remind at',
  lead: {
    atStart: 'At the start',
    minutes: '{{count}} min before',
    hours: '{{count}} h before',
    days_one: '{{count}} day before',
    days_other: '{{count}} days before',
  },
  past: 'That time has passed, so this reminder will not appear.',
  afterStart: 'The reminder comes after the planned start.',
  phoneOnly: 'The reminder appears on your phone if you open Kroplik there beforehand.',
  channelName: 'Reminders of planned work',
  schedulingFailed: 'Could not set your reminders. We will try again when you next open the app.',
  denied: {
    title: 'Notifications are off.',
    message: 'Your reminders are saved, but the phone will not show them.',
    action: 'Turn on notifications',
  },
  inexact: {
    title: 'The reminder may be late.',
    message: 'To get it on time, allow “Alarms & reminders”.',
    action: 'Allow in settings',
  },
};
