import { Screen } from '../../components/ui';

export function ProjectsScreen() {
  return <Screen />;
}
