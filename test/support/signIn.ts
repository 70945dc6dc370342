import type { TestServer } from './TestServer';

// The example pair of RFC 7636, appendix B.
export const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

function buildSignInUrl(server: TestServer, query = {}) {
  const parameters = new URLSearchParams({
    redirectUri: 'xinglin://signed-in',
    codeChallenge: CODE_CHALLENGE,
    ...query,
  });
  return `${server.url}/sign-in?${parameters}`;
}

export function submitSignIn(server: TestServer, { email, password }, query = {}) {
  return fetch(buildSignInUrl(server, query), {
    method: 'POST',
    body: new URLSearchParams({ email, password }),
    redirect: 'manual',
  });
}

export async function obtainCode(server: TestServer, account) {
  const response = await submitSignIn(server, account);
  return new URL(response.headers.get('location')).searchParams.get('code');
}

export function exchangeCode(server: TestServer, code, codeVerifier = CODE_VERIFIER) {
  return server.sendRequest('POST', '/sessions', { body: { code, codeVerifier } });
}
