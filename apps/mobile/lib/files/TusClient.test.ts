import { TusClient } from './TusClient';

const FILE = { uri: 'file:///cache/ct.jpg', name: null, sizeBytes: 4_000_000 };

/** A link of 300 kbit/s. At `cutOffset` it goes silent once, without closing the connection. */
function createSlowLink(cutOffset = Infinity) {
  const link = {
    receivedBytes: 0,
    headers: {},
    api: {
      getUri: ({ url }) => url,
      head: async () => ({ status: 200, headers: { 'upload-offset': link.receivedBytes } }),
    },
    sendChunk: jest.fn(
      ({ length, signal }) =>
        new Promise((resolve, reject) => {
          signal.addEventListener('abort', reject);
          if (link.receivedBytes < cutOffset && link.receivedBytes + length > cutOffset) {
            link.receivedBytes = cutOffset;
          } else {
            link.receivedBytes += length;
            setTimeout(() => resolve({ status: 204, body: '' }), (length * 8) / 300);
          }
        }),
    ),
  };
  return link;
}

async function sendFile(link) {
  const transfer = { file: FILE, fileId: 'file-1', signal: new AbortController().signal };
  const onInterrupted = jest.fn();
  const [result] = await Promise.allSettled([
    new TusClient(link).sendFile({ ...transfer, onInterrupted, onProgress: jest.fn() }, 0),
    jest.runAllTimersAsync(),
  ]);
  return { errorCode: result.reason?.code, interruptionCount: onInterrupted.mock.calls.length };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('does not time out an upload that takes 107 seconds', async () => {
  const link = createSlowLink();

  expect(await sendFile(link)).toEqual({ interruptionCount: 0 });
  expect(link.receivedBytes).toBe(4_000_000);
});

it('resumes an upload that was cut at 60% without sending that part again', async () => {
  const link = createSlowLink(2_400_000);

  expect(await sendFile(link)).toEqual({ interruptionCount: 1 });
  expect(link.receivedBytes).toBe(4_000_000);
});

it('gives up when no chunk gets through', async () => {
  const link = createSlowLink();
  link.sendChunk.mockRejectedValue(new Error('offline'));

  expect(await sendFile(link)).toMatchObject({ errorCode: 'upload_interrupted' });
});

it("resumes after a proxy's error page", async () => {
  const link = createSlowLink();
  link.sendChunk.mockResolvedValueOnce({ status: 502, body: '<h1>Bad Gateway</h1>' });

  expect(await sendFile(link)).toEqual({ interruptionCount: 1 });
});
