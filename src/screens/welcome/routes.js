export const welcomeRoutes = [
  {
    name: 'Welcome',
    getComponent: () => require('./WelcomeScreen').WelcomeScreen,
    options: { animation: 'fade', gestureEnabled: false },
  },
];
