// Runs in the service worker: a tap on a reminder that it showed opens Today.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window' }).then(([client]) => {
      client?.postMessage('reminder-opened');
      return client ? client.focus() : self.clients.openWindow('/today');
    }),
  );
});
