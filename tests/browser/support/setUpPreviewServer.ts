import { startPreviewServer } from '../../../dev/browser/previewServer';

/** Set PREVIEW_URL to the address of `npm run dev` to skip the build. */
export default async function setUpPreviewServer() {
  if (process.env.PREVIEW_URL) return;
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
