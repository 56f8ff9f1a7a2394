export function CommunitySection() {
  return null;
}
