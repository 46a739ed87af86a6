/** A page cannot read the device's 24-hour switch, so the browser's Intl decides. */
export const hourCycle = () => undefined;
