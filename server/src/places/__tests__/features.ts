export const feature = (id, properties, lat = 10, lon = 20) => ({
  type: 'Feature',
  id,
  properties,
  geometry: { type: 'Point', coordinates: [lon, lat] },
});

export const collection = (features, indent = 0) =>
  JSON.stringify({ type: 'FeatureCollection', features, generator: 'test' }, null, indent);
