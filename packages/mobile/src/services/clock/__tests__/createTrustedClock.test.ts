import { createTestDevice } from '../../../../test/device/createTestDevice';
import { MINUTE_MS } from '../../../helpers/time';
import { createTrustedClock } from '../createTrustedClock';

function parseTime(time: string) {
  return Date.parse(`2027-01-11T${time}Z`);
}

function startClock(
  device = createTestDevice({ wallTimeMs: parseTime('10:00') })
) {
  const clock = createTrustedClock(device.clock, device.storage);
  const getTime = () => new Date(clock.getNowMs()).toISOString().slice(11, 19);

  function setPhoneTime(time: string, uptimeMinutes = 0) {
    device.phone.setState({
      wallTimeMs: parseTime(time),
      monotonicTimeMs: uptimeMinutes * MINUTE_MS,
    });
    clock.emitTick();
  }

  return { clock, device, getTime, setPhoneTime };
}

it("applies the server's offset to later readings", () => {
  const { clock, getTime, setPhoneTime } = startClock();
  clock.setServerTime(parseTime('08:00'));

  setPhoneTime('10:05', 5);

  expect(getTime()).toBe('08:05:00');
});

it('keeps the offset after a restart', () => {
  const { clock, device } = startClock();
  clock.setServerTime(parseTime('08:00'));
  device.phone.setState({ wallTimeMs: parseTime('10:30') });

  expect(startClock(device).getTime()).toBe('08:30:00');
});

it("keeps advancing after the phone's clock is set back", () => {
  const { getTime, setPhoneTime } = startClock();

  setPhoneTime('07:00', 2);

  expect(getTime()).toBe('10:02:00');
});

it("does not go back when the phone's clock is set back between launches", () => {
  const { device, setPhoneTime } = startClock();
  setPhoneTime('11:30', 90);
  device.phone.setState({ wallTimeMs: parseTime('10:10'), monotonicTimeMs: 0 });

  expect(startClock(device).getTime()).toBe('11:30:00');
});

it('counts sleep, during which the monotonic clock pauses', () => {
  const { getTime, setPhoneTime } = startClock();
  setPhoneTime('07:00', 2);

  setPhoneTime('07:40', 2);

  expect(getTime()).toBe('10:42:00');
});

it('undoes a forward jump at the next server response', () => {
  const { clock, getTime, setPhoneTime } = startClock();
  setPhoneTime('23:00', 1);

  clock.setServerTime(parseTime('10:01'));

  expect(getTime()).toBe('10:01:00');
});

it('ignores a server time that lags by network latency', () => {
  const { clock, getTime } = startClock();

  clock.setServerTime(parseTime('09:59:59'));

  expect(getTime()).toBe('10:00:00');
});
