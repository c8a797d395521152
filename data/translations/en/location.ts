import type { location as zh } from '../zh/location';

export const location: typeof zh = {
  placeholder: 'Choose a district',
  locate: 'Use my location',
  centreHint: 'Without your location, the centre of the district is used',
  located: 'Exact location set',
  removeFix: 'Remove pin',
  picker: {
    title: 'Choose a district',
    search: 'Search districts',
    searchPlaceholder: 'District or city',
    nearby: 'Near you',
    provinces: 'Provinces',
    changeCity: 'Change city',
    changeProvince: 'Change province',
    noMatchTitle: 'No such district',
    noMatchMessage: 'Try the name of the city, or clear the search to browse by province.',
  },
  notices: {
    denied: 'Location access is off. Choose the district instead.',
    unavailable: 'Your location could not be found. Choose the district instead.',
    outside: 'You seem to be outside mainland China. Choose the district instead.',
    far: 'You are {{distance}} from {{district}}, so its centre is used instead of your location.',
    mismatch:
      'You are {{distance}} from {{district}}. To use your location, choose a district near you.',
  },
  time: {
    asap: 'As soon as possible',
    slot: 'Pick a time',
    slots: 'Time of day',
    chinaTime: 'All times are China time',
    monthPattern: 'MMMM yyyy',
    weekdays: ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'],
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
  },
};
