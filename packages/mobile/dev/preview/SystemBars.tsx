import { useCurrentTime } from './useCurrentTime';

const CLOCK_FORMAT = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short' });

/** Draws the status bar and the home indicator over the safe-area insets. */
export function SystemBars({
  insets,
}: {
  insets: { top: number; bottom: number };
}) {
  const timeMs = useCurrentTime();
  const hasNotch = insets.bottom > 0;
  return (
    <div className="system-bars" data-notch={hasNotch} aria-hidden>
      <div
        className="status-bar"
        style={{ height: insets.top }}
        data-time={CLOCK_FORMAT.format(timeMs)}
      >
        <svg width="52" height="13" viewBox="0 0 52 13" fill="currentColor">
          <rect x="0" y="8" width="3" height="4" rx="1" />
          <rect x="5" y="6" width="3" height="6" rx="1" />
          <rect x="10" y="3.5" width="3" height="8.5" rx="1" />
          <rect x="15" y="1" width="3" height="11" rx="1" />
          <rect x="26" y="0.5" width="23" height="12" rx="4" opacity="0.3" />
          <rect x="27.5" y="2" width="16" height="9" rx="2.5" />
          <rect x="50" y="4.5" width="1.5" height="4" rx="0.75" opacity="0.4" />
        </svg>
      </div>
      {hasNotch && <div className="home-indicator" />}
    </div>
  );
}
