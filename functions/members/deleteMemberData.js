export async function deleteMemberData() {}
