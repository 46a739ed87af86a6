import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { findBrowser } from '../../scripts/lib/browser.js';
import { openWithPuppeteer } from './puppeteer.js';
import { openWebKit } from './webKit.js';

const PHONE = { width: 390, height: 844 };

function installed(program, debianPackage) {
  const paths = process.env.PATH.split(delimiter).map((folder) => join(folder, program));
  const found = paths.find(existsSync);
  if (!found) throw new Error(`${program} is missing. On Debian, install ${debianPackage}.`);
  return found;
}

/**
 * How to start each browser. Chromium and Firefox would call their makers in the background, so
 * they can look up no host name; the journey's server is 127.0.0.1. WebKitGTK calls nobody.
 */
export const BROWSERS = {
  chromium: async () =>
    openWithPuppeteer({
      executablePath: await findBrowser(),
      defaultViewport: PHONE,
      args: [
        // Its sandbox cannot start as root, nor in most containers.
        '--no-sandbox',
        '--no-proxy-server',
        '--disable-component-update',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      ],
    }),

  firefox: async () =>
    openWithPuppeteer({
      browser: 'firefox',
      executablePath: installed('firefox-esr', 'firefox-esr'),
      defaultViewport: PHONE,
      extraPrefsFirefox: {
        'network.dns.disabled': true,
        'network.proxy.type': 0,
        'network.trr.mode': 5,
        'network.captive-portal-service.enabled': false,
        'network.connectivity-service.enabled': false,
      },
    }),

  webkit: async () =>
    openWebKit({
      driverPath: installed('WebKitWebDriver', 'webkit2gtk-driver'),
      xvfbPath: installed('Xvfb', 'xvfb'),
      viewport: PHONE,
    }),
};
