export function DriveSection() {
  return null;
}
