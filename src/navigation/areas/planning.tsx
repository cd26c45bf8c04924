export type PlanningRoutes = {
  Filters: { projectId?: string };
  FilterEditor: { projectId?: string; filterId?: string };
  Search: { projectId?: string };
};

export const planningScreens = <></>;

export const planningLinks = {};
