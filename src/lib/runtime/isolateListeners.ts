import type { StoreApi } from 'zustand/vanilla';

/**
 * Passes the exceptions of `store`'s future listeners to `onError`. zustand itself would skip the
 * remaining listeners and throw into the caller of `setState`.
 */
export function isolateListeners(
  store: Pick<StoreApi<unknown>, 'subscribe'>,
  onError: (error: unknown) => void,
): void {
  const { subscribe } = store;
  store.subscribe = (listener) =>
    subscribe((state, previousState) => {
      try {
        listener(state, previousState);
      } catch (error) {
        onError(error);
      }
    });
}
