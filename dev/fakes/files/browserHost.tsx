import type { FileHost } from './host';

const FRAME_STYLE = { border: 0, flex: 1, width: '100%' };

const openCache = (): Promise<Cache> => caches.open('files');
const getCacheKey = (path: string): string => `/${encodeURIComponent(path)}`;

/** Keeps files in the browser's Cache Storage, so that they survive a reload. */
export const browserHost: FileHost = {
  readBlob: async path => (await (await openCache()).match(getCacheKey(path)))?.blob(),
  writeBlob: async (path, blob) => (await openCache()).put(getCacheKey(path), new Response(blob)),
  async deleteBlob(path) {
    await (await openCache()).delete(getCacheKey(path));
  },
  async listPaths() {
    const requests = await (await openCache()).keys();
    return requests.map(request => decodeURIComponent(new URL(request.url).pathname.slice(1)));
  },
  createUri: (_path, blob) => URL.createObjectURL(blob),
  chooseFiles: options =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
      input.onchange = () => resolve([...(input.files ?? [])]);
      input.oncancel = () => resolve([]);
      input.click();
    }),
  saveFile(fileName, blob) {
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(blob),
      download: fileName,
    }).click();
  },
  PdfView: ({ uri, label }) => (
    <iframe title={label} src={`${uri}#toolbar=0&view=FitH`} style={FRAME_STYLE} />
  ),
  HtmlView: ({ html, label }) => (
    <iframe title={label} sandbox="allow-same-origin" srcDoc={html} style={FRAME_STYLE} />
  ),
};
