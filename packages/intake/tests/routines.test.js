import { isDue, planDays, readRamp, readTurn } from '@selfcare/planner';
import { LIMITS, withStepIds } from '@selfcare/records';
import { readRoutines } from '../src/index.js';
import { GROUPS } from '../src/routines/phrases/index.js';
import { plain } from '../src/routines/phrases/words.js';
import { ALL_TEXTS, scoreOf, stepsIn, TODAY } from './support/score.js';

const read = (text, answers) => readRoutines(text, { today: TODAY, answers });
const titlesIn = (text) => stepsIn(text).map(({ title }) => title);
const withIds = ({ steps }) => withStepIds(steps, (i) => `step ${i}`);

test.each(ALL_TEXTS)('reads $form', (labelled) => {
  const { right, ...faults } = scoreOf(labelled);
  expect(faults).toEqual({ asked: [], wrong: [], missed: [], invented: [] });
});

test.each([
  ['plain lines', 'Cleanse\nTone\nMoisturise'],
  ['Windows line ends and blank lines', '\r\nCleanse\r\n\r\n  \r\nTone\r\nMoisturise\r\n'],
  ['soft line breaks', 'Cleanse\vTone\u2028Moisturise'],
  ['Word, three levels', '•\tCleanse\r\no\tTone\r\n§\tMoisturise'],
  ['Word, symbol fonts', '\uf0b7\tCleanse\r\n\uf0a7\tTone\r\n\uf0fc\tMoisturise'],
  ['Word, an outline', '1.\tCleanse\r\na.\tTone\r\niv.\tMoisturise'],
  ['Notes', '\t•\tCleanse\n\t⁃\tTone\n\t◦\tMoisturise'],
  ['a checklist', '- [ ] Cleanse\n- [x] Tone\n☐ Moisturise'],
  ['Markdown', '* Cleanse\n+ Tone\n\n---\n* * *\n## Moisturise'],
  ['Markdown in bold', '1. **Cleanse**\n**2. Tone**\n- **Step 3:** Moisturise'],
  ['numbers', '1. Cleanse\n2) Tone\n(3) Moisturise'],
  ['numbers and a dash or a colon', '1 - Cleanse\n2 – Tone\n3: Moisturise'],
  ['markers with no space', '1.Cleanse\n-Tone\n•Moisturise'],
  ['letters', 'a) Cleanse\nb) Tone\n(c) Moisturise'],
  ['a caption', '1️⃣ Cleanse\n✅ Tone\n✔️ Moisturise'],
  ['a web page', '\ufeff•\u00a0Cleanse\u00a0\n2.\u00a0\u00a0Tone\u200b\nSTEP 3 – Moisturise'],
  ['markers with nothing after them', '- Cleanse\n-\n2.\nTone\n•\nMoisturise'],
  ['commas', 'Cleanse, tone, moisturise'],
])('a list gives a step an item: %s', (_, text) => {
  expect(titlesIn(text)).toEqual(['Cleanse', 'Tone', 'Moisturise']);
});

test.each([
  '0.5 mg',
  '1.5 mg',
  '.5 mg',
  '1,5 ml',
  '1/2 tablet',
  '10-15 minutes',
  '10 - 15 minutes',
  '10 - minute walk',
  '(2) tablets',
  '5 - HTP',
  '5-minute walk',
  '2 drops',
  '2% salicylic acid',
  '-5 °C plunge',
  'L. reuteri',
  'Step 10-15 minutes',
  '#2 brush',
  'Squats 3x10',
  'Zinc 2 x 15 mg',
  'Vitamin D 1,000 IU',
  'Patch 25 mcg/h',
  'Syrup 5 mg/5 ml',
  'Omega 3-6-9',
  'Daily walk',
  'Zinc <b>tablet</b>',
])('"%s" stays whole and says nothing of when, alone or in a list', (title) => {
  const inList = [`${title}`, `- Floss\n- ${title}`, `5 mg\n${title}`, `1. Floss\n2. ${title}`];
  for (const text of inList) {
    expect(stepsIn(text).at(-1)).toMatchObject({ title, when: 'daily' });
    expect(stepsIn(text).at(-1).unsure).toBeUndefined();
  }
});

