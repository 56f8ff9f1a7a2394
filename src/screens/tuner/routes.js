export const tunerRoutes = [];
