import { foldText } from '../../functions/domain/index.js';

const shortDay = day => day.split('-').reverse().slice(0, 2).join('/');

function aboutBills({ bills }) {
  const bill = bills?.findLast(each => each.status !== 'paid');
  return bill
    ? {
        en: `The next bill to pay is ${bill.balance}, due ${shortDay(
          bill.dueDate,
        )}.`,
        pt: `A próxima fatura a pagar é de ${
          bill.balance
        }, com vencimento em ${shortDay(bill.dueDate)}.`,
        links: [{ screen: 'BillDetail', id: bill.id }],
      }
    : {
        en: 'I see no bill to pay.',
        pt: 'Não vejo nenhuma fatura a pagar.',
        links: [{ screen: 'Bills' }],
      };
}

function aboutRoaming({ lineCounts, lines }) {
  const count =
    lineCounts?.roaming ?? lines.filter(line => line.roaming).length;
  return {
    en: `Lines with roaming on: ${count}.`,
    pt: `Linhas com roaming ativo: ${count}.`,
    links: [{ screen: 'Lines' }],
  };
}

function aboutData({ role, lines: [line] }) {
  if (role === 'manager' || !line) {
    return {
      en: 'The usage overview has that.',
      pt: 'O resumo de consumo mostra isso.',
      links: [{ screen: 'UsageOverview' }],
    };
  }
  const left = Math.max(0, Math.round(line.dataAllowanceMb - line.dataUsedMb));
  return {
    en: `You have ${left} MB left, and your allowance resets on ${shortDay(
      line.resetsOn,
    )}.`,
    pt: `Você ainda tem ${left} MB, e sua franquia renova em ${shortDay(
      line.resetsOn,
    )}.`,
    links: [{ screen: 'Packages' }],
  };
}

function aboutTickets({ tickets: [ticket] }) {
  return ticket
    ? {
        en: `Your latest ticket is ${ticket.protocol}, opened on ${shortDay(
          ticket.openedOn,
        )}.`,
        pt: `Seu último chamado é o ${ticket.protocol}, aberto em ${shortDay(
          ticket.openedOn,
        )}.`,
        links: [{ screen: 'TicketDetail', id: ticket.id }],
      }
    : {
        en: 'You have no tickets.',
        pt: 'Você não tem chamados.',
        links: [{ screen: 'Support' }],
      };
}

const TOPICS = [
  [/bill|fatura/, aboutBills],
  [/roaming/, aboutRoaming],
  [/data|reset|internet|franquia/, aboutData],
  [/ticket|chamado/, aboutTickets],
  [
    /^/,
    () => ({
      en: 'I do not know that one. Support can help.',
      pt: 'Essa eu não sei. O suporte pode ajudar.',
      links: [{ screen: 'NewTicket' }],
    }),
  ],
];

/** Answers the suggested questions by keyword, from the summary it was sent. */
export function answerFrom([instructions, message]) {
  const { accountData, question } = JSON.parse(message.content);
  const [, answer] = TOPICS.find(([pattern]) =>
    pattern.test(foldText(question)),
  );
  const { en, pt, links } = answer(accountData);
  return JSON.stringify({
    text: instructions.content.includes('"pt-BR"') ? pt : en,
    links,
  });
}
