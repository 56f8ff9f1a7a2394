export function TeachingSection() {
  return null;
}
