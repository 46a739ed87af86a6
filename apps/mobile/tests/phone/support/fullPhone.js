import { shareRoutine } from '../../../src/store/account';
import { changeCycleSettings, logPeriod } from '../../../src/store/edits/cycle';
import { addProduct, addRoutine } from '../../store/support/person';
import { follow, newPhone, openApp, tap } from './app';
import { SHARE } from './share';

/** Opens the app on an account that has something for every screen to draw. */
export async function openFullPhone() {
  const phone = await newPhone();
  const product = addProduct(phone, 'Serum', { brand: 'Plain', rating: 4, notes: 'Mild' });
  const steps = [{ title: 'Apply', note: 'Two drops', productIds: [product] }, 'Rest'];
  const { id: routine, stepIds } = addRoutine(phone, steps, { cyclePhases: ['luteal'] });
  phone.dispatch(changeCycleSettings({ enabled: true }));
  for (const start of ['2027-01-16', '2027-02-13']) phone.dispatch(logPeriod(start));
  phone.api.getShare = async () => SHARE;
  await phone.dispatch(shareRoutine(routine));
  await openApp(phone);

  const ids = { product, routine, step: stepIds[0], share: SHARE.id };
  return Object.assign(phone, {
    /** Follows a link, in which `:routine`, `:step`, `:product` and `:share` stand for their ids. */
    visit: (path) => follow(`selfcare://${path.replace(/:(\w+)/, (_, name) => ids[name])}`),

    async makeRejectedChange() {
      const accept = phone.api.sync;
      jest.spyOn(phone.api, 'sync').mockImplementationOnce(async (request) => ({
        ...(await accept(request)),
        rejected: [{ index: 0, code: 'invalid', message: 'The date is not valid.' }],
      }));
      await tap(/^Rest, /, 'checkbox');
    },
  });
}
