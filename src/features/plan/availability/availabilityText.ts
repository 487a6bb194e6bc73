import type { LocalDate } from '@/domain/calendar';
import { EVENT_KIND_LABELS, type AvailabilityOverride } from '@/domain/plan/availability';
import { formatCount } from '@/domain/units';
import { formatDayLabel } from '../planText';
import { parseWeekdayDraft, type WeekdayDraft } from './drafts';

const TIME_OFF_TITLES = { illness: 'Off ill', travel: 'Travelling', other: 'Time off' };

export function describeWeekday({ mode, label, eventKind, minutesText }: WeekdayDraft): string {
  if (mode === 'off') return 'Off';
  const duration = `${minutesText.trim() || '—'} min`;
  return mode === 'event'
    ? `${label.trim() || EVENT_KIND_LABELS[eventKind]} · ${duration}`
    : `Up to ${duration}`;
}

export function describeWeek(drafts: WeekdayDraft[]): string {
  const dayCount = drafts.filter(({ mode }) => mode !== 'off').length;
  if (dayCount === 0) return 'Every day is off, so nothing will be planned.';
  const totalMinutes = drafts.reduce(
    (total, draft) => total + (parseWeekdayDraft(draft).data?.minutes ?? 0),
    0,
  );
  const hours = formatCount(Math.round(totalMinutes / 30) / 2, 'hour');
  return `${formatCount(dayCount, 'day')}, about ${hours} a week. Your plan uses only the time that it needs.`;
}

export function describeOverride(override: AvailabilityOverride, today: LocalDate) {
  const dateText = formatDayLabel(override.date, today);
  switch (override.kind) {
    case 'event': {
      const { label, eventKind, isPriority, minutes } = override;
      const kindText =
        isPriority && eventKind === 'race' ? 'Priority race' : EVENT_KIND_LABELS[eventKind];
      return {
        title: label || kindText,
        detail: [dateText, label && kindText, `${minutes} min`].filter(Boolean).join(' · '),
      };
    }
    case 'time_off':
      return {
        title: TIME_OFF_TITLES[override.cause],
        detail:
          override.endDate === override.date
            ? dateText
            : `${dateText} – ${formatDayLabel(override.endDate, today)}`,
      };
    case 'duration':
      return {
        title: override.minutes > 0 ? `Up to ${override.minutes} min` : 'Day off',
        detail: dateText,
      };
  }
}
