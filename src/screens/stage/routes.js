export const stageRoutes = [];
