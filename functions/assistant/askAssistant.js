import { z } from 'zod';
import { membershipPath } from '../access/people.js';
import { requestId } from '../carrier/contract/fields.js';
import {
  cleanText,
  isoTime,
  LANGUAGES,
  questionFault,
  refuseIf,
  ROLES,
} from '../domain/index.js';
import { readRows } from '../firestore/documents.js';
import { transact } from '../firestore/transact.js';
import { messagesFor, readAnswer } from './conversation.js';
import { summarize } from './summary.js';

const MESSAGES_REMEMBERED = 6;
const CANNOT_ANSWER = {
  en: "I can't answer right now",
  'pt-BR': 'Não consigo responder agora',
};

export const askAssistant = ({ db, clock, log, model }) => ({
  roles: ROLES,
  rate: 'assistant',
  input: z.object({ requestId, text: z.string(), language: z.enum(LANGUAGES) }),

  async run({ caller, input }) {
    refuseIf(questionFault(input.text));
    const question = cleanText(input.text);
    const askedAt = clock.now();
    const thread = db.collection(
      `${membershipPath(caller.userId, caller.membershipId)}/messages`,
    );

    const [summary, latest] = await Promise.all([
      summarize(db, caller, question, askedAt),
      readRows(thread.orderBy('createdAt', 'desc').limit(MESSAGES_REMEMBERED)),
    ]);
    const history = latest.reverse().map(({ role, text }) => ({ role, text }));

    const answer = await model
      .complete(
        messagesFor({ summary, history, question, language: input.language }),
      )
      .then(text => readAnswer(text, summary))
      .catch(error => {
        // Not the message: a parser's may quote the reply.
        log.warn('Model gave no answer', { cause: error.name });
        return {
          text: CANNOT_ANSWER[input.language],
          links: [{ screen: 'NewTicket', params: {} }],
        };
      });

    // Stored together and under the request's id: no question stands unanswered, and a retry adds none.
    await transact(db, docs => {
      const answeredAt = Math.max(clock.now(), askedAt + 1);
      docs.set(`${thread.path}/question-${input.requestId}`, {
        role: 'user',
        text: question,
        links: [],
        createdAt: isoTime(askedAt),
      });
      docs.set(`${thread.path}/answer-${input.requestId}`, {
        role: 'assistant',
        ...answer,
        createdAt: isoTime(answeredAt),
      });
    });
  },
});
