import { Screen } from '../../components/ui';

export function ItemsScreen() {
  return <Screen />;
}
