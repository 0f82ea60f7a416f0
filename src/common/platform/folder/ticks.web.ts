// A worker, because the timers of a background tab slow down to once a minute and a worker's do not.
setInterval(() => postMessage(null), 500);
