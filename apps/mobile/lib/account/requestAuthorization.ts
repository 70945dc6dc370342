import { SIGN_IN_REDIRECT_PATH, type SessionRequest } from '@xinglin/protocol';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { language } from '../i18n';

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const base64 = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Opens the server's sign-in page with a PKCE challenge. Resolves to `null` if the user closes it. */
export async function requestAuthorization(serverUrl: string): Promise<SessionRequest | null> {
  const codeVerifier = randomUUID() + randomUUID();
  const redirectUri = Linking.createURL(SIGN_IN_REDIRECT_PATH);
  const query = new URLSearchParams({
    redirectUri,
    codeChallenge: await createCodeChallenge(codeVerifier),
    language,
  });
  const result = await openAuthSessionAsync(`${serverUrl}/sign-in?${query.toString()}`, redirectUri, {
    preferEphemeralSession: true,
    // Otherwise Android closes the page when the user switches apps to look up their password.
    showInRecents: true,
  });
  const code = result.type === 'success' ? Linking.parse(result.url).queryParams?.code : undefined;
  return typeof code === 'string' ? { code, codeVerifier } : null;
}
