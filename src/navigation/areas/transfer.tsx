export type TransferRoutes = { ImportExport: { projectId: string } };

export const transferScreens = <></>;

export const transferLinks = {};
