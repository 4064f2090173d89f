import type { NetworkMonitor } from "@rodbook/client";
import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

export const networkMonitor: NetworkMonitor = {
  // `isInternetReachable` is false on a LAN with no internet, where the server may still answer.
  isConnected: async () => (await getNetworkStateAsync()).isConnected !== false,
  subscribe: (listener) => {
    const subscription = addNetworkStateListener(listener);
    return () => subscription.remove();
  },
};
