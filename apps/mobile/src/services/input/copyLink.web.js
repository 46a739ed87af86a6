// The clipboard library's web side would hide a refusal by the browser.
export async function copyLink(url) {
  await navigator.clipboard.writeText(url);
  return true;
}
