const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export function isLoopbackHttpUrl(url: URL): boolean {
  return url.protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(url.hostname);
}

/** Refuses a discovery document's address, for which openid-client would skip its issuer check. */
export function isValidIssuer(issuer: string): boolean {
  if (!URL.canParse(issuer)) return false;
  const url = new URL(issuer);
  const isSecure = url.protocol === 'https:' || isLoopbackHttpUrl(url);
  return isSecure && !url.href.includes('/.well-known/');
}
