import { loadAppStores } from '../../src/lib/runtime/appStores';
import type { Settings } from '../../src/lib/settings/settingsSchema';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

/** Writes `settings` to `storage`, as if the user had chosen them before this launch. */
export async function storeSettings(
  storage: KeyValueStorage,
  settings: Partial<Settings>,
): Promise<void> {
  const stores = await loadAppStores(storage);
  stores.settings.setState(settings);
}
