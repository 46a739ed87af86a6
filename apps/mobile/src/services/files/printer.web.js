import { BESIDE_THE_APP_CSS, PAGE_CSS, PRINT_CSS } from '../../../styles/print';

const APP_TITLE = document.title;
let sheet;

/** There is no `savePdf`: a browser's print dialog does that. */
export const printer = {
  // Not in a frame: browsers on phones print the page around it instead.
  async print({ title, body }) {
    printer.forget();
    sheet = Object.assign(document.createElement('div'), {
      className: 'printed',
      innerHTML: `<style>${PRINT_CSS}${PAGE_CSS}${BESIDE_THE_APP_CSS}</style>${body}`,
    });
    document.body.append(sheet);
    // A saved PDF is named after this.
    document.title = title;
    window.print();
  },

  /** On a phone `print` returns while the dialog is open, so the page stays until this is called. */
  forget() {
    sheet?.remove();
    document.title = APP_TITLE;
  },
};
