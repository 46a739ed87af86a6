// Runs in the service worker. It passes a tap on a reminder to the app, and opens the app if it is
// closed. Done and Snooze leave an open app where it is.
async function passOn({ action, notification }) {
  const message = { tap: { ...notification.data, action, at: Date.now() } };
  const open = await self.clients.matchAll({ type: 'window' });
  const windows = open.length > 0 ? open : [await self.clients.openWindow('/today')];
  for (const client of windows) client?.postMessage(message);
  notification.close();
  if (!['done', 'snooze'].includes(action)) await open[0]?.focus();
}

self.addEventListener('notificationclick', (event) => event.waitUntil(passOn(event)));
