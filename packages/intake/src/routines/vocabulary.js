// Single words, by kind. They are looked up in lower case, with or without a plural's "s".
import { remembered } from './memory.js';

export const wordsOf = remembered(
  (text) =>
    text
      .toLowerCase()
      .replaceAll('’', "'")
      .match(/[a-z\d\u00c0-\u1fff\u3040-\ud7ff]+(?:'[a-z]+)?/g) ?? [],
);

/** Makes a test for one of some words. */
export function oneOf(list) {
  const words = new Set(list.split(/\s+/));
  return (word = '') => words.has(word) || (word.endsWith('s') && words.has(word.slice(0, -1)));
}

/** Words such as "cream" fit many products, so they do not tell one from another. */
export const isForm = oneOf(`acid balm cap capsule cream drop exercise foam gel gummy gummies
  injection liquid lotion milk mist oil ointment pad patch patches pen pill powder serum shot solution
  spray stretch stretches strip supplement syrup tab tablet tea treatment vit vitamin wash wipe`);

const isListedThing = oneOf(`aha ampoule aquaphor azelaic bakuchiol benzoyl bha bp bpo ceramide cica
  cleanse cleanser clay differin emollient essence exfoliant exfoliate exfoliation exfoliator facial
  glycolic gua hyaluronic lactic led makeup mandelic mask masque micellar moisturise moisturiser
  moisturize moisturizer mucin occlusive peel peptide petrolatum pha primer retinal retinoid roller
  salicylic scrub slug soap spf squalane sunblock suncream sunscreen tone toner tret vaseline
  bonnet blowout braid clarify comb condition conditioner cowash curl detangle diffuse dye gloss
  haircut mousse pomade shampoo trim wax brow lash lashes manicure pedicure nail polish cuticle
  brush floss flosser mouthwash retainer rinse scraper toothbrush toothpaste aligner bath shower shave
  deodorant butter perfume soak sauna steam massage compress ice heat salt
  ashwagandha b12 b6 berberine calcium collagen coq10 d3 dha electrolyte fiber fibre flax flaxseed
  folate folic ginger hemp inositol iron k2 maca magnesium multi multivitamin nac omega potassium
  prebiotic prenatal probiotic protein psyllium pumpkin rhodiola seed selenium sesame sunflower
  turmeric whey zinc coffee juice matcha shake smoothie
  antibiotic antihistamine inhaler painkiller ring saline steroid tear
  barre bike bridge cardio climb crunch crunches dance deadlift gym hiit hike jog kegel lift lunge
  mobility physio pilates plank press pullup pushup raise ride row run spin squat strength swim
  train walk weight workout yoga affirmation breathe breathwork gratitude journal meditate meditation
  nap pray read therapy laundry vacuum`);

// The endings of the names of medicines and ingredients: "retinol", "sertraline", "niacinamide".
const SUBSTANCE =
  /^.{4,}(?:ol|[cdlmnprstxz]ine?|[mrx]ide|[lnrs]one|ene|ole|pril|tan|mab|fen|[pz]am|vir)$/;
const isLikeSubstance = oneOf(`routine baseline deadline discipline headline magazine control school
  hygiene hormone alcohol protocol alongside determine guideline hairline jawline`);

const isOneThing = (word) =>
  isForm(word) || isListedThing(word) || (SUBSTANCE.test(word) && !isLikeSubstance(word));

/** A thing that people use or do in a routine. "Walking" and "running" count as "walk" and "run". */
export const isThing = remembered(
  (word = '') =>
    isOneThing(word) ||
    (word.endsWith('ing') &&
      [word.slice(0, -3), word.slice(0, -4), `${word.slice(0, -3)}e`].some(isListedThing)),
);

export const isBodyPart = oneOf(`ab ankle area arm back bicep body calves cheek chest chin core ear
  elbow end eye eyelid face feet finger foot forehead glute gum hair hamstring hand heel hip knee leg length
  lip mouth neck nose nostril quad root scalp shoulder side skin stomach teeth tongue torso tricep trunk wrist`);

const isListedManner = oneOf(`again all always any anything both cheap clean damp dry else empty
  etc ever everywhere fine good great haha instead left lol more much never nice no not nothing ok
  only optional otherwise really right same slow so still tbh that's thats though too very well wet`);

/** A word that says how, and not what: "gently", "diluted", "well". */
export const isManner = (word) =>
  isListedManner(word) || (/^.{3,}(?:[^e]ed|[^lp]ly)$/.test(word) && !isThing(word));

/** The small words of a sentence, and the verbs that any step could have. */
export const isSmallWord = oneOf(`a above actually add all also always an and apply applied are at
  be below both btw but can continue currently do does done during each edit else everything
  following for from goes have here here's i i'll i'm in is it it's just keep me my normally note now
  of oh ok on one only or please ps put really reminder repeat should so take taken that the them
  then these they this those though tip to use used using usually we what whole will with you your`);

/** Words that only a whole sentence has, and no name of a step. */
export const isOfSentence =
  oneOf(`ago be because came did didn't does doesn't gave gets got happy he her him
  his honestly i is isn't know should keeps knew made makes me mine people recommend said saw she sorry takes thank their them they thing
  thought told took us wasn't went what who why will wish won't tho u ur you you'll you're`);

export const isNegation = oneOf("avoid don't dont never no not skip without");
