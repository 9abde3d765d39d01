import {
  addDays,
  companyCycleStart,
  isoTime,
  MB_PER_GB,
  saoPauloDay,
  sumUsage,
  usageIdOf,
} from '../../functions/domain/index.js';
import { randomIccid, randomMobile } from './identifiers.js';

const FIRST_NAMES =
  'André Beatriz Bruno Camila Débora Diego Fábio Fernanda Gustavo Helena Igor Júlia Letícia Lucas Márcio Natália Otávio Patrícia Renato Sérgio Tânia Vinícius'.split(
    ' ',
  );
const SURNAMES =
  'Almeida Barbosa Brandão Cardoso Costa Ferreira Gomes Gonçalves Lima Magalhães Martins Nogueira Oliveira Pereira Ribeiro Santos Simões Teixeira'.split(
    ' ',
  );

const PLANS = [
  { name: 'Empresa 10 GB', data: 10 * MB_PER_GB, voice: 500, priceCents: 5990 },
  {
    name: 'Empresa 20 GB',
    data: 20 * MB_PER_GB,
    voice: 1000,
    priceCents: 8990,
  },
  {
    name: 'Empresa 50 GB',
    data: 50 * MB_PER_GB,
    voice: 2000,
    priceCents: 13990,
  },
];

// Every company starts with one line in each state, so there is always something to try.
const FIRST_LINES = [
  { holderLabel: 'Ana Souza', usedShare: 0.85 },
  { holderLabel: 'Rafael Moreira' },
  { holderLabel: 'João Conceição' },
  { holderLabel: 'Plantão da frota', status: 'suspended' },
  { holderLabel: 'Antiga recepção', status: 'cancelled' },
  { holderLabel: 'Cláudia Araújo', roamingEnabled: true },
].map(line => ({
  plan: PLANS[0],
  status: 'active',
  roamingEnabled: false,
  ...line,
}));

const randomLine = random => ({
  plan: random.pick(PLANS),
  holderLabel: `${random.pick(FIRST_NAMES)} ${random.pick(SURNAMES)}`,
  status: random.chance(0.06) ? 'suspended' : 'active',
  roamingEnabled: random.chance(0.08),
});

function addUsageHistory(
  world,
  { companyId, lineId, plan, usedShare, billingCycleDay, usageDays, random },
) {
  const measuredAt = world.clock.now();
  const appetite = 0.2 + random.next() * 0.7;
  const cycles = new Map();
  for (let ago = usageDays - 1; ago >= 0; ago--) {
    const date = addDays(saoPauloDay(measuredAt), -ago);
    const share = (appetite * (0.4 + random.next() * 1.2)) / 30;
    const start = companyCycleStart(date, billingCycleDay);
    cycles.set(start, [
      ...(cycles.get(start) ?? []),
      {
        date,
        dataMb: Math.round(plan.data * share),
        voiceMin: Math.round(plan.voice * share),
      },
    ]);
  }
  for (const [cycleStart, days] of cycles) {
    const scale = usedShare
      ? (usedShare * plan.data) / sumUsage(days.map(day => day.dataMb))
      : 1;
    world.put(companyId, 'usage', usageIdOf(lineId, cycleStart), {
      lineId,
      cycleStart,
      measuredAt: isoTime(measuredAt),
      days: days.map(day => ({
        ...day,
        dataMb: Math.ceil(day.dataMb * scale),
      })),
    });
  }
}

export function addLines(world, { lineCount, ...company }) {
  const { companyId, billingCycleDay, random } = company;
  const cycleStart = companyCycleStart(
    saoPauloDay(world.clock.now()),
    billingCycleDay,
  );
  const numbers = new Set();
  while (numbers.size < lineCount) {
    numbers.add(randomMobile(random));
  }

  [...numbers].forEach((msisdn, index) => {
    const lineId = `line-${index + 1}`;
    const { plan, usedShare, ...line } =
      FIRST_LINES[index] ?? randomLine(random);
    world.plans.set(`${companyId}/${lineId}`, {
      ...plan,
      companyId,
      lineId,
      packages: [],
    });
    world.put(companyId, 'line', lineId, {
      ...line,
      msisdn,
      cycleStart,
      planName: plan.name,
      iccid: randomIccid(random),
      dataAllowanceMb: plan.data,
      voiceAllowanceMin: plan.voice,
    });
    if (line.status === 'active') {
      addUsageHistory(world, { ...company, lineId, plan, usedShare });
    }
  });
}
