import { networkInterfaces } from 'node:os';
import { Failure, main, say } from './lib/commands.js';
import { runExpo } from './lib/expo.js';
import { installIfMissing } from './lib/install.js';
import { startServer } from './lib/server.js';

function localNetworkAddress() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
  // Private ranges only, since this run prints sign-in codes and gives subscriptions away. Home
  // networks come first, as containers and VPNs tend to take the other two.
  const [address] = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./].flatMap((range) =>
    addresses.filter((candidate) => range.test(candidate)),
  );
  if (!address) {
    throw new Failure(
      "No local network was found. Join the phone's Wi-Fi, or set HOST to this computer's address on it.",
    );
  }
  return address;
}

await main(async () => {
  const host = process.env.HOST || localNetworkAddress();
  await installIfMissing();
  say('Starting the server for the local network. Use it only on one that you trust.');
  const { server, url } = await startServer({ ...process.env, HOST: host }, { forPhone: true });
  try {
    await runExpo(
      'Starting Expo. Scan the QR code with a phone on the same network.',
      ['start', ...process.argv.slice(2)],
      {
        env: { EXPO_PUBLIC_API_URL: url, REACT_NATIVE_PACKAGER_HOSTNAME: host, PORT: undefined },
      },
    );
  } finally {
    await server.close();
  }
});
