import { FUNCTIONS_REGION } from '../functions/domain/platform.js';

// A "demo-" project can reach nothing but emulators.
export const PROJECT_ID = 'demo-alinha';

export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  standIns: 8091,
  preview: 8090,
};

export const localSettings = (host, ports) => ({
  apiKey: 'local-api-key',
  projectId: PROJECT_ID,
  functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
  standInsUrl: `http://${host}:${ports.standIns}`,
  host,
  ports,
});
