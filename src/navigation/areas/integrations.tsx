export type IntegrationRoutes = { Integrations: { projectId: string }; Paywall: undefined };

export const integrationScreens = <></>;

export const integrationLinks = {};
