export const time = {
  now: 'Now',
  minutes: '{{count}} min',
  hours: '{{count}} h',
  today: 'Today',
  yesterday: 'Yesterday',
  dayAndTime: '{{day}}, {{time}}',
  dayAndApproximateTime: '{{day}}, about {{time}}',
  // date-fns patterns
  dayPattern: 'EEE d MMM',
  fullDatePattern: 'EEE d MMM yyyy',
};
