import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { RequestErrorNotice } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/calendar';
import { EXPORT_PROVIDER_NAMES, exportEndpoints } from '@/domain/contract/exports';
import { useServices } from '@/services/services';
import { useEndpointQuery } from '@/services/useEndpoint';
import { useToday } from '@/services/useToday';
import { DateStepper } from './DateStepper';
import { sendToCalendar, type ExportSubject } from './exportRequests';
import { ProviderRow, type ProviderStatus } from './ProviderRow';

interface CalendarRowProps extends ProviderStatus {
  subject: ExportSubject;
  date: LocalDate;
  onError: () => unknown;
}

function CalendarRow({ providerId, isConnected, subject, date, onError }: CalendarRowProps) {
  const { api } = useServices();
  const {
    mutate,
    isPending,
    data: confirmation,
    error,
  } = useMutation({
    mutationFn: () => sendToCalendar(api, providerId, subject, date),
    onError,
  });
  return (
    <>
      <ProviderRow providerId={providerId} isConnected={isConnected}>
        <Button
          label="Send"
          aria-label={`Send to ${EXPORT_PROVIDER_NAMES[providerId]}`}
          isCompact
          isBusy={isPending}
          onPress={() => mutate()}
        />
      </ProviderRow>
      {confirmation !== undefined && <Notice message={confirmation} />}
      <RequestErrorNotice error={error} />
    </>
  );
}

interface CalendarSectionProps {
  subject: ExportSubject;
  plannedDate?: LocalDate;
}

export function CalendarSection({ subject, plannedDate }: CalendarSectionProps) {
  const today = useToday();
  const [date, setDate] = useState(plannedDate && plannedDate > today ? plannedDate : today);
  const {
    data: providers,
    error,
    refetch,
  } = useEndpointQuery(exportEndpoints.listExportProviders, {});
  if (providers?.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="overline" headingLevel={3}>
        Send to a calendar
      </Text>
      {'workout' in subject ? (
        <DateStepper date={date} today={today} onChange={setDate} />
      ) : (
        <Text variant="detail">If your plan changes, send it again to update the calendar.</Text>
      )}
      {providers?.map((provider) => (
        // A refusal can mean that the provider has ended the connection.
        <CalendarRow
          key={provider.providerId}
          {...provider}
          subject={subject}
          date={date}
          onError={() => void refetch()}
        />
      ))}
      {!providers &&
        (error ? (
          <RequestErrorNotice error={error} />
        ) : (
          <Text variant="detail">Loading your calendars…</Text>
        ))}
    </Column>
  );
}
