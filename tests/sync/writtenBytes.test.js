import { bytesOfOfflineCheck, bytesOfRating } from '../support/writtenBytes.js';

test.each([
  ['a check after 80 days offline', () => bytesOfOfflineCheck(80)],
  ['rating one of 5,000 products, with its sync,', () => bytesOfRating(5000)],
])('%s writes under 8 KB on the device', async (_, measure) => {
  const bytes = await measure();
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThan(8000);
});
