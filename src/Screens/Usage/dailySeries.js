import { addDays, daysBetween, MB_PER_GB } from '@alinha/functions/domain';

export const AXIS_STEPS = 4;

/** A value for every day from the cycle's start to the last one measured. */
export function dailySeries(days, cycleStart, field) {
  const byDate = new Map(days.map(day => [day.date, day[field]]));
  const length = Math.max(
    0,
    ...days.map(day => daysBetween(cycleStart, day.date) + 1),
  );
  return Array.from({ length }, (_, index) => {
    const date = addDays(cycleStart, index);
    return { date, value: byDate.get(date) ?? 0 };
  });
}

/** The smallest round step that lets the axis reach `peak`. For data, round in the unit shown. */
export function axisStep(peak, kind) {
  const units =
    kind === 'data'
      ? [1, MB_PER_GB, MB_PER_GB ** 2, MB_PER_GB ** 3]
      : [1, 1e3, 1e6];
  return units
    .flatMap(unit =>
      [1, 2, 3, 5, 10, 15, 20, 30, 50, 100, 150, 200, 250].map(
        step => step * unit,
      ),
    )
    .find(step => step * AXIS_STEPS >= peak);
}
