const TEXTS = {
  en: {
    title: 'Duplicate bill',
    period: 'Period',
    to: 'to',
    dueDate: 'Due date',
    total: 'Total',
    received: 'Payments received',
    balance: 'Balance',
    open: 'Open',
    overdue: 'Overdue',
    paid: 'Paid',
    paidOn: day => `This bill was paid on ${day}. There is nothing to pay.`,
    nothingOwed: 'There is nothing to pay.',
    pay: amount => `Pay ${amount} with this code`,
    charges: 'Charges by line',
    amount: 'Amount',
    account: 'Account charges',
    continued: 'continued',
    page: (number, count) => `Page ${number} of ${count}`,
  },
  'pt-BR': {
    title: 'Segunda via da fatura',
    period: 'Período',
    to: 'a',
    dueDate: 'Vencimento',
    total: 'Total',
    received: 'Pagamentos recebidos',
    balance: 'Saldo',
    open: 'Em aberto',
    overdue: 'Vencida',
    paid: 'Paga',
    paidOn: day => `Esta fatura foi paga em ${day}. Não há nada a pagar.`,
    nothingOwed: 'Não há nada a pagar.',
    pay: amount => `Pague ${amount} com este código`,
    charges: 'Cobranças por linha',
    amount: 'Valor',
    account: 'Cobranças da conta',
    continued: 'continuação',
    page: (number, count) => `Página ${number} de ${count}`,
  },
};

export function wordingIn(language) {
  const formatter = options => date =>
    new Date(date).toLocaleDateString(language, {
      timeZone: 'UTC',
      ...options,
    });
  return {
    ...TEXTS[language],
    day: formatter({ dateStyle: language === 'en' ? 'medium' : 'short' }),
    month: formatter({ month: 'long', year: 'numeric' }),
  };
}
