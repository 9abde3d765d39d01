import { addDays, addMonths, daysBetween } from '@alinha/functions/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../Hooks/useWords';
import { colors, radius, spacing } from '../theme';
import { capitalize } from '../Utils/createFormat';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

/** The month's weeks from Sunday, with the neighbouring months' days that fill them. */
function weeksOf(month) {
  const firstDay = `${month}-01`;
  const sunday = addDays(firstDay, -new Date(firstDay).getUTCDay());
  const length = Math.ceil(
    daysBetween(sunday, `${addMonths(month, 1)}-01`) / 7,
  );
  return Array.from({ length }, (_, week) =>
    [0, 1, 2, 3, 4, 5, 6].map(day => addDays(sunday, week * 7 + day)),
  );
}

/** The app's own, because the platforms' pickers cannot rule out single days. */
export function Calendar({
  first,
  last,
  isAllowed = () => true,
  value,
  onChange,
}) {
  const { t, format } = useWords();
  const [month, setMonth] = useState(
    (value > first ? value : first).slice(0, 7),
  );
  const weeks = weeksOf(month);

  return (
    <View style={styles.calendar}>
      <Row aria-live="polite">
        <IconButton
          icon="chevron-left"
          label={t('calendar.previous')}
          disabled={first.startsWith(month)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="label" centered fill>
          {capitalize(format.month(month))}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('calendar.next')}
          disabled={last.startsWith(month)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <View aria-hidden style={styles.week}>
        {weeks[0].map(day => (
          <Caption key={day} centered fill>
            {format.weekdayInitial(day)}
          </Caption>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(day => {
            const isOpen = day >= first && day <= last && isAllowed(day);
            return day.startsWith(month) ? (
              <Touchable
                key={day}
                role="radio"
                aria-label={format.dayWithWeekday(day)}
                aria-checked={day === value}
                disabled={!isOpen}
                onPress={() => onChange(day)}
                style={[styles.day, day === value && styles.chosen]}
              >
                <Text
                  variant={isOpen ? 'label' : 'body'}
                  color={day === value ? 'inverse' : 'text'}
                  centered
                >
                  {Number(day.slice(8))}
                </Text>
              </Touchable>
            ) : (
              <View key={day} style={styles.day} />
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven targets of 44 need nearly all of a 320-point sheet.
  calendar: { marginHorizontal: spacing.xs - spacing.lg },
  week: { flexDirection: 'row' },
  day: { flex: 1, borderRadius: radius.control },
  chosen: { backgroundColor: colors.primary },
});
