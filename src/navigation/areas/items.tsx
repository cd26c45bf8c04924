export type ItemRoutes = {
  ItemDetail: { projectId: string; itemId: string };
  ItemEditor: { projectId: string; itemId?: string };
  AssignedItems: {
    projectId: string;
    userId: string;
    type?: 'task' | 'event' | 'note';
    day?: string;
  };
  DeletedItems: { projectId: string };
};

export const itemScreens = <></>;

export const itemLinks = {};
