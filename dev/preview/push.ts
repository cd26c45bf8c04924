import { randomUUID } from 'expo-crypto';

import type {
  AlertResponse,
  DeviceAlert,
  PushPermission,
  PushService,
} from '../../src/services/push';

/** Set it to 'denied' in the browser's local storage to see that state. */
const PERMISSION_KEY = 'tercet.pushPermission';
const DISPLAY_DURATION_MS = 15_000;
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;
const BANNER_STYLE = `position: fixed; top: 8px; left: 8px; right: 8px; z-index: 1; padding: 4px;
  border-radius: 16px; background: #f2f2f7; box-shadow: 0 4px 24px #0008`;
const BUTTON_STYLE = `border: 0; padding: 10px; background: none; color: #000; font: 15px system-ui;
  text-align: left; white-space: pre-line`;

const deviceToken = `preview-${randomUUID()}`;
const timersByAlertId = new Map<string, ReturnType<typeof setTimeout>>();
const responseListeners = new Set<(response: AlertResponse) => void>();

/** Draws what the system's heads-up notification would show. */
function showBanner(alert: DeviceAlert): void {
  const banner = document.createElement('section');
  banner.ariaLabel = 'Device notification';
  banner.style.cssText = BANNER_STYLE;

  function addButton(label: string, action: AlertResponse['action'], style = '') {
    const button = banner.appendChild(document.createElement('button'));
    button.textContent = label;
    button.style.cssText = `${BUTTON_STYLE}; ${style}`;
    button.onclick = () => {
      banner.remove();
      for (const listener of responseListeners) listener({ alert, action });
    };
  }

  addButton(`${alert.title}\n${alert.body}`, 'open', 'width: 100%');
  if (alert.kind === 'reminder') {
    addButton('Done', 'done');
    addButton('Snooze', 'snooze');
  }
  console.info(`[push] ${alert.kind}: ${alert.title}`);
  document.body.append(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}

function readPermission(): PushPermission {
  return (localStorage.getItem(PERMISSION_KEY) as PushPermission | null) ?? 'undetermined';
}

export const push: PushService = {
  getPermission: async () => readPermission(),

  async requestPermission() {
    if (readPermission() === 'undetermined') localStorage.setItem(PERMISSION_KEY, 'granted');
    return readPermission();
  },

  register: async () => ({ token: deviceToken, platform: 'android' }),
  unregister: async () => timersByAlertId.forEach((timer) => clearTimeout(timer)),
  // A browser has no gateway; every alert arrives over the socket.
  onReceive: () => () => undefined,

  onResponse(listener) {
    responseListeners.add(listener);
    return () => responseListeners.delete(listener);
  },

  async showAlert(alert, date = new Date()) {
    clearTimeout(timersByAlertId.get(alert.alertId));
    const delayMs = Math.min(date.getTime() - Date.now(), MAX_TIMER_DELAY_MS);
    timersByAlertId.set(
      alert.alertId,
      setTimeout(() => showBanner(alert), delayMs),
    );
  },

  cancelAlert: async (alertId) => clearTimeout(timersByAlertId.get(alertId)),
  setBadgeCount: async () => undefined,
};
