import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Network } from '../../types/services/device';

/** An unknown state counts as online, so that the request itself decides. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetwork(): Network {
  // The default reachability check polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => isConnected(await NetInfo.refresh()),
    subscribe: listener => NetInfo.addEventListener(state => listener(isConnected(state))),
  };
}
