import { WelcomeScreen } from './WelcomeScreen';

export const welcomeRoutes = [
  {
    name: 'Welcome',
    component: WelcomeScreen,
    options: { animation: 'fade', gestureEnabled: false },
  },
];
