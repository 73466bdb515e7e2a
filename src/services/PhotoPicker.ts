export interface PhotoOptions {
  /** A larger photo is scaled down until its longer side has this many pixels. */
  maxSidePx: number;
  /** The encoding, which is also the file extension. Only `png` keeps transparency. */
  format: 'jpeg' | 'png';
}

/** Both files are temporary, and the caller deletes them. */
export interface PickedPhoto {
  status: 'picked';
  /** The photo as the options specify it, with its EXIF rotation applied. */
  uri: string;
  /** The picker's full-size copy. */
  originalUri: string;
}

export type PhotoPickResult = PickedPhoto | { status: 'canceled' } | { status: 'denied' };

export interface PhotoPicker {
  /** Opens the gallery. Rejects if the chosen photo cannot be decoded or written. */
  pickPhoto: (options: PhotoOptions) => Promise<PhotoPickResult>;
}
