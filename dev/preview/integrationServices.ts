export const previewIntegrationServices = {};
