import which from 'which';

function findChromium(): string {
  const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) throw new Error('chromium is not on PATH and CHROMIUM_PATH is not set');
  return executablePath;
}

/** This list replaces Playwright's own, because Chromium reads only the last such switch. */
const DISABLED_FEATURES = [
  // The address bar's popups cost about 1 s of CPU time per browser context, also when headless.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Background requests to other hosts.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // Behaviour that interferes with automation.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: [`--disable-features=${DISABLED_FEATURES.join()}`],
  // Playwright disables the back/forward cache, which riders' browsers use.
  ignoreDefaultArgs: ['--disable-back-forward-cache'],
};
