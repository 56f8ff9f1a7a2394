export function StageSection() {
  return null;
}
