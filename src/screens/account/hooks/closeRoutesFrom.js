/** Pops the first route named `routeName` and all above it, or the top route if none has that name. */
export function closeRoutesFrom(navigation, routeName) {
  const { routes } = navigation.getState();
  const routeIndex = routes.findIndex(({ name }) => name === routeName);
  navigation.pop(routeIndex === -1 ? 1 : routes.length - routeIndex);
}
