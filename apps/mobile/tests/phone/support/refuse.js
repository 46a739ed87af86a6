/** Refuses a call as the real module would. The test fails even if the app swallows the error. */
export function refuse(message) {
  console.error(message);
  throw new Error(message);
}
