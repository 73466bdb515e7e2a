export interface PickedDocument {
  /** A temporary copy that the app owns. */
  uri: string;
  name: string;
  sizeBytes: number;
}

export type DocumentKind = 'audio' | 'backup';

/** Moves files in and out of the app through system dialogs. */
export interface FileExchange {
  /** Resolves to null when the user cancels. */
  pickDocument: (kind: DocumentKind) => Promise<PickedDocument | null>;
  /** Opens the share sheet. Also resolves when the user cancels. */
  shareFile: (uri: string, mimeType: string) => Promise<void>;
}