test.each([
  ['Omega 3 - 2 times a week', 'Omega 3', '2/week'],
  ['8:00 - 2 tablets', '2 tablets', 'daily'],
  ['SPF 50 daily', 'SPF 50', 'daily'],
  ['Squats 3 x 10 daily', 'Squats 3 x 10', 'daily'],
  ['Zinc 2 x 15 mg daily', 'Zinc 2 x 15 mg', 'daily'],
  ['Metho 2.5 mg/week', 'Metho 2.5 mg/week', '1/week'],
  ['Creatine 5 g/day', 'Creatine 5 g/day', 'daily'],
  ['Vitamin B12 every 2 days', 'Vitamin B12', 'every 2 days'],
  ['Iron 2 tablets 3x a week', 'Iron 2 tablets', '3/week'],
])('the dose in "%s" is not taken for how often', (text, title, when) => {
  expect(stepsIn(text)).toMatchObject([{ title, when }]);
});

test.each([
  'Fish oil 2/day',
  'Capsules x2 daily',
  'Drops 4 times a day',
  'Peel every 400 days',
  'Mask twice a week (Mon, Wed, Fri)',
  'Serum when my skin is dry',
  'Tablet starting Monday',
  'Oil on wash days',
  'Oil the night before',
  'Recovery nights:\n- Balm',
  'Retinol twice a week, building up to every night',
  'Gel daily until it clears',
  'Painkiller up to 3 times a day',
  'Morning:\n- Glucomet twice daily',
  'Cortilone 40 mg for 3 days, then 30 for 3 days',
])('it asks about "%s", and keeps the words in the note', (text) => {
  const step = stepsIn(text).at(-1);
  expect(step.unsure).toBe(true);
  expect(text).toContain(step.note.split('\n').at(-1));
});

test('an answer settles a step, and null leaves it out', () => {
  const text = 'PM\n- Balm\n- Mask 1-2x a week';
  const [balm, mask] = read(text).routines[0].origins;
  expect(mask.readings.map(({ schedule }) => schedule.timesPerWeek)).toEqual([1, 2]);

  const answers = { [mask.id]: mask.readings[1], [balm.id]: null };
  expect(stepsIn(text, { answers })).toMatchObject([
    { title: 'Mask', slot: 'evening', when: '2/week' },
  ]);
  expect(stepsIn(text, { answers })[0].unsure).toBeUndefined();
  expect(read(text, answers).leftOut).toEqual(['- Balm']);
});

test('a wait, a length and a time go on their step', () => {
  const text = '21:30 Retinol, wait 20 min\nBrush for 2 minutes\nWait 30 seconds\nBalm';
  expect(stepsIn(text)).toMatchObject([
    { title: 'Retinol', reminderTime: '21:30', waitSeconds: 1200 },
    { title: 'Brush for 2 minutes', durationSeconds: 120, waitSeconds: 30 },
    { title: 'Balm' },
  ]);
});

test('a step takes the place of the one that it names', () => {
  const [whole] = read('PM: cleanser, retinal\nPeel on Sundays instead of the retinal').routines;
  const steps = withIds(whole).map((step) => ({ ...step, routineId: 'r' }));
  const days = planDays(
    { routines: [{ ...whole.routine, id: 'r' }], steps },
    '2027-03-06',
    '2027-03-07',
  );
  expect(days.map(({ evening }) => evening.map(({ step }) => step.title))).toEqual([
    ['Cleanser', 'Retinal'],
    ['Cleanser', 'Peel'],
  ]);
});

test('courses with a gap between them are no ramp, and keep their days', () => {
  const [{ steps }] = read('Retinol\nWeeks 1-2: twice a week\nWeeks 5-6: daily').routines;
  expect(steps.map(({ rampId, startDate }) => [rampId, startDate])).toEqual([
    [undefined, '2027-03-01'],
    [undefined, '2027-03-29'],
  ]);
});

test('a turn and a ramp come out as the editor stores them', () => {
  const [turn] = read('Night 1: Acid\nNight 2: Retinol\nNights 3-4: rest').routines;
  expect(readTurn(withIds(turn)).parts.map(({ days }) => days)).toEqual([1, 1, 2]);

  const [ramp] = read('Retinol twice a week for 2 weeks, then daily').routines;
  const { stages } = readRamp(withIds(ramp), ramp.steps[0].rampId);
  expect(stages.map(({ days }) => days)).toEqual([14, null]);
});

test.each([
  ['Peel on the 15th of each month', ['2027-03-15', '2027-04-15']],
  ['Peel on the last Friday of the month', ['2027-03-26', '2027-04-30']],
  ['Peel every other Sunday', ['2027-03-07', '2027-03-21']],
])('"%s" is due on its days', (text, dates) => {
  const { defaultSchedule } = read(text).routines[0].routine;
  expect([TODAY, ...dates].map((date) => isDue(defaultSchedule, date))).toEqual([
    false,
    true,
    true,
  ]);
});

