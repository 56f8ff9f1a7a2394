export async function deleteTeachingData() {}
