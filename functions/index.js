import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/core';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import * as log from 'firebase-functions/logger';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import { serveCallable, serveHttp } from './access/transport.js';
import { createBackend } from './createBackend.js';
import { FUNCTIONS_REGION } from './domain/index.js';
import { readSettings, SECRET_NAMES } from './settings.js';
import { systemClock } from './systemClock.js';

setGlobalOptions({
  region: FUNCTIONS_REGION,
  memory: '512MiB',
  secrets: SECRET_NAMES,
});

// Secrets exist only at run time, not while a deploy loads this file.
let backend;
onInit(() => {
  const settings = readSettings(process.env);
  const app = initializeApp();
  backend = createBackend({
    db: getFirestore(app),
    auth: getAuth(app),
    settings,
    clock: systemClock,
    log,
  });
});

const callable = name =>
  onCall(request => serveCallable(backend.callables[name], request));
const http = (name, options) =>
  onRequest(options, (request, response) =>
    serveHttp(backend.httpHandlers[name], request, response),
  );

export const signIn = callable('signIn');
export const placeOrder = callable('placeOrder');
export const lookUpOrder = callable('lookUpOrder');
export const renameLine = callable('renameLine');
export const setRoamingEnd = callable('setRoamingEnd');
export const redeemBenefit = callable('redeemBenefit');
export const askAssistant = callable('askAssistant');

export const billPdf = http('billPdf', {
  cors: true,
  memory: '1GiB',
  concurrency: 2,
  timeoutSeconds: 120,
});
export const carrierWebhook = http('carrierWebhook', {});

export const syncFeed = onDocumentWritten(
  {
    document: 'syncRequests/{feedId}',
    memory: '1GiB',
    concurrency: 4,
    timeoutSeconds: 540,
    retry: true,
  },
  event => backend.syncFeed(event.params.feedId),
);
export const requestAllFeeds = onSchedule(
  { schedule: 'every 15 minutes', timeoutSeconds: 540 },
  () => backend.requestAllFeeds(),
);
export const sweepOrders = onSchedule(
  { schedule: 'every 1 minutes', memory: '1GiB', timeoutSeconds: 300 },
  () => backend.sweepForAMinute(),
);
