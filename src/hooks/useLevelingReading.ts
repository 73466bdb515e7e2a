import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { LevelingReading } from '../lib/leveling/levelingReading';
import { subscribeLevelingReading } from '../lib/leveling/subscribeLevelingReading';
import { useAppRuntime } from './useAppRuntime';

/** Returns the leveling reading, or null without tilt. It updates while the screen is focused. */
export function useLevelingReading(): LevelingReading | null {
  const { services, stores } = useAppRuntime();
  const [reading, setReading] = useState<LevelingReading | null>(null);
  useFocusEffect(
    useCallback(() => subscribeLevelingReading(services, stores, setReading), [services, stores]),
  );
  return reading;
}
