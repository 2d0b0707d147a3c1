import { webcrypto } from 'node:crypto';

import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { SignJWT } from 'jose';

// The extensions with which Apple marks the certificates of the App Store's chain.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = new Uint8Array([0x05, 0x00]);

const ES256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

interface Credential {
  certificate: X509Certificate;
  privateKey: webcrypto.CryptoKey;
}

/** Signs payloads in the App Store's JWS format. */
export interface StoreSigner {
  rootCertificate: Buffer;
  signPayload: (payload: object) => Promise<string>;
}

/** Without an issuer, the certificate is self-signed. */
async function issueCertificate(
  name: string,
  extensions: Extension[],
  issuer?: Credential,
): Promise<Credential> {
  const { publicKey, privateKey } = await webcrypto.subtle.generateKey(ES256, false, [
    'sign',
    'verify',
  ]);
  const subject = `CN=Sidefoot Dev Store ${name}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2120-01-01'),
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ES256,
    extensions,
  });
  return { certificate, privateKey };
}

/** Generates a new certificate chain, so that no private key is stored. */
export async function createStoreSigner(): Promise<StoreSigner> {
  const caConstraint = new BasicConstraintsExtension(true);
  const root = await issueCertificate('Root', [caConstraint]);
  const intermediate = await issueCertificate(
    'Intermediate',
    [caConstraint, new Extension(INTERMEDIATE_OID, false, DER_NULL)],
    root,
  );
  const leaf = await issueCertificate(
    'Leaf',
    [new Extension(LEAF_OID, false, DER_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload: payload =>
      new SignJWT({ ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
