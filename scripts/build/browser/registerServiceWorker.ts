function lookForUpdates(registration: ServiceWorkerRegistration): void {
  // A browser looks only when a page loads, and an installed app stays open for days.
  document.addEventListener('visibilitychange', () => {
    // With no connection it fails, and the next time will do.
    if (!document.hidden) registration.update().catch(() => undefined);
  });
}

// Browsers offer service workers only over https and on localhost.
if ('serviceWorker' in navigator) {
  addEventListener('load', () => {
    navigator.serviceWorker
      .register('/app/serviceWorker.js')
      .then(lookForUpdates, (error: unknown) => {
        console.warn('The app will not reopen without a connection.', error);
      });
  });
}
