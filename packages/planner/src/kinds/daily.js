export const daily = { pattern: () => ({ every: 1, bases: [0] }) };
