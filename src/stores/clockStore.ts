import { millisecondsInMinute } from 'date-fns/constants';
import { AppState, type NativeEventSubscription } from 'react-native';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;
let appStateSubscription: NativeEventSubscription | undefined;

function scheduleTick() {
  clearTimeout(timer);
  timer = setTimeout(notifyListeners, millisecondsInMinute - (Date.now() % millisecondsInMinute));
}

function notifyListeners() {
  scheduleTick();
  listeners.forEach((listener) => listener());
}

/** Returns the start of the current minute, so that the value is stable between ticks. */
export function getCurrentMinute(): number {
  const nowMs = Date.now();
  return nowMs - (nowMs % millisecondsInMinute);
}

/** Calls `listener` on each minute boundary, and on foreground since timers pause in the background. */
export function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) {
    scheduleTick();
    appStateSubscription = AppState.addEventListener('change', notifyListeners);
  }
  listeners.add(listener);

  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(timer);
    appStateSubscription?.remove();
  };
}
