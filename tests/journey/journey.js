import { control, personAt } from './person.js';

const button = (name) => control('button', name);
const STEP = control('checkbox', 'Cleanse, Skin');
const CHECKED_STEP = `${STEP}[@aria-checked="true"]`;
// Every month has one 15th, so a second would belong to another month.
const FIFTEENTH = '//*[@aria-pressed][.//text()="15"]';
const TODAY_IN_MONTH = '//*[@aria-pressed][contains(@aria-label, ", today")]';

/** A new person's first minutes with the app at `url`. */
export async function journey(browser, url) {
  const { sees, taps, types } = personAt(browser);

  await browser.goTo(url);
  await taps(button('Create an account'));
  await types('Email', 'ana@example.com');
  await types('Password', 'correct horse');
  await taps(button('Create account'));

  await taps(button('Create routine'));
  await types('Name', 'Skin');
  await types('Add a step', 'Cleanse');
  await taps(button('Add this step'));
  await sees(button('Edit Cleanse'));
  await taps(button('Save routine'));
  await sees(button('Duplicate'));
  await taps(button('Back'));

  await taps(STEP);
  await sees(CHECKED_STEP);
  await browser.reload();
  await sees(CHECKED_STEP);

  await taps(control('tab', 'Calendar'));
  await sees(TODAY_IN_MONTH);
  await sees(CHECKED_STEP);
  await taps(button('Next month'));
  await sees(TODAY_IN_MONTH, 0);
  await sees(FIFTEENTH, 1);

  await browser.goTo(`${url}/health`);
  await sees(STEP, 0);
  await browser.goBack();
  await sees(TODAY_IN_MONTH);
  await taps(CHECKED_STEP);
  await sees(`${STEP}[@aria-checked="false"]`);
}
