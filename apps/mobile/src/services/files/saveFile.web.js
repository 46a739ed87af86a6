import { EXPORT_FILES } from '../config';

let url;

export const forgetExport = () => URL.revokeObjectURL(url);

export async function saveExport(content, kind = 'json') {
  const { name, mimeType } = EXPORT_FILES[kind];
  forgetExport();
  url = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}
