import { askAssistant } from './askAssistant.js';
import { createChatModel } from './createChatModel.js';

export const assistant = tools => ({
  endpoints: {
    askAssistant: askAssistant({ ...tools, model: createChatModel(tools) }),
  },
});
