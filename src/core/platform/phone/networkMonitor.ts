import NetInfo from "@react-native-community/netinfo";

import type { NetworkMonitor } from "../dependencies";
import type { SystemEvents } from "./systemEvents";

// The default reachability probe sends requests to a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkMonitor: NetworkMonitor = {
  async isOnline() {
    const state = await NetInfo.fetch();
    return state.isConnected !== false;
  },
};

export function forwardReconnections(emit: SystemEvents["emit"]): void {
  let wasOffline = false;
  NetInfo.addEventListener(({ isConnected }) => {
    if (wasOffline && isConnected) {
      void emit("networkReconnected");
    }
    wasOffline = !isConnected;
  });
}
