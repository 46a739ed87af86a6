/** A browser runs none of the app while it is closed. */
export function whenWoken() {}
