declare module '*.wav' {
  /** The id under which Metro registers the bundled file. */
  const assetId: number;
  export default assetId;
}
