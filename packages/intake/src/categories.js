// The first that fits wins: "Vitamin C serum" is skincare, and "Hair vitamins" are supplements.
const CATEGORY_WORDS = [
  ['skincare', 'serums?|retin\\w+|tret\\w*|sunscreen|spf|skin ?care'],
  [
    'supplements',
    '\\w*vitamins?|supplements?|magnesium|iron|zinc|omega|probiotics?|creatine|collagen|fol(?:ate|ic)|calcium|melatonin|(?:fish|krill|algae) oil|b12|d3|seeds?',
  ],
  [
    'medications',
    'meds|medic\\w+|pills?|tablets?|doses?|injections?|inhaler|puffs?|antibiotics?|painkillers?|thyroid|insulin|prescriptions?|taper|eye drops?',
  ],
  ['hair_care', 'hair\\w*|shampoo|conditioner|scalp|curls?|beard|wash day|co-wash|leave-in'],
  ['nail_care', 'nails?|manicure|pedicure|cuticles?'],
  ['oral_care', 'teeth|tooth\\w*|floss\\w*|mouthwash|dental|oral|retainer'],
  [
    'exercise',
    'exercises?|workouts?|gym|run|running|jog|walk|swim|yoga|pilates|stretch\\w*|physio|cardio|squats?|push-?ups?|plank|lunges?|reps|\\d ?x ?\\d+',
  ],
  ['body_care', 'body|shower|bath|shave|shaving|feet|foot|hands?|deodorant'],
  ['wellness', 'meditat\\w+|journal\\w*|breath\\w*|sleep|relax\\w*|wind down|wellness|gratitude'],
  ['medications', '[\\d.]{1,6} ?(?:mg|mcg)|capsules?|\\d drops?'],
  [
    'skincare',
    'skin|face|facial|cleans\\w+|toner|moisturi[sz]\\w+|exfolia\\w+|cream|mask|peel|acid|[ab]ha|niacinamide|balm',
  ],
].map(([category, words]) => [category, new RegExp(`\\b(?:${words})\\b`, 'i')]);

/** The category that the words of a name suggest, if any. */
export const categoryNamedIn = (name) => CATEGORY_WORDS.find(([, words]) => words.test(name))?.[0];
