/** Every setting of the server. Secrets come from Secret Manager, the rest from `.env.<project>`. */
export const SETTINGS = {
  carrierUrl: { name: 'CARRIER_URL' },
  carrierKey: { name: 'CARRIER_KEY', secret: true },
  webhookSecret: { name: 'CARRIER_WEBHOOK_SECRET', secret: true },
  modelUrl: { name: 'MODEL_URL', optional: true },
  modelName: { name: 'MODEL_NAME', optional: true },
  modelKey: { name: 'MODEL_KEY', secret: true, optional: true },
};

export const SECRET_NAMES = Object.values(SETTINGS)
  .filter(each => each.secret)
  .map(each => each.name);

export function readSettings(env) {
  const valueOf = ({ name }) => env[name]?.trim() || undefined;
  const missing = Object.values(SETTINGS).filter(
    each => !each.optional && !valueOf(each),
  );
  if (missing.length > 0) {
    throw new Error(
      `Missing settings: ${missing.map(each => each.name).join(', ')}`,
    );
  }
  return Object.fromEntries(
    Object.entries(SETTINGS).map(([key, each]) => [key, valueOf(each)]),
  );
}
