// Wakes a hidden page during a ride; see src/services/background/backgroundExecution.web.ts.
const WAKE_INTERVAL_MS = 100;

let intervalId;

self.onmessage = ({ data }) => {
  clearInterval(intervalId);
  if (data.isPageHidden) intervalId = setInterval(() => self.postMessage(null), WAKE_INTERVAL_MS);
};
