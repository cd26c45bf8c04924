import { create } from 'zustand';

/** The ID of the selected chip, by project ID. Items and Calendar share it. */
export const useSelectedFilterIds = create<Partial<Record<string, string>>>(() => ({}));

export function selectProjectFilter(projectId: string, filterId: string): void {
  useSelectedFilterIds.setState({ [projectId]: filterId });
}
