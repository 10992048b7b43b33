export { PlacePlot as PlaceMap } from './PlacePlot';
