export async function seedTeaching() {}
