import { accountRoutes } from '../screens/account/routes';
import { archiveRoutes } from '../screens/archive/routes';
import { communityRoutes } from '../screens/community/routes';
import { joinRoutes } from '../screens/join/routes';
import { learnRoutes } from '../screens/learn/routes';
import { libraryRoutes } from '../screens/library/routes';
import { plansRoutes } from '../screens/plans/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { stageRoutes } from '../screens/stage/routes';
import { studioRoutes } from '../screens/studio/routes';
import { syncRoutes } from '../screens/sync/routes';
import { teachRoutes } from '../screens/teach/routes';
import { timingRoutes } from '../screens/timing/routes';
import { tunerRoutes } from '../screens/tuner/routes';
import { welcomeRoutes } from '../screens/welcome/routes';

// Each area lists its pushed screens, as props of Stack.Screen, in its own routes.js. A route has
// `getComponent` in place of `component`, so that a screen's modules load when it first opens.
export const STACK_ROUTES = [
  ...accountRoutes,
  ...archiveRoutes,
  ...communityRoutes,
  ...joinRoutes,
  ...learnRoutes,
  ...libraryRoutes,
  ...plansRoutes,
  ...settingsRoutes,
  ...stageRoutes,
  ...studioRoutes,
  ...syncRoutes,
  ...teachRoutes,
  ...timingRoutes,
  ...tunerRoutes,
  ...welcomeRoutes,
];
