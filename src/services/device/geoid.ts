import geoidGrid from '../../../assets/geoid/egm96Grid.json';
import { interpolateNumber } from '../../utils/math';

/**
 * Returns the height of mean sea level above the WGS84 ellipsoid, by bilinear interpolation.
 *
 * `geoidGrid` holds EGM96 in whole metres at every degree, from 90° S and 180° W. Decoding the
 * model at its full resolution would block the JavaScript thread, and with it the alarms.
 */
export function computeGeoidHeightM(latitudeDeg: number, longitudeDeg: number): number {
  return interpolateAtIndex(latitudeDeg + 90, (rowIndex) =>
    interpolateAtIndex(longitudeDeg + 180, (columnIndex) => getGridHeightM(rowIndex, columnIndex)),
  );
}

function interpolateAtIndex(fractionalIndex: number, getValue: (index: number) => number): number {
  const lowerValue = getValue(Math.floor(fractionalIndex));
  const upperValue = getValue(Math.ceil(fractionalIndex));
  return interpolateNumber(lowerValue, upperValue, fractionalIndex % 1);
}

function getGridHeightM(rowIndex: number, columnIndex: number): number {
  const heightM = geoidGrid[rowIndex]?.[columnIndex];
  if (heightM === undefined) {
    throw new RangeError(`No geoid height at rowIndex ${rowIndex}, columnIndex ${columnIndex}.`);
  }
  return heightM;
}
