// Browsers offer service workers only over https and on localhost.
if ('serviceWorker' in navigator) {
  addEventListener('load', () => {
    navigator.serviceWorker
      .register('/app/serviceWorker.js')
      .catch((error: unknown) => {
        console.warn('The app will not reopen without a connection.', error);
      });
  });
}
