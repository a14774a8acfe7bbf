import type { BookableDay } from '@city-gas/contract/features/visits';
import { type CalendarDate, getPeriod, getWeekday } from '@city-gas/rules/calendar';
import { weekdayNames } from '@city-gas/rules/centres';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { useFormat } from '../../i18n/use-format';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { radius, sizes, spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const COLUMN_PERCENT = 14.28;

interface Selection {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
}

function DayButton({
  day,
  isFirst,
  value,
  onChange,
}: Selection & { day: BookableDay; isFirst: boolean }) {
  const { t } = useTranslation('visits');
  const colors = useColors();
  const dateLabel = useFormat().date(day.date);
  const isFree = day.freeSlots.length > 0;
  const isSelected = isFree && day.date === value;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={
        isFree ? dateLabel : `${dateLabel}, ${t(day.isClosed ? 'time.closed' : 'time.full')}`
      }
      disabled={!isFree}
      onPress={() => onChange(day.date)}
      style={[styles.cell, isFirst && { marginLeft: `${getWeekday(day.date) * COLUMN_PERCENT}%` }]}
    >
      <View
        style={[
          styles.day,
          isFree && { backgroundColor: isSelected ? colors.text : colors.surface },
        ]}
      >
        <Text
          isBold={isFree}
          color={isSelected ? 'background' : 'text'}
          maxScale={1.5}
          style={!isFree && styles.unavailable}
        >
          {Number(day.date.slice(8))}
        </Text>
      </View>
    </Touchable>
  );
}

/** Shows every day of `days` at once, month by month, so that there is no paging to find. */
export function Calendar({ days, ...selection }: Selection & { days: BookableDay[] }) {
  const { t } = useTranslation('visits');
  const format = useFormat();
  const language = useLanguage();
  const contentWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const gridStyle = [styles.grid, contentWidth < 7 * sizes.target && styles.fullWidth];
  const periods = [...new Set(days.map((day) => getPeriod(day.date)))];
  return (
    <Column role="radiogroup" aria-label={t('time.date')}>
      {periods.map((period) => (
        <View key={period}>
          <Text isBold>{format.period(period)}</Text>
          <View aria-hidden style={gridStyle}>
            {weekdayNames[language].map((name) => (
              <Text
                key={name}
                variant="caption"
                color="textMuted"
                align="center"
                maxScale={1.1}
                style={styles.cell}
              >
                {name}
              </Text>
            ))}
          </View>
          <View style={gridStyle}>
            {days
              .filter((day) => getPeriod(day.date) === period)
              .map((day, index) => (
                <DayButton key={day.date} day={day} isFirst={index === 0} {...selection} />
              ))}
          </View>
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Extending into the gutters keeps each day 44 points wide on a 320-point screen.
  fullWidth: { marginHorizontal: spacing.tiny - spacing.gutter },
  cell: { width: `${COLUMN_PERCENT}%`, padding: 2 },
  day: {
    minHeight: sizes.target - 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.large,
  },
  unavailable: { textDecorationLine: 'line-through' },
});
