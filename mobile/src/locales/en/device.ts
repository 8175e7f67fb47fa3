export const device = {
  dateTimePickerTitle: 'When did it happen?',
  mapUnavailableTitle: 'No map in this build',
  mapUnavailableMessage: 'It has no Google Maps key. Your current location still works.',
};
