/** A `PushService` that records alerts. `receive` and `respond` act as the system would. */
export function createFakePush(permission = 'undetermined') {
  const receiveListeners = new Set();
  const responseListeners = new Set();
  const createSubscriber = (listeners) => (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  const push = {
    permission,
    shownAlerts: [],
    /** `{ alert, date }` by alert ID. */
    scheduledAlerts: new Map(),
    /** The response that started the app, if any. */
    launchResponse: undefined,
    receive: (alert) => receiveListeners.forEach((listener) => listener(alert)),
    respond: (response) => responseListeners.forEach((listener) => listener(response)),

    getPermission: async () => push.permission,
    async requestPermission() {
      if (push.permission === 'undetermined') push.permission = 'granted';
      return push.permission;
    },
    register: async () => ({ token: 'device-token', platform: 'ios' }),
    unregister: jest.fn(async () => push.scheduledAlerts.clear()),
    onReceive: createSubscriber(receiveListeners),
    onResponse(listener) {
      if (push.launchResponse) listener(push.launchResponse);
      push.launchResponse = undefined;
      return createSubscriber(responseListeners)(listener);
    },
    async showAlert(alert, date) {
      push.scheduledAlerts.delete(alert.alertId);
      if (date) push.scheduledAlerts.set(alert.alertId, { alert, date });
      else push.shownAlerts.push(alert);
    },
    cancelAlert: async (alertId) => void push.scheduledAlerts.delete(alertId),
    setBadgeCount: jest.fn(async () => undefined),
  };
  return push;
}
