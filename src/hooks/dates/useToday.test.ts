import { act, renderHook } from '@testing-library/react-native';

import { useToday } from './useToday';

afterEach(() => jest.useRealTimers());

test('the day changes at midnight in the saved zone', () => {
  jest.useFakeTimers({ now: Date.parse('2027-03-10T14:59:30Z') });
  const { result } = renderHook(() => useToday('Asia/Tokyo'));
  expect(result.current).toBe('2027-03-10');

  act(() => jest.advanceTimersByTime(30_000));

  expect(result.current).toBe('2027-03-11');
});
