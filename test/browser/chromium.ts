import which from 'which';

function findChromium() {
  const names = [process.env.CHROMIUM_PATH ?? 'chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable');
  }
  return executablePath;
}

export function getLaunchOptions(cameraFrameRate = 10) {
  return {
    executablePath: findChromium(),
    args: [
      `--use-fake-device-for-media-stream=fps=${cameraFrameRate}`,
      '--autoplay-policy=no-user-gesture-required',
      '--disable-gpu',
      '--disable-quic',
    ],
  };
}
