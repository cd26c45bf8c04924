import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

// react-query notifies its observers from a timer, which is outside the test's own `act`.
notifyManager.setNotifyFunction((notify) => act(notify));
