import path from 'node:path';
import { onRequest, type HttpsFunction, type Request } from 'firebase-functions/https';
import { loadCastSales, loadImage } from './castContent';
import type { CastSettings, CastSettingsReader } from './castSettings';
import { findAuctionId, loadCastView } from './castViews';

type Response = Parameters<HttpsFunction>[1];

/** functions/bundle.ts writes the page here. Deployed files share one timestamp, so it is no validator. */
const FILE_OPTIONS = { root: path.join(__dirname, 'cast'), etag: false, lastModified: false };
const CACHEABLE = { 'Cache-Control': 'private, max-age=600' };

function buildHeaders({ firestoreAddress, frameAncestors }: CastSettings) {
  return {
    'Content-Security-Policy': [
      "default-src 'none'",
      "script-src 'self'",
      "style-src 'self'",
      "font-src 'self'",
      "img-src 'self' data:",
      `connect-src 'self' ${firestoreAddress.origin}`,
      "base-uri 'none'",
      "form-action 'none'",
      `frame-ancestors ${frameAncestors}`,
    ].join('; '),
    'Referrer-Policy': 'no-referrer',
    'X-Content-Type-Options': 'nosniff',
    'X-Robots-Tag': 'noindex',
    'Cache-Control': 'no-store',
  };
}

function sendAsset(request: Request, response: Response): void {
  let fileName = path.posix.basename(request.path);
  if (fileName === 'main.js' && request.acceptsEncodings('gzip')) {
    response.type('js').set('Content-Encoding', 'gzip');
    fileName += '.gz';
  }
  response.sendFile(fileName, { ...FILE_OPTIONS, headers: CACHEABLE }, error => {
    if (error && !response.headersSent) response.sendStatus(404);
  });
}

/** The page holds no auction data, so a bad token gets it too, and it explains the 404. */
async function sendPage(response: Response, token: string): Promise<void> {
  const view = await loadCastView(token, Date.now());
  response.status(view ? 200 : 404).sendFile('index.html', FILE_OPTIONS);
}

async function loadStartedAuction(token: string) {
  const view = await loadCastView(token, Date.now());
  if (!view || view.status === 'waiting') return null;
  const auctionId = await findAuctionId(token);
  return auctionId === null ? null : { auctionId, view };
}

async function sendSales(response: Response, token: string): Promise<void> {
  const auction = await loadStartedAuction(token);
  if (auction) response.json(await loadCastSales(auction.auctionId, auction.view));
  else response.sendStatus(404);
}

async function sendImage(response: Response, token: string, imageId: string): Promise<void> {
  const auction = await loadStartedAuction(token);
  const image = auction && (await loadImage(auction.auctionId, imageId));
  if (image)
    response.set(CACHEABLE).type(image.contentType).send(Buffer.from(image.data, 'base64'));
  else response.sendStatus(404);
}

/** Serves `/<token>`, the resources under it, and the page's files. */
export function defineCastPage(readSettings: CastSettingsReader) {
  return onRequest({ invoker: 'public' }, async (request, response) => {
    const settings = readSettings();
    response.set(buildHeaders(settings));
    const segments = request.path.split('/').filter(Boolean);
    const [token = '', resource, imageId = ''] = segments;
    // The page links its files relatively, so a trailing slash in its URL puts them under the token.
    const isAsset = segments.at(-2) === 'assets';

    if (!['GET', 'HEAD'].includes(request.method))
      response.set('Allow', 'GET, HEAD').sendStatus(405);
    else if (isAsset) sendAsset(request, response);
    else if (resource === undefined) await sendPage(response, token);
    else if (resource === 'firestore') response.json(settings.firestoreAddress);
    else if (resource === 'time') response.json(Date.now());
    else if (resource === 'sales') await sendSales(response, token);
    else if (resource === 'images') await sendImage(response, token, imageId);
    else response.sendStatus(404);
  });
}
