import { createServer } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import type { Browser } from '@playwright/test';

import type { PrintRequest } from '@/adapters/documents';

import { PORTS } from '../scripts/environment';
import { launchChromium, printHtmlToPdf } from './chromium';

const APP_ORIGINS = [`http://localhost:${PORTS.metro}`, `http://127.0.0.1:${PORTS.metro}`];

// Launched by the first request, so that work on a phone needs no Chromium.
let browser: Promise<Browser> | undefined;

/** Answers the browser preview's `PrintRequest` with the PDF as base64. */
const server = createServer(async (request, response) => {
  const { origin = '' } = request.headers;
  if (!APP_ORIGINS.includes(origin)) {
    response.writeHead(403).end(`origin "${origin}" is not the browser preview`);
    return;
  }
  response.setHeader('Access-Control-Allow-Origin', origin);
  try {
    const { html, paperSize } = (await readJson(request)) as PrintRequest;
    browser ??= launchChromium();
    const pdf = await printHtmlToPdf(await browser, html, paperSize);
    response.end(pdf.toString('base64'));
  } catch (error) {
    console.error(`Printing failed: ${error}`);
    response.writeHead(500).end(String(error));
  }
});

server.listen(PORTS.printer, '127.0.0.1');
// Playwright closes its browser on SIGTERM but leaves the process running.
process.once('SIGTERM', () => process.exit());
