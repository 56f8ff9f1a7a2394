export const teachRoutes = [];
