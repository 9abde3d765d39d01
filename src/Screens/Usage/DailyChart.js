import { sumUsage } from '@alinha/functions/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
// The package's root pulls in charts that need a gradient library.
import { LineChart } from 'react-native-gifted-charts/dist/LineChart';
import { Card } from '../../Components/Card';
import { Column, Row } from '../../Components/Layout';
import { Caption, Heading, Text } from '../../Components/Text';
import { useHasLargeText } from '../../Hooks/usePhone';
import { useWords } from '../../Hooks/useWords';
import { colors, typography } from '../../theme';
import { AXIS_STEPS, axisStep, dailySeries } from './dailySeries';

const HEIGHT = 150;
const AXIS_WIDTH = 58;
// The axis keeps its size when the text is large; the sentence under the chart grows.
const AXIS_LABEL = { ...typography.caption, color: colors.secondary };
const EDGE = 8;
const FIELDS = { data: 'dataMb', voice: 'voiceMin' };

function Plot({ series, peak, kind, width }) {
  const { format } = useWords();
  const step = axisStep(peak, kind);
  const isOneDay = series.length === 1;
  const plotWidth = width - AXIS_WIDTH;
  const hasRoomForMiddle = !useHasLargeText() && series.length > 8;
  const middle = hasRoomForMiddle
    ? [series[Math.floor((series.length - 1) / 2)]]
    : [];
  const labelled = new Set([series[0], ...middle, series[series.length - 1]]);

  return (
    <>
      <LineChart
        areaChart
        disableScroll
        data={series.map(({ value }) => ({ value }))}
        height={HEIGHT}
        width={plotWidth}
        spacing={isOneDay ? EDGE : (plotWidth - 2 * EDGE) / (series.length - 1)}
        initialSpacing={isOneDay ? plotWidth / 2 : EDGE}
        endSpacing={0}
        maxValue={step * AXIS_STEPS}
        noOfSections={AXIS_STEPS}
        yAxisLabelTexts={Array.from({ length: AXIS_STEPS + 1 }, (_, index) =>
          index === 0 ? '0' : format[kind](step * index),
        )}
        yAxisLabelWidth={AXIS_WIDTH}
        yAxisTextStyle={AXIS_LABEL}
        allowFontScaling={false}
        yAxisThickness={0}
        xAxisLabelsHeight={0}
        xAxisColor={colors.outline}
        rulesType="solid"
        rulesColor={colors.track}
        color={colors.primary}
        dataPointsColor={colors.primary}
        dataPointsRadius={isOneDay ? 6 : 2}
        startFillColor={colors.primary}
        endFillColor={colors.primary}
        startOpacity={0.25}
        endOpacity={0.03}
      />
      <Row spread style={[styles.dates, isOneDay && styles.oneDate]}>
        {[...labelled].map(({ date }) => (
          <Caption key={date}>{format.shortDay(date)}</Caption>
        ))}
      </Row>
    </>
  );
}

export function DailyChart({ title, kind, days, cycle }) {
  const { t, format } = useWords();
  const [width, setWidth] = useState(0);
  const series = dailySeries(days, cycle.start, FIELDS[kind]);
  const total = sumUsage(series.map(day => day.value));
  const peak = series.reduce(
    (highest, day) => (day.value > highest.value ? day : highest),
    { value: 0 },
  );
  const range = t('common.range', {
    from: format.shortDay(cycle.start),
    to: format.shortDay(cycle.end),
  });
  const summary =
    total > 0 &&
    t('usage.chartSummary', {
      average: format[kind](total / series.length),
      peak: format[kind](peak.value),
      day: format.shortDay(peak.date),
    });

  return (
    <Card gap="sm">
      <Column>
        <Heading>{title}</Heading>
        <Caption>{t('usage.cycle', { range })}</Caption>
        <Text variant="title">{format[kind](total)}</Text>
      </Column>
      {summary && (
        <View
          accessible
          role="img"
          aria-label={`${title}. ${summary}`}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.plot}
        >
          {width > 0 && (
            <Plot series={series} peak={peak.value} kind={kind} width={width} />
          )}
        </View>
      )}
      <Text color="secondary">{summary || t('usage.none')}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: { minHeight: HEIGHT + 40, overflow: 'hidden' },
  dates: { marginLeft: AXIS_WIDTH },
  oneDate: { justifyContent: 'center' },
});
