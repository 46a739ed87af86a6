/** The readers of pasted text and files. In a browser they are a file of their own. */
export const loadIntake = () => import('@selfcare/intake');
