import { launch } from 'puppeteer-core';

/** Starts Chromium or Firefox, and resolves to the controls that the journey needs. */
export async function openWithPuppeteer(options) {
  const browser = await launch(options);
  const page = await browser.newPage();
  return {
    goTo: (url) => page.goto(url),
    reload: () => page.reload(),
    goBack: () => page.evaluate(() => void setTimeout(() => window.history.back())),
    evaluate: (script, ...args) => page.evaluate(script, ...args),
    click: (xpath) => page.click(`xpath/${xpath}`),
    type: (xpath, text) => page.type(`xpath/${xpath}`, text),
    screenshot: () => page.screenshot({ encoding: 'base64' }),
    close: () => browser.close(),
  };
}
