export function createStudentStores() {
  return {};
}
