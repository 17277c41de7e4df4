import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../domain/platform';

// The reachability probe contacts a Google host, which is blocked in mainland China.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
