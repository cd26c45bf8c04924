export const devDataServices = {};
