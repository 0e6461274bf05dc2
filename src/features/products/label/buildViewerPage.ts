interface ViewerPageOptions {
  /** The text of pdf.js's modules. They define the globals `pdfjsWorker` and `pdfjsLib`. */
  pdfJsSources: readonly string[];
  pdfBase64: string;
  backgroundColor: string;
}

/** The messages that the page posts to its WebView or parent window. */
export const VIEWER_MESSAGES = { ready: 'label-ready', failed: 'label-failed' } as const;

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'; img-src data: blob:; font-src data:";

/** About 200 dpi on A4. Below it a page is drawn at twice the screen's resolution, for pinch zoom. */
const MAX_CANVAS_WIDTH_PX = 1600;

// Only pages near the viewport hold a bitmap: iOS limits the total memory of a page's canvases.
const VIEWER_SCRIPT = `
function postStatus(message) {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else window.parent.postMessage(message, '*');
}

async function drawPage(page, container) {
  const width = Math.min(container.clientWidth * devicePixelRatio * 2, ${MAX_CANVAS_WIDTH_PX}) || ${MAX_CANVAS_WIDTH_PX};
  const viewport = page.getViewport({ scale: width / page.getViewport({ scale: 1 }).width });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  container.append(canvas);
  await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
}

async function appendPage(page) {
  const { width, height } = page.getViewport({ scale: 1 });
  const container = document.createElement('section');
  container.style.aspectRatio = width + ' / ' + height;
  const screenReaderText = document.createElement('p');
  container.append(screenReaderText);
  document.querySelector('main').append(container);

  new IntersectionObserver((entries) => {
    container.querySelector('canvas')?.remove();
    if (!entries[entries.length - 1].isIntersecting) return;
    drawPage(page, container).catch(() => postStatus('${VIEWER_MESSAGES.failed}'));
  }, { root: document, rootMargin: '100% 0px' }).observe(container);

  const { items } = await page.getTextContent();
  screenReaderText.textContent = items.map((item) => item.str + (item.hasEOL ? ' ' : '')).join('');
}

async function showDocument() {
  const data = atob(document.getElementById('pdf').textContent);
  const pdf = await pdfjsLib.getDocument({ data, isEvalSupported: false }).promise;
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    await appendPage(await pdf.getPage(pageNumber));
    if (pageNumber === 1) postStatus('${VIEWER_MESSAGES.ready}');
  }
}

showDocument().catch(() => postStatus('${VIEWER_MESSAGES.failed}'));
`;

/** Builds a self-contained HTML page that draws a PDF and makes no network request. */
export function buildViewerPage({
  pdfJsSources,
  pdfBase64,
  backgroundColor,
}: ViewerPageOptions): string {
  const scripts = [...pdfJsSources, VIEWER_SCRIPT].map(
    (source) => `<script type="module">${source.replaceAll('</script', '<\\/script')}</script>`,
  );
  return `<!doctype html>
<html lang="pl">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5">
<title>PDF</title>
<style>
  body { margin: 0; padding: 8px; background: ${backgroundColor}; }
  section { position: relative; margin-bottom: 8px; background: white; }
  section > * { position: absolute; width: 100%; height: 100%; margin: 0; }
  p { overflow: hidden; opacity: 0; }
</style>
<main></main>
<script id="pdf" type="text/plain">${pdfBase64}</script>
${scripts.join('\n')}
</html>`;
}
