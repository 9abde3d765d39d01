import express from 'express';
import { carrierRoutes } from '../carrier/carrierRoutes.js';
import { createFaults } from '../carrier/createFaults.js';
import { createNotifier } from '../carrier/createNotifier.js';
import { createWorld } from '../carrier/createWorld.js';
import { worldControls } from '../carrier/worldControls.js';
import { listen } from '../stack/listen.js';
import { createModel } from './createModel.js';

const KEYS = {
  carrierKey: 'local-carrier-key',
  webhookSecret: 'local-webhook-secret',
  modelKey: 'local-model-key',
};

function allowLocalPages(request, response, next) {
  if (/^http:\/\/(127\.0\.0\.1|localhost):\d+$/.test(request.headers.origin)) {
    response.set({
      'access-control-allow-origin': request.headers.origin,
      'access-control-allow-headers': 'content-type',
    });
  }
  next();
}

/** One local server for the carrier simulator, the stand-in model and their controls. */
export async function startStandIns({ clock, port = 0, webhookUrl }) {
  const world = createWorld(clock);
  const faults = createFaults();
  const model = createModel();
  const notify = createNotifier({
    world,
    url: webhookUrl,
    secret: KEYS.webhookSecret,
  });
  const pushes = [];
  const controls = {
    ...worldControls(world),
    ...faults.controls,
    ...model.controls,
    sendPush: message => pushes.push(message),
    takePushes: () => pushes.splice(0),
  };
  controls.addCatalog();

  const app = express()
    .use(allowLocalPages, express.json({ limit: '5mb' }))
    .use(
      '/carrier',
      carrierRoutes({
        world,
        key: KEYS.carrierKey,
        faultFor: faults.faultFor,
        onChange: notify,
      }),
    )
    .post('/model', model.handle)
    .post('/control/:name', async (request, response) => {
      response.json(
        (await controls[request.params.name](request.body)) ?? null,
      );
      notify();
    });

  let server = await listen(app, port);
  const { url } = server;
  return {
    url,
    world,
    controls,
    settings: {
      ...KEYS,
      carrierUrl: `${url}/carrier`,
      modelUrl: `${url}/model`,
      modelName: 'stand-in',
    },
    stop: () => server.close(),
    async restart() {
      await server.close();
      server = await listen(app, server.port);
    },
  };
}
