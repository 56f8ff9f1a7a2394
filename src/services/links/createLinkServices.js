export function createLinkServices() {
  return {};
}
