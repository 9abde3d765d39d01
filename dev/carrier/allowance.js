import {
  cycleOf,
  isoTime,
  saoPauloDay,
  startOfSaoPauloDay,
  sumUsage,
  usageIdOf,
} from '../../functions/domain/index.js';

const USAGE_FIELD = { data: 'dataMb', voice: 'voiceMin' };

/** `{data, voice, priceCents, packages}`, where a package's amount is what it adds to this cycle. */
export const planOf = (world, companyId, lineId) =>
  world.plans.get(`${companyId}/${lineId}`);

export function publishAllowance(
  world,
  { companyId, lineId, packages, ...plan },
  fields,
) {
  const totalOf = kind =>
    plan[kind] +
    sumUsage(
      packages.filter(each => each.kind === kind).map(each => each.amount),
    );
  return world.patch(companyId, 'line', lineId, {
    ...fields,
    dataAllowanceMb: totalOf('data'),
    voiceAllowanceMin: totalOf('voice'),
  });
}

const currentUsage = (world, companyId, lineId) => {
  const { cycleStart } = world.get(companyId, 'line', lineId);
  return (
    world.get(companyId, 'usage', usageIdOf(lineId, cycleStart)) ?? {
      lineId,
      cycleStart,
      days: [],
    }
  );
};

/** The plan is used first, then the packages in the order they were bought. */
function withUsedParts(world, plan) {
  const { days } = currentUsage(world, plan.companyId, plan.lineId);
  const beyondPlan = kind =>
    Math.max(
      0,
      Math.ceil(sumUsage(days.map(day => day[USAGE_FIELD[kind]])) - plan[kind]),
    );
  const left = { data: beyondPlan('data'), voice: beyondPlan('voice') };
  return plan.packages.map(each => {
    const used = Math.min(each.amount, left[each.kind]);
    left[each.kind] -= used;
    return { ...each, used };
  });
}

function catchUpLine(world, plan) {
  const line = world.get(plan.companyId, 'line', plan.lineId);
  if (!line) {
    return;
  }
  const { resetsOn } = cycleOf(line.cycleStart);
  const resetAt = startOfSaoPauloDay(resetsOn);
  const next = Math.min(
    resetAt,
    ...plan.packages.filter(each => !each.expired).map(each => each.expiresAt),
  );
  if (next > world.clock.now()) {
    return;
  }
  const packages = withUsedParts(world, plan);
  plan.packages =
    next === resetAt
      ? packages
          .filter(each => !each.expired)
          .map(each => ({ ...each, amount: each.amount - each.used }))
      : packages.map(each =>
          each.expiresAt === next
            ? { ...each, amount: each.used, expired: true }
            : each,
        );
  publishAllowance(world, plan, next === resetAt && { cycleStart: resetsOn });
  catchUpLine(world, plan);
}

/** Applies, in order, the expiries and resets that the clock has passed. */
export const catchUp = world =>
  world.plans.forEach(plan => catchUpLine(world, plan));

export function addUsage(
  world,
  { companyId, lineId, dataMb = 0, voiceMin = 0 },
) {
  const usage = currentUsage(world, companyId, lineId);
  const date = saoPauloDay(world.clock.now());
  const today = usage.days.find(day => day.date === date) ?? {
    dataMb: 0,
    voiceMin: 0,
  };
  world.put(companyId, 'usage', usageIdOf(lineId, usage.cycleStart), {
    ...usage,
    measuredAt: isoTime(world.clock.now()),
    days: [
      ...usage.days.filter(day => day !== today),
      {
        date,
        dataMb: today.dataMb + dataMb,
        voiceMin: today.voiceMin + voiceMin,
      },
    ],
  });
}
