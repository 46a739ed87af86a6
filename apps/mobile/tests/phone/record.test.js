import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { forgetExport } from '../../src/services/files/saveFile';
import { control, tap, type } from './support/app';
import { openFullPhone } from './support/fullPhone';
import { system } from './support/system';

test('a check and a note show in History and on the product, and go to the printer and to files', async () => {
  const phone = await openFullPhone();
  await tap(/^Apply, /, 'checkbox');
  await tap('Add a note');
  type(/March/, 'Stung a little');
  await tap('Save note');
  expect(control('Your note: Stung a little')).toBeVisible();
  await tap('More for Apply');
  await tap(/History/);
  expect(control('Done in March 2027 on 1', 'img')).toBeVisible();
  await phone.visit('shelf/:product');
  expect(control('Used in March 2027 on 1', 'img')).toBeVisible();
  expect(control(/Stung a little/)).toBeVisible();

  await phone.visit('routines/:routine');
  await tap('Print this week');
  await phone.visit('report');
  system.cancelsPrinting = true;
  for (const label of ['Print', 'Save as PDF', 'Save as CSV']) await tap(label);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(system.printed).toEqual([
    expect.stringMatching(/^<!doctype html>[^]*class="circle"/),
    expect.stringMatching(/What was done[^]*Apply/),
  ]);
  const [pdf, csv] = system.sharedFiles;
  expect(pdf).toMatchObject({ mimeType: 'application/pdf', text: system.printed[1] });
  expect(csv).toMatchObject({ mimeType: 'text/csv', text: expect.stringContaining('"Serum"') });

  forgetExport();
  const files = [new File(pdf.uri), new File(csv.uri), new File(Paths.cache, 'random-name.pdf')];
  expect(files.filter(({ exists }) => exists)).toEqual([]);
});
