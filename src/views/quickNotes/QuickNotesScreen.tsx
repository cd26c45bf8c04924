import { Screen } from '../../components/ui';

export function QuickNotesScreen() {
  return <Screen />;
}
