// Browsers offer service workers only over HTTPS and on localhost.
navigator.serviceWorker?.register('/serviceWorker.js', { updateViaCache: 'none' });
