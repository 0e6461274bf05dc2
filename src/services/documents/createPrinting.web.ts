import type { Printing } from './Printing';

const FRAME_ID = 'print-frame';

/** The frame outlives the call: some browsers return from print() while the dialog is open. */
function loadFrame(html: string): Promise<HTMLIFrameElement> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.inert = true;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.addEventListener('load', () => resolve(frame), { once: true });
    document.body.append(frame);
  });
}

export function createPrinting(): Printing {
  return {
    async exportPdf({ name, html }) {
      const { contentWindow } = await loadFrame(html);
      if (!contentWindow) throw new Error(`The print frame for ${name} has no contentWindow`);
      // Browsers propose the top-level document's title as the PDF's file name.
      const pageTitle = document.title;
      document.title = name.replace(/\.pdf$/, '');
      contentWindow.print();
      document.title = pageTitle;
    },
  };
}
