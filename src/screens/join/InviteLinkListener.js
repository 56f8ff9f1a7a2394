export function InviteLinkListener() {
  return null;
}
