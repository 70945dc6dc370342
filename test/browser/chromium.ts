import which from 'which';

function findChromium(preferredName = 'chromium') {
  const names = [process.env.CHROMIUM_PATH ?? preferredName, 'chromium', 'chromium-browser', 'google-chrome'];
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

/** The headless shell opens a context faster than the whole browser, which is used if the shell is missing. */
export function getHeadlessShellOptions() {
  return { ...getLaunchOptions(), executablePath: findChromium('chromium-headless-shell') };
}
