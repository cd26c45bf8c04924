import { useRoute, type RouteProp } from '@react-navigation/native';

type ProjectRoute = RouteProp<Record<string, { projectId: string }>>;

/** Returns the `projectId` param of the current route, which every project tab has. */
export function useProjectId(): string {
  return useRoute<ProjectRoute>().params.projectId;
}
