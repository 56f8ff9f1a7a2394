export const tunerRoutes = [
  { name: 'Tuner', getComponent: () => require('./TunerScreen').TunerScreen },
];
