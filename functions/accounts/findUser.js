/** Returns the user with `identifier`, one of `{ uid }`, `{ email }` and `{ phoneNumber }`, or null. */
export async function findUser(identifier, { auth }) {
  const { users } = await auth.getUsers([identifier]);
  return users[0] ?? null;
}