test('what is no step is listed, and never becomes one', () => {
  const leftOut = [
    'Allergies: penicillin',
    'Never take both at once.',
    '- Aspirin (stopped)',
    'Is this too much?',
  ];
  const text = ['- Zinc', '', ...leftOut].join('\n');
  expect([titlesIn(text), read(text).leftOut]).toEqual([['Zinc'], leftOut]);
});

test('a long line keeps all its words, between title and note', () => {
  const line = `Ointment ${'rubbed in well '.repeat(5)}25 mg`;
  const [{ title, note }] = stepsIn(`- ${line}`);
  expect([title.length <= LIMITS.stepTitle, note]).toEqual([true, line]);
});

test('more steps than a routine holds make another routine', () => {
  const { routines } = read('- Floss\n'.repeat(LIMITS.stepsPerRoutine + 1));
  expect(routines.map(({ steps }) => steps.length)).toEqual([LIMITS.stepsPerRoutine, 1]);
});

describe('a step is sure only when all that bears on it is accounted for', () => {
  const unsureIn = (text) => stepsIn(text).flatMap(({ title, unsure }) => (unsure ? title : []));

  test.each([
    [
      'a word of time',
      '- Zinc\n- Antihistamine in pollen season',
      ['Antihistamine in pollen season'],
    ],
    ['an occasion', '- Zinc\n- Electrolytes after runs', ['Electrolytes after runs']],
    ['a misspelt day', '- Zinc\n- Mask on wensday', ['Mask on wensday']],
    ['a denial', '- Balm\n- Scrub, but not every day', ['Scrub, but not']],
    ['a heading', 'AM\n- Zinc\n\nAfter the gym\n- Protein', ['Protein']],
    ['a line that may be a heading', 'Morning\nSPF\nNigth\nRetinol', ['Nigth', 'Retinol']],
    ['a label', 'Th - run\nF - weights\nS/S - hike', ['S/S - hike']],
    [
      'a remark that names steps',
      'PM\n- Balm\n- Retinol\n- AHA\n\nI never use retinol and AHA on the same night.',
      ['Retinol', 'AHA'],
    ],
    ['a remark about the list', '- Squats\n- Plank\n\nNot every day though.', ['Squats', 'Plank']],
    ['a gap between stages', 'Retinol\nWeek 1: once a week\nWeek 4: daily', ['Retinol']],
    ['a line that may be no step', '- Zinc\n- Iron\n\nToodle pip', ['Toodle pip']],
  ])('it asks because of %s', (_, text, titles) => {
    expect(unsureIn(text)).toEqual(titles);
  });

  test('the question offers what a remark says, and shows the remark', () => {
    const remark = 'Note: the retinol stings, so twice a week is plenty';
    const [origin] = read(`- Retinol\n\n${remark}`).routines[0].origins;
    expect(origin.readings.map(({ schedule }) => schedule.kind)).toEqual(['daily', 'timesPerWeek']);
    expect(origin.source).toContain(remark);
  });

  test.each([
    ['Edit: the acid is only on weekends', 'Sat Sun'],
    ['I skip the acid on Sundays.', 'Mon Tue Wed Thu Fri Sat'],
    ['I used the acid twice a week when I was 20.', 'daily'],
    ['If it stings, use the acid every other night.', 'daily'],
  ])('it asks nothing about "%s"', (remark, when) => {
    const text = `PM\n- Acid\n- Balm\n\n${remark}`;
    expect([stepsIn(text).map((step) => step.when), unsureIn(text)]).toEqual([[when, 'daily'], []]);
  });
});

test('no cue hides a phrase', () => {
  const lines = ALL_TEXTS.flatMap(({ text }) => plain(text).split('\n'));
  const hidden = GROUPS.flatMap(({ phrases, cue: groupCue }) =>
    phrases.flatMap(({ words, cue = groupCue }) =>
      lines.filter((line) => line.search(words) >= 0 && !(groupCue.test(line) && cue.test(line))),
    ),
  );
  expect(hidden).toEqual([]);
});

test.each([
  ['an empty row', 'Step,When,Notes\nZinc,morning,with food\n,,\nIron,evening,'],
  ['a title', 'Mine,,\nStep,When,Notes\nZinc,morning,with food\nIron,evening,'],
  ["Excel's first line", 'sep=;\nStep;When;Notes\nZinc;morning;with food\nIron;evening;'],
  ['a cell of two lines', 'Step\tWhen\tNotes\nZinc\tmorning\t"with\nfood"\nIron\tevening\t'],
])('a table is read whole with %s', (_, text) => {
  expect(stepsIn(text)).toMatchObject([
    { title: 'Zinc', slot: 'morning', note: 'with food' },
    { title: 'Iron', slot: 'evening' },
  ]);
});
