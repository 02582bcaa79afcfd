import {
  addDays,
  dayEndOf,
  timelineOf,
  type LocalDate,
  type Timeline,
  type Trip,
} from '@walkday/core';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate, t as translate } from '../../i18n';
import { dayChosen, type DaySetting } from '../../store/day/daySlice';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme';
import { DayPickerSheet } from '../DayPickerSheet';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DayBar, type DayBarProps } from './DayBar';

const MAX_SCALE = 1.5;

interface DayMeterProps extends Pick<DayBarProps, 'pull'> {
  setting: DaySetting;
  today: LocalDate;
  plan?: Trip;
  /** `plan` is the previous one, and the next is on its way. */
  isPlanning: boolean;
  /** The plan if the card in hand were liked. */
  planWithCard?: Trip;
}

function summaryOf(timeline: Timeline | undefined, leftOut: number): string {
  if (!timeline?.totals.places) {
    return translate(leftOut > 0 ? 'deck.meter.nothingFits' : 'deck.meter.empty');
  }
  const { places, finish } = timeline.totals;
  const facts = { count: places, likes: places + leftOut, clock: finish.clock };
  return translate(leftOut > 0 ? 'deck.meter.partSummary' : 'deck.meter.summary', facts);
}

function nameOfDay(date: LocalDate, today: LocalDate): string {
  if (date === today) {
    return translate('deck.meter.today');
  }
  return date === addDays(today, 1) ? translate('deck.meter.tomorrow') : formatDate(date);
}

/** The day that the likes make, against sunset. Pressing it chooses the day. */
export const DayMeter = memo(function DayMeterView(props: DayMeterProps) {
  const { setting, today, plan, isPlanning, planWithCard, pull } = props;
  const { city, date, startTime } = setting;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isPicking, setPicking] = useState(false);
  const timeline = useMemo(() => plan && timelineOf(plan), [plan]);
  const ghostMinutes = useMemo(
    () => planWithCard && timelineOf(planWithCard).totals.minutes,
    [planWithCard],
  );
  const end = useMemo(() => dayEndOf(city, date), [city, date]);
  const summary = summaryOf(timeline, plan?.wontFit.length ?? 0);
  const endText = t(`deck.meter.end.${end.kind}`, { clock: end.clock });

  return (
    <>
      <Touchable
        testID="day-meter"
        aria-label={t('deck.meter.label', {
          summary,
          date: formatDate(date),
          startTime,
          end: endText,
        })}
        aria-busy={isPlanning}
        onPress={() => setPicking(true)}
        style={styles.meter}>
        <View style={styles.row}>
          <Text variant="caption" color="muted" maxScale={MAX_SCALE}>
            {startTime}
          </Text>
          <DayBar timeline={timeline} ghostMinutes={ghostMinutes} pull={pull} />
          <Icon name="weather-sunset" size={20} color="sun" />
          <Text variant="caption" color="muted" maxScale={MAX_SCALE}>
            {end.kind === 'sunset' ? endText : end.clock}
          </Text>
        </View>
        <View style={styles.row}>
          <Text variant="detail" maxScale={MAX_SCALE} style={styles.summary}>
            {summary}
          </Text>
          <View style={styles.day}>
            <Text variant="label" color="accent" maxScale={MAX_SCALE}>
              {nameOfDay(date, today)}
            </Text>
            <Icon name="chevron-down" size={18} color="accent" />
          </View>
        </View>
        {end.kind !== 'sunset' && (
          <Text variant="caption" color="muted" maxScale={MAX_SCALE}>
            {endText}
          </Text>
        )}
      </Touchable>
      {isPicking && (
        <DayPickerSheet
          city={city}
          day={{ date, startTime }}
          onChange={day => dispatch(dayChosen({ cityId: city.id, day }))}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  meter: { gap: 2, paddingHorizontal: spacing.gutter, justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  summary: { flex: 1 },
  day: { flexDirection: 'row', alignItems: 'center', marginRight: -3 },
});
