export const CATEGORIES = [
  'skincare',
  'body_care',
  'hair_care',
  'nail_care',
  'oral_care',
  'supplements',
  'medications',
  'exercise',
  'wellness',
  'other',
];
export const TIME_SLOTS = ['morning', 'afternoon', 'evening'];
export const PHASES = ['menstrual', 'follicular', 'ovulatory', 'luteal'];
export const PRODUCT_STATUSES = ['using', 'loved', 'didnt_work', 'finished'];
