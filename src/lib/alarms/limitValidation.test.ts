import { findLimitError } from './limitValidation';

describe('findLimitError', () => {
  it.each([
    [1, 60],
    [22.5, 22.6],
  ])('accepts warning %d with danger %d', (warningDeg, dangerDeg) => {
    expect(findLimitError({ warningDeg, dangerDeg })).toBeNull();
  });

  it.each([
    [40, 30, 'dangerDeg', 'Danger must be higher than warning (40°).'],
    [30, 30, 'dangerDeg', 'Danger must be higher than warning (30°).'],
    [0.9, 30, 'warningDeg', 'Warning must be a number from 1° to 60°.'],
    [-20, 30, 'warningDeg', 'Warning must be a number from 1° to 60°.'],
    [70, 30, 'warningDeg', 'Warning must be a number from 1° to 60°.'],
    [20, 60.1, 'dangerDeg', 'Danger must be a number from 1° to 60°.'],
    [20, Infinity, 'dangerDeg', 'Danger must be a number from 1° to 60°.'],
  ])('rejects warning %d with danger %d', (warningDeg, dangerDeg, field, message) => {
    expect(findLimitError({ warningDeg, dangerDeg })).toEqual({ field, message });
  });
});
