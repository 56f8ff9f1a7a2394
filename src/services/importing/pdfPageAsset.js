import { Asset } from 'expo-asset';

/** Resolves to the local URI of the page that scripts/buildPdfPage.js generates on install. */
export async function loadPdfPageUri() {
  const [asset] = await Asset.loadAsync(require('../../../assets/generated/pdf-page.html'));
  return asset.localUri;
}
