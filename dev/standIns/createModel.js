import { answerFrom } from './modelAnswers.js';

/** A chat-completions endpoint that needs no model. */
export function createModel() {
  let lastRequest = null;
  let next = null;

  return {
    handle(request, response) {
      const {
        status = 200,
        stall,
        content = answerFrom(request.body.messages),
      } = next ?? {};
      lastRequest = request.body;
      next = null;
      if (stall) {
        stall();
      } else {
        response
          .status(status)
          .json({ choices: [{ message: { role: 'assistant', content } }] });
      }
    },

    controls: {
      lastModelRequest: () => lastRequest,
      nextModelReply(reply) {
        next = reply;
      },
    },
  };
}
