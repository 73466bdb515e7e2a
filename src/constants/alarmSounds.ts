import type { BuiltInSoundId } from '../services/AlarmPlayer';

export const BUILT_IN_SOUNDS: Record<BuiltInSoundId, { label: string; description: string }> = {
  pulse: { label: 'Pulse', description: 'Fast, even beeps' },
  twoTone: { label: 'Two-tone', description: 'High, then low' },
  siren: { label: 'Siren', description: 'Rises and falls' },
  whoop: { label: 'Whoop', description: 'Rising sweeps' },
  triple: { label: 'Triple', description: 'Three sharp pips' },
  buzzer: { label: 'Buzzer', description: 'Long, rough blasts' },
};
