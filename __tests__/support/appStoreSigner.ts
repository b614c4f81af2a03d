import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import { KJUR } from 'jsrsasign';

/** Apple's library requires these extensions on the certificates of the chain. */
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: { null: '' } };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: { null: '' } };
const CA_CONSTRAINT = { extname: 'basicConstraints', cA: true };

export function generateKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

/** Self-signed without an `issuer`. */
function issueCertificate(name, extensions, issuer?) {
  const { publicKey, privateKey } = generateKeyPair();
  const fields = {
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
  };
  // jsrsasign's own signing takes seconds under Jest.
  const content = Buffer.from(new KJUR.asn1.x509.TBSCertificate(fields).tohex(), 'hex');
  const sighex = sign('sha256', content, issuer?.privateKey ?? privateKey).toString('hex');
  const certificate = new KJUR.asn1.x509.Certificate({ ...fields, sighex });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

/** Signs payloads as the App Store does, under a root certificate of its own. */
export function createAppStoreSigner() {
  const root = issueCertificate('root', [CA_CONSTRAINT]);
  const intermediate = issueCertificate('intermediate', [CA_CONSTRAINT, INTERMEDIATE_MARKER], root);
  const leaf = issueCertificate('leaf', [LEAF_MARKER], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  function signPayload(payload) {
    const content = [
      { alg: 'ES256', x5c },
      { ...payload, signedDate: Date.now() },
    ]
      .map(part => Buffer.from(JSON.stringify(part)).toString('base64url'))
      .join('.');
    const signature = sign('sha256', Buffer.from(content), {
      key: leaf.privateKey,
      dsaEncoding: 'ieee-p1363',
    });
    return `${content}.${signature.toString('base64url')}`;
  }
  return { rootCertificate: root.der, signPayload };
}
