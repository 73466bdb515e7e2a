import { alarmSettingsSchema } from './alarmSettings';
import { applyLimitPreset, findMatchingPreset, LIMIT_PRESETS } from './limitPresets';

const DEFAULT_CONFIGS = alarmSettingsSchema.parse({}).axes;

describe('limit presets', () => {
  it('fill in both sides of roll, then both directions of pitch', () => {
    const limitsByPreset = LIMIT_PRESETS.map((preset) => [
      preset.label,
      ...Object.values(applyLimitPreset(DEFAULT_CONFIGS, preset)).map(
        ({ warningDeg, dangerDeg }) => `${warningDeg}/${dangerDeg}`,
      ),
    ]);
    expect(limitsByPreset).toEqual([
      ['Stock 4×4', '20/25', '20/25', '25/30', '25/30'],
      ['Roof load', '15/20', '15/20', '20/25', '20/25'],
      ['Utility side-by-side', '10/15', '10/15', '10/15', '10/15'],
    ]);
  });

  it.each(LIMIT_PRESETS)('leave a switch off when $label is applied', (preset) => {
    const configs = {
      ...DEFAULT_CONFIGS,
      pitchMin: { ...DEFAULT_CONFIGS.pitchMin, enabled: false },
    };
    expect(applyLimitPreset(configs, preset).pitchMin.enabled).toBe(false);
  });

  it.each(LIMIT_PRESETS)('match $label after it is applied', (preset) => {
    expect(findMatchingPreset(applyLimitPreset(DEFAULT_CONFIGS, preset))).toBe(preset);
  });

  it('do not match when one limit differs', () => {
    const configs = {
      ...DEFAULT_CONFIGS,
      pitchMin: { ...DEFAULT_CONFIGS.pitchMin, dangerDeg: 31 },
    };
    expect(findMatchingPreset(configs)).toBeUndefined();
  });
});
