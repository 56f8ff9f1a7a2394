export const archiveRoutes = [];
