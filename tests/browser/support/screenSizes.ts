export const SCREEN_SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 390, height: 400 },
  { width: 568, height: 320 },
  { width: 844, height: 390 },
  { width: 1024, height: 1366 },
];
