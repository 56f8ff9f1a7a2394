import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, hasCredential: 0x40 };
// CBOR for {"fmt": "none", "attStmt": {}, "authData": <byte string with a one-byte length>}.
const ATTESTATION_PREFIX = 'a363666d74646e6f6e656761747453746d74a068617574684461746158';
// CBOR for an ES256 COSE key, up to its x coordinate and then up to its y coordinate.
const COSE_X_PREFIX = 'a5010203262001215820';
const COSE_Y_PREFIX = '225820';

const parseHex = (text) => Buffer.from(text, 'hex');
const computeSha256 = (data) => createHash('sha256').update(data).digest();

function encodePublicKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return Buffer.concat([
    parseHex(COSE_X_PREFIX),
    Buffer.from(x, 'base64url'),
    parseHex(COSE_Y_PREFIX),
    Buffer.from(y, 'base64url'),
  ]);
}

/** A software authenticator with one credential. Its counter stays 0, like that of a synced passkey. */
export function createAuthenticator({ credentialId = randomBytes(16).toString('base64url') } = {}) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  function createCeremonyData(
    { type, challenge, rpId, flags },
    { origin = 'http://localhost:8081', isUserVerified = true },
  ) {
    const allFlags = flags | FLAGS.userPresent | (isUserVerified ? FLAGS.userVerified : 0);
    return {
      clientData: Buffer.from(JSON.stringify({ type, challenge, origin })),
      authenticatorData: Buffer.concat([computeSha256(rpId), Buffer.from([allFlags, 0, 0, 0, 0])]),
    };
  }

  const encodeCredential = (buffersByName) => ({
    id: credentialId,
    rawId: credentialId,
    type: 'public-key',
    clientExtensionResults: {},
    response: Object.fromEntries(
      Object.entries(buffersByName).map(([name, bytes]) => [name, bytes.toString('base64url')]),
    ),
  });

  function createCredential({ challenge, rp }, overrides = {}) {
    const { clientData, authenticatorData } = createCeremonyData(
      { type: 'webauthn.create', challenge, rpId: rp.id, flags: FLAGS.hasCredential },
      overrides,
    );
    const idBytes = Buffer.from(credentialId, 'base64url');
    const aaguid = Buffer.alloc(16);
    const attestedData = Buffer.concat([
      authenticatorData,
      aaguid,
      Buffer.from([0, idBytes.length]),
      idBytes,
      encodePublicKey(publicKey),
    ]);
    return encodeCredential({
      clientDataJSON: clientData,
      attestationObject: Buffer.concat([
        parseHex(ATTESTATION_PREFIX),
        Buffer.from([attestedData.length]),
        attestedData,
      ]),
    });
  }

  function getAssertion({ challenge, rpId }, overrides = {}) {
    const { clientData, authenticatorData } = createCeremonyData(
      { type: 'webauthn.get', challenge, rpId, flags: 0 },
      overrides,
    );
    const signature = sign(
      'sha256',
      Buffer.concat([authenticatorData, computeSha256(clientData)]),
      privateKey,
    );
    return encodeCredential({ clientDataJSON: clientData, authenticatorData, signature });
  }

  return { credentialId, createCredential, getAssertion };
}
