import { PlansScreen } from './PlansScreen';

export const plansRoutes = [
  { name: 'Plans', component: PlansScreen, options: { animation: 'slide_from_bottom' } },
];
