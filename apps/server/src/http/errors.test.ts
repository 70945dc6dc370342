import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createAccount } from '../../../../test/support/scenarios';
import { setUpServer } from '../../../../test/support/setUpServer';

const server = await setUpServer();

async function postRawBody(body) {
  const response = await fetch(`${server.url}/meetings/resolve`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
  return [response.status, (await response.json()).error.code];
}

describe('a malformed request', () => {
  it.each(['{"number":', '', 'null', '[]', '{"constructor":1}', '{"__proto__":{}}'])(
    'with the body %j gets invalid_request',
    async (body) => {
      expect(await postRawBody(body)).toEqual([400, 'invalid_request']);
    },
  );

  it('with an oversized body gets payload_too_large', async () => {
    expect(await postRawBody(JSON.stringify({ name: 'a'.repeat(20_000) }))).toEqual([
      413,
      'payload_too_large',
    ]);
  });

  it.each(['/meetings/not-a-uuid', '/meetings/%E0%A4', '/meetings?cursor=x', '/meetings?period=never'])(
    'for %s gets invalid_request',
    async (route) => {
      const { body } = await server.sendRequest('GET', route, await createAccount(server));

      expect(body.error.code).toBe('invalid_request');
    },
  );

  it('for an unknown route gets not_found', async () => {
    expect((await server.sendRequest('GET', '/unknown')).body.error.code).toBe('not_found');
  });

  it('with arbitrary JSON in its fields never gets a server error', async () => {
    const bodies = fc.record({ number: fc.jsonValue(), name: fc.jsonValue(), passcode: fc.jsonValue() });

    await fc.assert(
      fc.asyncProperty(bodies, async (body) => {
        const [status] = await postRawBody(JSON.stringify(body));
        expect(status).toBeLessThan(500);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
