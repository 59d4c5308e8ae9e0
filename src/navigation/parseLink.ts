export type AppLink = { kind: 'signIn'; token: string } | { kind: 'fax'; faxId: string };

// React Native's URL does not parse a custom scheme.
const SIGN_IN_PATTERN = /^faxroom:\/\/sign-in\/?\?(?:[^#]*&)?token=([\w-]{1,200})(?:[&#]|$)/;
const FAX_PATTERN = /^faxroom:\/\/faxes\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/?$/i;

/** Any app or web page can open a link, so anything but these two shapes returns null. */
export function parseLink(url: string): AppLink | null {
  const token = SIGN_IN_PATTERN.exec(url)?.[1];
  if (token !== undefined) {
    return { kind: 'signIn', token };
  }
  const faxId = FAX_PATTERN.exec(url)?.[1];
  return faxId === undefined ? null : { kind: 'fax', faxId: faxId.toLowerCase() };
}
