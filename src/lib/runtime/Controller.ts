/** A running feature: it subscribes to services and stores, and writes its own store. */
export interface Controller {
  /** Removes every listener and timer that the controller started. */
  dispose: () => void;
}
