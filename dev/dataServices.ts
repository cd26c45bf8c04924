import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { DataServices } from '../src/services/dataServices';
import { push } from '../src/services/native/push';

const deviceToken = `dev-${randomUUID()}`;

/** A dev build has no APNs or FCM credentials. Alerts arrive over the socket and show locally. */
export const devDataServices: Pick<DataServices, 'push'> = {
  push: {
    ...push,
    register: async () => ({
      token: deviceToken,
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
    }),
    showAlert(alert, date) {
      console.info(`[push] ${alert.kind} at ${date?.toISOString() ?? 'once'}: ${alert.title}`);
      return push.showAlert(alert, date);
    },
  },
};
