import { GuestState, StackScreen } from '../../components';

/** Stands in for a rider's screen that was open when the session expired. */
export function GuestScreen() {
  return (
    <StackScreen>
      <GuestState />
    </StackScreen>
  );
}
