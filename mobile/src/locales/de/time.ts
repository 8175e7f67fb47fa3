export const time = {
  today: 'Heute',
  yesterday: 'Gestern',
  dayAndTime: '{{day}}, {{time}}',
  dayAndApproximateTime: '{{day}}, gegen {{time}}',
  // date-fns patterns
  dayPattern: 'EEE d. MMM',
  fullDatePattern: 'EEE d. MMM yyyy',
};
