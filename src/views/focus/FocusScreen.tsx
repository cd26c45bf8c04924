import { Screen } from '../../components/ui';

export function FocusScreen() {
  return <Screen />;
}
