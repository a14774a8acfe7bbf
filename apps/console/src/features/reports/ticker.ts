// A web worker, because browsers throttle a hidden tab's own timers to one a minute.
const TICK_INTERVAL_MS = 1000;

setInterval(() => postMessage(null), TICK_INTERVAL_MS);
