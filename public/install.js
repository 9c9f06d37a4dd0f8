// Caches the app for offline use once it has started, so that the model's download never delays the first screen.
// Without a service worker (a private window, a browser test) the app works all the same.
addEventListener('load', () => {
  setTimeout(() => navigator.serviceWorker?.register('/service-worker.js').catch(() => {}), 1500);
});
