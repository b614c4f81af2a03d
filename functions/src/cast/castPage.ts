import path from 'node:path';
import { onRequest, type HttpsFunction, type Request } from 'firebase-functions/https';
import { loadCastSales, loadImage } from './castContent';
import type { CastSettings, CastSettingsReader } from './castSettings';
import { findAuctionIdByToken, loadCastView } from './castViews';

type Response = Parameters<HttpsFunction>[1];

/**
 * functions/bundle.ts writes the page to `root`. A deployment resets each file's modification time,
 * so validators that derive from it would keep an old file in a browser's cache.
 */
const FILE_OPTIONS = { root: path.join(__dirname, 'cast'), etag: false, lastModified: false };
const CACHE_HEADERS = { 'Cache-Control': 'private, max-age=600' };
const READ_METHODS = ['GET', 'HEAD'];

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
  response.sendFile(fileName, { ...FILE_OPTIONS, headers: CACHE_HEADERS }, error => {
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
  const auctionId = await findAuctionIdByToken(token);
  return auctionId === null ? null : { auctionId, view };
}

async function sendSales(response: Response, token: string) {
  const auction = await loadStartedAuction(token);
  if (!auction) return response.sendStatus(404);
  response.json(await loadCastSales(auction.auctionId, auction.view));
}

async function sendImage(response: Response, token: string, imageId: string) {
  const auction = await loadStartedAuction(token);
  const image = auction && (await loadImage(auction.auctionId, imageId));
  if (!image) return response.sendStatus(404);
  response.set(CACHE_HEADERS).type(image.contentType).send(Buffer.from(image.data, 'base64'));
}

function routeRequest(request: Request, response: Response, settings: CastSettings) {
  if (!READ_METHODS.includes(request.method)) {
    return response.set('Allow', READ_METHODS).sendStatus(405);
  }
  const segments = request.path.split('/').filter(Boolean);
  // The page links its files relatively, so a trailing slash in its URL puts them under the token.
  if (segments.at(-2) === 'assets') return sendAsset(request, response);

  const [token = '', resource = 'page', imageId = ''] = segments;
  switch (resource) {
    case 'page':
      return sendPage(response, token);
    case 'firestore':
      return response.json(settings.firestoreAddress);
    case 'time':
      return response.json(Date.now());
    case 'sales':
      return sendSales(response, token);
    case 'images':
      return sendImage(response, token, imageId);
    default:
      return response.sendStatus(404);
  }
}

/** Serves `/<token>`, the resources under it, and the page's files. */
export function defineCastPage(readSettings: CastSettingsReader) {
  return onRequest({ invoker: 'public' }, async (request, response) => {
    const settings = readSettings();
    await routeRequest(request, response.set(buildHeaders(settings)), settings);
  });
}
