import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import escape from 'lodash/escape';
import { Platform } from 'react-native';
import { PAGE_CSS, PAGE_MARGIN, PRINT_CSS } from '../../../styles/print';
import { saveExport } from './saveFile';

const margins = { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN };

function optionsFor({ title, body }) {
  const css = PRINT_CSS + (Platform.OS === 'ios' ? '' : PAGE_CSS);
  const head = `<meta charset="utf-8"><title>${escape(title)}</title><style>${css}</style>`;
  return {
    html: `<!doctype html><html lang="en"><head>${head}</head><body class="printed" style="margin: 0">${body}</body></html>`,
    margins,
  };
}

/** A page is `{ title, body }`, where `body` is HTML. */
export const printer = {
  async print(page) {
    try {
      await printAsync(optionsFor(page));
    } catch (error) {
      // This is how iOS says that the person closed the dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  async savePdf(page) {
    const made = new File((await printToFileAsync(optionsFor(page))).uri);
    // Under its random name, signing out would not find it.
    const bytes = await made.bytes().finally(() => made.delete());
    await saveExport(bytes, 'pdf');
  },

  forget() {},
};
