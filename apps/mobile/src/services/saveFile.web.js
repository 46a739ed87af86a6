import { EXPORT_FILE_NAME } from './config';

let url;

export const forgetExport = () => URL.revokeObjectURL(url);

export async function saveExport(text) {
  forgetExport();
  url = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: url, download: EXPORT_FILE_NAME }).click();
}
