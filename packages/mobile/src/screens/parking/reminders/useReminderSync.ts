import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { describeSession } from '../describeSession';
import { getReminderTimeMs, isRunning } from '../sessionTime';
import { syncReminders } from './syncReminders';

/** Asks at the rider's first session. Returns true once they have answered. */
function useNotificationRequest(hasActiveSession: boolean): boolean {
  const { device, stores } = useServices();
  const hasRequested = useAppStore(
    'parking',
    state => state.hasRequestedNotifications
  );

  useEffect(() => {
    if (!hasActiveSession || hasRequested) return;
    const markRequested = () =>
      stores.parking.setState({ hasRequestedNotifications: true });
    device.notifications.requestPermission().then(markRequested, markRequested);
  }, [hasActiveSession, hasRequested, device, stores]);

  return hasRequested;
}

/** Counts returns to the foreground. Leaving it must not interrupt a sync. */
function useResumeCount(): number {
  const [resumeCount, setResumeCount] = useState(0);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') setResumeCount(count => count + 1);
    });
    return () => subscription.remove();
  }, []);

  return resumeCount;
}

/** Syncs at launch, on each change of session or language, and on return from the settings. */
export function useReminderSync(): void {
  const { t } = useTranslation();
  const { device, stores, clock } = useServices();
  const formatters = useFormatters();
  const resumeCount = useResumeCount();
  const sessions = useAppStore('parking', state => state.sessions);
  const hasRequested = useNotificationRequest(
    sessions.some(session => session.status === 'active')
  );

  useEffect(() => {
    if (!hasRequested) return;
    const nowMs = clock.getNowMs();
    const wallTimeMs = device.clock.getWallTimeMs();
    const reminders = sessions
      .filter(session => isRunning(session, nowMs))
      .map(session => ({
        id: session.id,
        title: t('parking.reminder.notificationTitle'),
        body: describeSession(t, formatters, session),
        // The phone fires by its own clock, which may be wrong.
        fireAtMs: wallTimeMs + getReminderTimeMs(session) - nowMs,
        url: `drumo://parking?sessionId=${session.id}`,
        channelName: t('parking.reminder.channel'),
      }));

    const controller = new AbortController();
    const { signal } = controller;
    void syncReminders(device.notifications, { reminders, wallTimeMs, signal })
      .catch(() => 'failed' as const)
      .then(reminderStatus => {
        if (!signal.aborted) stores.parking.setState({ reminderStatus });
      });
    return () => controller.abort();
  }, [
    sessions,
    hasRequested,
    resumeCount,
    t,
    formatters,
    device,
    stores,
    clock,
  ]);
}
