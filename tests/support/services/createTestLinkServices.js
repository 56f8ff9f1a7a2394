export function createTestLinkServices() {
  return {};
}
