import { LIMITS } from '@selfcare/records';
import { stepTitlesIn } from '../../src/forms/pastedSteps.js';
import { stepErrors, withTypedSteps } from '../../src/forms/routineForm.js';

const ID = '6f1c2a9e-8b57-4c1d-9a43-0d2e7b5f3c18';
const typed = (text, steps = []) => withTypedSteps(steps, text, () => ID);

test.each([
  ['plain lines', 'Cleanse\nTone\nMoisturise'],
  ['Windows line ends and blank lines', '\r\nCleanse\r\n\r\n  \r\nTone\r\nMoisturise\r\n'],
  ['soft line breaks', 'Cleanse\vTone\u2028Moisturise'],
  ['Word, three levels', '•\tCleanse\r\no\tTone\r\n§\tMoisturise'],
  ['Word, symbol fonts', '\uf0b7\tCleanse\r\n\uf0a7\tTone\r\n\uf0fc\tMoisturise'],
  ['Word, an outline', '1.\tCleanse\r\na.\tTone\r\niv.\tMoisturise'],
  ['Notes', '\t•\tCleanse\n\t⁃\tTone\n\t◦\tMoisturise'],
  ['a checklist', '- [ ] Cleanse\n- [x] Tone\n☐ Moisturise'],
  ['Markdown', '* Cleanse\n  + Tone\n\n---\n* * *\n## Moisturise'],
  ['Markdown in bold', '1. **Cleanse**\n**2. Tone**\n- **Step 3:** Moisturise'],
  ['numbers', '1. Cleanse\n2) Tone\n(10) Moisturise'],
  ['numbers and a dash or a colon', '1 - Cleanse\n2 – Tone\n3: Moisturise'],
  ['markers with no space', '1.Cleanse\n-Tone\n•Moisturise'],
  ['letters', 'a) Cleanse\nb) Tone\n(c) Moisturise'],
  ['a caption', '1️⃣ Cleanse\n✅ Tone\n✔️ Moisturise'],
  ['a web page', '\ufeff•\u00a0Cleanse\u00a0\n2.\u00a0\u00a0Tone\u200b\nSTEP 3 – Moisturise'],
  ['markers with nothing after them', '- Cleanse\n-\n2.\nTone\n•\nMoisturise'],
])('a list gives a step a line: %s', (_, text) => {
  expect(stepTitlesIn(text)).toEqual(['Cleanse', 'Tone', 'Moisturise']);
});

test.each([
  '0.5 mg',
  '1.5 mg',
  '.5 mg',
  '1,5 ml',
  '1/2 tablet',
  '10-15 minutes',
  '10 - 15 minutes',
  '5-minute walk',
  '2 drops',
  '2% salicylic acid',
  '7:30 stretch',
  '-5 °C plunge',
  'L. reuteri',
  'Step 10-15 minutes',
  '#2 brush',
])('"%s" stays whole, alone or after a marker', (title) => {
  expect(stepTitlesIn(`${title}\n- ${title}\n3. ${title}`)).toEqual([title, title, title]);
});

test('a list may fill the routine, and one line more is refused', () => {
  const { steps } = typed('Step\n'.repeat(LIMITS.stepsPerRoutine));
  expect(steps).toHaveLength(LIMITS.stepsPerRoutine);
  expect(typed('One more', steps)).toEqual({
    error: `A routine can have ${LIMITS.stepsPerRoutine} steps at most.`,
  });
});

test('a paste of 200,000 lines is refused', () => {
  expect(typed('1. Cleanse\n'.repeat(200_000)).error).toMatch(/steps at most/);
});

test.each(['•', '- ', '1. ', '**a', ' a'])(
  'a million of "%s" make a title that is too long',
  (text) => {
    const [step] = typed(text.repeat(1_000_000)).steps;
    expect(stepErrors(ID, step).title).toMatch(/80/);
  },
);
