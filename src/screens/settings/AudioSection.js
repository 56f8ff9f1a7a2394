export function AudioSection() {
  return null;
}
