import { withStagesLinedUp } from './ramps.js';
import { withTurnLinedUp } from './turns.js';

/** A routine's stored steps as they are planned and edited, even if two devices' changes clash. */
export const linedUp = (steps) => withTurnLinedUp(withStagesLinedUp(steps));
