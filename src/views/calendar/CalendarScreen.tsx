import { Screen } from '../../components/ui';

export function CalendarScreen() {
  return <Screen />;
}
