export const devIntegrationServices = {};
