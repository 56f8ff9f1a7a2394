/**
 * Returns the address that Google's front end appended to X-Forwarded-For. The client controls the
 * earlier entries, including the one that Express reports as `request.ip`.
 */
export function getClientAddress({ headers, socket }) {
  return headers['x-forwarded-for']?.split(',').at(-1).trim() ?? socket.remoteAddress ?? 'unknown';
}
