export const nativeIntegrationServices = {};
