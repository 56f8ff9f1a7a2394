export const learnRoutes = [];
