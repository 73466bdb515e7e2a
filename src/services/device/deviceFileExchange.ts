import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentKind, FileExchange } from '../FileExchange';

/** Android providers often mislabel JSON, so a backup can be any file and is validated later. */
const MIME_TYPES: Record<DocumentKind, string> = { audio: 'audio/*', backup: '*/*' };

export function createDeviceFileExchange(): FileExchange {
  return {
    async pickDocument(kind) {
      const result = await getDocumentAsync({ type: MIME_TYPES[kind], copyToCacheDirectory: true });
      const asset = result.assets?.[0];
      if (!asset) return null;
      // On Android, `asset.size` is the provider's claim, which can be missing or wrong.
      return {
        uri: asset.uri,
        name: asset.name,
        sizeBytes: new File(asset.uri).size,
      };
    },
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  };
}
