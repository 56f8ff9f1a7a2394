export function GuitarSection() {
  return null;
}
