export const device = {
  dateTimePickerTitle: 'Wann ist es passiert?',
  mapUnavailableTitle: 'Keine Karte in diesem Build',
  mapUnavailableMessage: 'Der Google-Maps-Schlüssel fehlt. Dein aktueller Standort funktioniert trotzdem.',
};
