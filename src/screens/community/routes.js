import { memberRoutes } from './members/routes';

export const communityRoutes = [...memberRoutes];
