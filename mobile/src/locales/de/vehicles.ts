const colours = {
  white: 'Weiß',
  silver: 'Silber',
  grey: 'Grau',
  black: 'Schwarz',
  blue: 'Blau',
  red: 'Rot',
  green: 'Grün',
  yellow: 'Gelb',
  orange: 'Orange',
  brown: 'Braun',
};

export const vehicles = {
  names: {
    car: 'Auto',
    van: 'Transporter',
    truck: 'Lkw',
    bus: 'Bus',
    motorcycle: 'Motorrad',
    bicycle: 'Fahrrad',
    other: 'Anderes Fahrzeug',
  },
  colours,
  colourStems: { ...colours, silver: 'Silbern', orange: 'Orangefarben' },
  colouredNames: {
    car: '{{colour}}es Auto',
    van: '{{colour}}er Transporter',
    truck: '{{colour}}er Lkw',
    bus: '{{colour}}er Bus',
    motorcycle: '{{colour}}es Motorrad',
    bicycle: '{{colour}}es Fahrrad',
    other: '{{colour}}es Fahrzeug',
  },
};
