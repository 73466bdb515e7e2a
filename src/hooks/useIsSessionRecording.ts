import { useAppStore } from './useAppStore';

export function useIsSessionRecording(sessionId: string): boolean {
  return useAppStore('logging', ({ recording }) => recording?.sessionId === sessionId);
}
