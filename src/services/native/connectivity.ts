import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from '../connectivity';

// NetInfo's reachability probe calls a third party. The app's own requests answer that question.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribeToNetwork: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS sends no network events to an app in the background.
      if (state === 'active') void NetInfo.refresh();
      listener(state !== 'background');
    });
    return () => subscription.remove();
  },
};
