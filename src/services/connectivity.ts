export type Unsubscribe = () => void;

export interface Connectivity {
  /** Reports whether the device has a network, once on subscription and then on each change. */
  subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
