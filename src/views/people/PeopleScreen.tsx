import { Screen } from '../../components/ui';

export function PeopleScreen() {
  return <Screen />;
}
