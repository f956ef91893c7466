import NetInfo from "@react-native-community/netinfo";

import type { NetworkMonitor } from "../dependencies";

// The default reachability probe sends requests to a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkMonitor: NetworkMonitor = {
  async isOnline() {
    const state = await NetInfo.fetch();
    return state.isConnected !== false;
  },
};
