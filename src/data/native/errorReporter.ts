import type { ErrorReporter } from '@domain/ErrorReporter';
import { redactPersonalData } from '@domain/redactPersonalData';
import { captureException, init, type Breadcrumb, type ErrorEvent } from '@sentry/react-native';

/** Other categories, such as console and touch, hold text that users wrote. */
const LIFECYCLE_CATEGORIES = ['app.lifecycle', 'ui.lifecycle', 'device.event', 'network.event'];

function filterBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb | null {
  const { type, category = '', level, timestamp } = breadcrumb;
  if (type === 'http') {
    const { method, status_code, url }: Record<string, unknown> = breadcrumb.data ?? {};
    const data = { method, status_code, url: redactPersonalData(String(url)) };
    return { type, category, level, timestamp, data };
  }
  return LIFECYCLE_CATEGORIES.includes(category) ? breadcrumb : null;
}

function filterEvent(event: ErrorEvent): ErrorEvent {
  for (const exception of event.exception?.values ?? []) {
    exception.value &&= redactPersonalData(exception.value);
  }
  return {
    ...event,
    message: event.message && redactPersonalData(event.message),
    // Holds a copy of any thrown value that is not an Error.
    extra: undefined,
    // The native SDK's breadcrumbs are merged in without passing beforeBreadcrumb.
    breadcrumbs: event.breadcrumbs?.flatMap(breadcrumb => filterBreadcrumb(breadcrumb) ?? []),
  };
}

/** With a DSN, it also starts reporting unhandled errors and native crashes. */
export function createErrorReporter(sentryDsn: string | undefined): ErrorReporter {
  if (!sentryDsn) {
    return { reportError: error => console.error(error) };
  }
  init({
    dsn: sentryDsn,
    sendDefaultPii: false,
    // iOS would add full URLs to native crash reports, which do not pass beforeSend.
    enableNetworkBreadcrumbs: false,
    beforeBreadcrumb: filterBreadcrumb,
    beforeSend: filterEvent,
  });
  return { reportError: error => void captureException(error) };
}
