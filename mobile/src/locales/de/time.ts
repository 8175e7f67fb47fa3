export const time = {
  now: 'Jetzt',
  minutes: '{{count}} Min.',
  hours: '{{count}} Std.',
  today: 'Heute',
  yesterday: 'Gestern',
  dayAndTime: '{{day}}, {{time}}',
  dayAndApproximateTime: '{{day}}, gegen {{time}}',
  // date-fns patterns
  dayPattern: 'EEE d. MMM',
  fullDatePattern: 'EEE d. MMM yyyy',
};
