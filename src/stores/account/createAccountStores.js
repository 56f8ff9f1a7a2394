export function createAccountStores() {
  return {};
}
