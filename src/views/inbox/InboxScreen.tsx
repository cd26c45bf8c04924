import { Screen } from '../../components/ui';

export function InboxScreen() {
  return <Screen />;
}
