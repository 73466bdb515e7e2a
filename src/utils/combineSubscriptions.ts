import type { Unsubscribe } from '../services/types';

/** Returns one function that ends all of `subscriptions`, in order. */
export function combineSubscriptions(subscriptions: readonly Unsubscribe[]): Unsubscribe {
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
