import { useMemo } from 'react';

import { useAppRuntime } from './useAppRuntime';

/** Returns the URI of a stored file, or null if `fileName` is null or the file is missing. */
export function useStoredFileUri(fileName: string | null): string | null {
  const { fileStorage } = useAppRuntime().services;
  return useMemo(
    () => (fileName === null ? null : fileStorage.getStoredFileUri(fileName)),
    [fileName, fileStorage],
  );
}
