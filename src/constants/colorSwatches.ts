import { colors } from './theme';

export interface ColorSwatch {
  label: string;
  color: string;
}

export const VEHICLE_SWATCHES: readonly ColorSwatch[] = [
  { label: 'Orange', color: colors.defaultVehicle },
  { label: 'Red', color: '#B8352F' },
  { label: 'Yellow', color: '#E3B23C' },
  { label: 'Sand', color: '#C9B287' },
  { label: 'Olive', color: '#6F7D4A' },
  { label: 'Green', color: '#2F6B4F' },
  { label: 'Teal', color: '#4FA3A5' },
  { label: 'Blue', color: '#356FB5' },
  { label: 'White', color: '#ECEAE3' },
  { label: 'Grey', color: '#8A9297' },
  { label: 'Black', color: '#2B2F33' },
];

/** There is no yellow or red, because those colours mean warning and danger on the gauge. */
export const TEXT_SWATCHES: readonly ColorSwatch[] = [
  { label: 'White', color: colors.textMain },
  { label: 'Sand', color: '#E8D5B5' },
  { label: 'Lime', color: '#B4F06E' },
  { label: 'Mint', color: '#8CEBC0' },
  { label: 'Ice', color: '#9ADFF7' },
  { label: 'Lilac', color: '#CDB8FF' },
  { label: 'Pink', color: '#FFB3DC' },
  { label: 'Plum', color: '#4A1F5C' },
  { label: 'Navy', color: '#14305E' },
  { label: 'Pine', color: '#12402C' },
  { label: 'Black', color: colors.textOnFill },
];

export const SPLASH_SWATCHES: readonly ColorSwatch[] = [
  { label: 'Copper', color: '#C8662B' },
  { label: 'Earth', color: '#8A6238' },
  { label: 'Moss', color: '#7A9A2E' },
  { label: 'Green', color: '#1FA35C' },
  { label: 'Teal', color: '#12A5A5' },
  { label: 'Sky', color: '#2E9BE6' },
  { label: 'Blue', color: '#2753E0' },
  { label: 'Violet', color: '#7440E0' },
  { label: 'Magenta', color: '#C230A8' },
  { label: 'Slate', color: '#66788A' },
  { label: 'Black', color: '#000000' },
];
