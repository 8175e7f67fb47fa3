const colours = {
  white: 'White',
  silver: 'Silver',
  grey: 'Grey',
  black: 'Black',
  blue: 'Blue',
  red: 'Red',
  green: 'Green',
  yellow: 'Yellow',
  orange: 'Orange',
  brown: 'Brown',
};

export const vehicles = {
  names: {
    car: 'Car',
    van: 'Van',
    truck: 'Truck',
    bus: 'Bus',
    motorcycle: 'Motorcycle',
    bicycle: 'Bicycle',
    other: 'Other vehicle',
  },
  colours,
  colourStems: colours,
  colouredNames: {
    car: '{{colour}} car',
    van: '{{colour}} van',
    truck: '{{colour}} truck',
    bus: '{{colour}} bus',
    motorcycle: '{{colour}} motorcycle',
    bicycle: '{{colour}} bicycle',
    other: '{{colour}} vehicle',
  },
};
