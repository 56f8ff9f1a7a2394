export const memberRoutes = [];
