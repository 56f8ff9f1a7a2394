import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { KeyObject, sign, webcrypto } from 'node:crypto';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
// The extensions by which Apple's library recognizes its intermediate and its leaf certificate.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([0x05, 0x00]);

const encodeSegment = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

async function issueCertificate({ subject, issuer, isAuthority, oid }) {
  const keys = await webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create(
    {
      subject,
      issuer: issuer?.subject ?? subject,
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      signingAlgorithm: ALGORITHM,
      notBefore: new Date('2020-01-01'),
      notAfter: new Date('2049-01-01'),
      extensions: [
        new BasicConstraintsExtension(isAuthority),
        ...(oid ? [new Extension(oid, false, ASN1_NULL)] : []),
      ],
    },
    webcrypto,
  );
  return { subject, keys, base64: certificate.toString('base64') };
}

/** Generates a certificate chain shaped like Apple's, and signs payloads with its leaf. */
export async function createAppStoreSigner() {
  const root = await issueCertificate({ subject: 'CN=Test Root', isAuthority: true });
  const intermediate = await issueCertificate({
    subject: 'CN=Test Intermediate',
    issuer: root,
    isAuthority: true,
    oid: INTERMEDIATE_OID,
  });
  const leaf = await issueCertificate({
    subject: 'CN=Test Leaf',
    issuer: intermediate,
    isAuthority: false,
    oid: LEAF_OID,
  });
  const header = { alg: 'ES256', x5c: [leaf.base64, intermediate.base64, root.base64] };
  const key = KeyObject.from(leaf.keys.privateKey);

  function signPayload(payload) {
    const content = `${encodeSegment(header)}.${encodeSegment(payload)}`;
    const signature = sign('sha256', Buffer.from(content), { key, dsaEncoding: 'ieee-p1363' });
    return `${content}.${signature.toString('base64url')}`;
  }
  return { rootCertificate: root.base64, signPayload };
}
