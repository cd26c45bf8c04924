export const previewDataServices = {};
