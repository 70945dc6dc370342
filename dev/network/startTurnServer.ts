import { spawn } from 'node:child_process';
import { generateToken } from '../../apps/server/src/security/secrets';
import { waitForPort } from '../ports';
import { assertInNamespace, SERVER_ADDRESS } from './Namespace';

export const TURN_PORT = 3478;

/** Starts coturn in the server's namespace. Returns the server's settings for it, and a function that stops it. */
export async function startTurnServer(): Promise<{ settings: Record<string, string>; stop: () => void }> {
  assertInNamespace();
  const secret = generateToken();
  const options = `-n --no-cli --no-tls --no-dtls --log-file=stdout --pidfile= --userdb=:memory:
    --listening-ip=${SERVER_ADDRESS} --listening-ip=127.0.0.1 --listening-port=${TURN_PORT}
    --relay-ip=${SERVER_ADDRESS} --realm=xinglin.test --use-auth-secret --static-auth-secret=${secret}`;
  const child = spawn('turnserver', options.split(/\s+/), { stdio: 'ignore' });
  const killChild = (): void => void child.kill('SIGKILL');
  process.once('exit', killChild);
  await waitForPort(TURN_PORT);
  const urls = ['udp', 'tcp'].map(
    (transport) => `turn:${SERVER_ADDRESS}:${TURN_PORT}?transport=${transport}`,
  );
  return { settings: { TURN_URLS: urls.join(), TURN_SECRET: secret }, stop: killChild };
}
