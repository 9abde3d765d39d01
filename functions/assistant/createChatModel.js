const MODEL_TIMEOUT_MS = 20 * 1000;

/**
 * The model is `{complete(messages) → text}`, which throws when it has no answer.
 * This one speaks to any chat-completions endpoint.
 */
export const createChatModel = ({ settings, clock }) => ({
  async complete(messages) {
    if (!settings.modelUrl) {
      throw Object.assign(new Error(), { name: 'MODEL_URL is not set' });
    }
    const response = await fetch(settings.modelUrl, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${settings.modelKey}`,
        'content-type': 'application/json',
      },
      body: JSON.stringify({
        model: settings.modelName,
        messages,
        response_format: { type: 'json_object' },
      }),
      redirect: 'error',
      signal: clock.timeout(MODEL_TIMEOUT_MS),
    });
    const text = await response.text();
    if (!response.ok) {
      throw Object.assign(new Error(), { name: `HTTP ${response.status}` });
    }
    return JSON.parse(text).choices[0].message.content;
  },
});
