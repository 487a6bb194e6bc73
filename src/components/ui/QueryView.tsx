import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { describeRequestError, hasErrorCode } from '@/api/requestError';
import { useIsOnline } from '@/api/useIsOnline';
import { Button } from './Button';
import { Notice } from './Notice';
import { LoadingView, StatusView } from './StatusView';

interface QueryViewProps<Data> {
  query: UseQueryResult<Data>;
  /** Completes "Loading …" and "Could not load …", as in "your plan". */
  subject: string;
  children: (data: Data) => ReactNode;
}

function useIsOffline(error: unknown): boolean {
  return !useIsOnline() || hasErrorCode(error, 'offline');
}

/** The loading, offline or error state of a query that has no data. */
export function QueryStatus<Data>({ query, subject }: Omit<QueryViewProps<Data>, 'children'>) {
  const isOffline = useIsOffline(query.error);
  if (!query.isError) return <LoadingView label={`Loading ${subject}…`} />;
  return (
    <StatusView
      icon={isOffline ? CloudOff : CircleAlert}
      title={isOffline ? 'You are offline' : `Could not load ${subject}`}
      message={describeRequestError(query.error)}
    >
      <Button label="Try again" onPress={() => void query.refetch()} />
    </StatusView>
  );
}

/** Renders the data of `query`, with a notice above it while that data cannot be refreshed. */
export function QueryView<Data>({ query, subject, children }: QueryViewProps<Data>) {
  const isOffline = useIsOffline(query.error);
  if (query.data === undefined) return <QueryStatus query={query} subject={subject} />;
  return (
    <>
      {(isOffline || query.isError) && (
        <Notice
          severity="warning"
          icon={CloudOff}
          title={isOffline ? 'You are offline' : `Could not refresh ${subject}`}
          message={`This is ${subject} as last saved on this device.`}
        >
          <Button
            label="Try again"
            isCompact
            isBusy={query.isFetching}
            onPress={() => void query.refetch()}
          />
        </Notice>
      )}
      {children(query.data)}
    </>
  );
}

/** Shows why a request failed; renders nothing while `error` is null. */
export function RequestErrorNotice({ error, title }: { error: Error | null; title?: string }) {
  return error && <Notice severity="error" title={title} message={describeRequestError(error)} />;
}
