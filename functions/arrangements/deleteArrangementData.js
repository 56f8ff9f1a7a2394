export async function deleteArrangementData() {}
