export const nativeDataServices = {};
