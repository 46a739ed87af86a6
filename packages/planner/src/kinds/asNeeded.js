/** Never due: the person adds it to a day when they have done it. */
export const asNeeded = { dueDays: () => [] };
