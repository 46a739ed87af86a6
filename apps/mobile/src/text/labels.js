export const CATEGORY = {
  skincare: { label: 'Skincare', icon: 'sparkles-outline' },
  body_care: { label: 'Body care', icon: 'body-outline' },
  hair_care: { label: 'Hair care', icon: 'cut-outline' },
  nail_care: { label: 'Nail care', icon: 'hand-left-outline' },
  oral_care: { label: 'Oral care', icon: 'happy-outline' },
  supplements: { label: 'Supplements', icon: 'nutrition-outline' },
  medications: { label: 'Medications', icon: 'medkit-outline' },
  exercise: { label: 'Exercise', icon: 'barbell-outline' },
  wellness: { label: 'Wellness', icon: 'leaf-outline' },
  other: { label: 'Other', icon: 'shapes-outline' },
};

export const SLOT = {
  morning: { label: 'Morning', icon: 'sunny-outline' },
  afternoon: { label: 'Afternoon', icon: 'partly-sunny-outline' },
  evening: { label: 'Evening', icon: 'moon-outline' },
};

export const PHASE = {
  menstrual: { label: 'Menstrual', icon: 'water' },
  follicular: { label: 'Follicular', icon: 'leaf' },
  ovulatory: { label: 'Ovulatory', icon: 'sunny' },
  luteal: { label: 'Luteal', icon: 'moon' },
};

export const PRODUCT_STATUS = {
  using: { label: 'Using' },
  loved: { label: 'Loved' },
  didnt_work: { label: "Didn't work" },
  finished: { label: 'Finished' },
};

export const NEEDS_UPDATE = 'Update the app to see this';

const UNKNOWN = { label: NEEDS_UPDATE, icon: 'help-circle-outline' };

/** A stored value's entry in one of the tables above. A later release may have added the value. */
export const labelIn = (table, value) => table[value] ?? UNKNOWN;

/** One of the tables above as the options of a choice. */
export const optionsOf = (table) =>
  Object.entries(table).map(([value, shown]) => ({ value, ...shown }));

export const SLOT_OPTIONS = optionsOf(SLOT).map(({ value, label }) => ({ value, label }));
