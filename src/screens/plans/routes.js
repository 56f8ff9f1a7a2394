export const plansRoutes = [
  {
    name: 'Plans',
    getComponent: () => require('./PlansScreen').PlansScreen,
    options: { animation: 'slide_from_bottom' },
  },
];
