export const guidance = {
  map: {
    credits: { mapbox: '© Mapbox', openStreetMap: '© OpenStreetMap', improve: 'Improve this map' },
  },
} as const;
