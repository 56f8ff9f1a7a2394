export const timingRoutes = [
  { name: 'Timing', getComponent: () => require('./TimingScreen').TimingScreen },
  {
    name: 'TapLines',
    getComponent: () => require('./TapLinesScreen').TapLinesScreen,
    options: { animation: 'slide_from_bottom' },
  },
];
