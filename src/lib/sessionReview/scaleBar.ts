import { formatNumber } from '../../utils/formatters';
import { convertFromMeters, convertToMeters, type DistanceUnit } from '../../utils/units';

const SHORT_DISTANCE_UNITS = { km: 'm', mi: 'ft' } as const;

interface ScaleBar {
  width: number;
  label: string;
}

/** Returns the largest number of the form 1, 2 or 5 times a power of ten that is at most `value`. */
function floorToRoundNumber(value: number): number {
  const powerOfTen = 10 ** Math.floor(Math.log10(value));
  const multiplier = [5, 2].find((candidate) => candidate * powerOfTen <= value) ?? 1;
  return multiplier * powerOfTen;
}

/** Returns the longest bar of a round distance that fits into `maxWidth` points. */
export function computeScaleBar(
  metersPerPoint: number,
  maxWidth: number,
  distanceUnit: DistanceUnit,
): ScaleBar {
  const maxLengthM = maxWidth * metersPerPoint;
  const unit =
    maxLengthM >= convertToMeters(1, distanceUnit)
      ? distanceUnit
      : SHORT_DISTANCE_UNITS[distanceUnit];
  const length = floorToRoundNumber(convertFromMeters(maxLengthM, unit));
  return {
    width: convertToMeters(length, unit) / metersPerPoint,
    label: `${formatNumber(length)} ${unit}`,
  };
}
