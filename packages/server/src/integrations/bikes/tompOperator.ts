// BikeOperator over TOMP-API 1.6: a one-stop booking, then events on its leg.
import type { Config } from '../../config/config.js';
import {
  BikeRefusalError,
  type BikeOperator,
  type Booking,
  type RideReport,
} from './BikeOperator.js';
import { sendTompRequest } from './tompClient.js';
import { bookingSchema, parseLeg, TOMP_CALLBACK_PATH } from './tompSchemas.js';

const REFUSED_BOOKING_STATES = ['REJECTED', 'RELEASED', 'EXPIRED', 'CANCELLED'];

interface LegEvent {
  event: 'SET_IN_USE' | 'FINISH' | 'CANCEL';
  time: Date;
  asset?: { id: string; stationId: string };
}

/** The states of a ride in which each event has nothing left to do. */
const RESULT_STATES: Record<LegEvent['event'], RideReport['state'][]> = {
  SET_IN_USE: ['riding', 'ended'],
  FINISH: ['ended', 'cancelled'],
  CANCEL: ['ended', 'cancelled'],
};

function getLegPath({ legId }: Booking): string {
  return `/legs/${encodeURIComponent(legId)}`;
}

export function createTompOperator(config: Config): BikeOperator {
  async function getRideReport(booking: Booking) {
    return parseLeg(await sendTompRequest(config, getLegPath(booking)));
  }

  async function sendLegEvent(booking: Booking, legEvent: LegEvent) {
    try {
      const path = `${getLegPath(booking)}/events`;
      const leg = await sendTompRequest(config, path, legEvent);
      // The contract allows the leg or 204 as the response.
      return leg ? parseLeg(leg) : await getRideReport(booking);
    } catch (error) {
      if (!(error instanceof BikeRefusalError)) throw error;
      // An operator may refuse an event because it has already taken effect.
      const report = await getRideReport(booking);
      if (RESULT_STATES[legEvent.event].includes(report.state)) return report;
      throw error;
    }
  }

  /** Returns false when the booking's state does not allow `operation`. */
  async function attemptBookingOperation(
    { bookingId }: Booking,
    operation: 'COMMIT' | 'CANCEL'
  ) {
    const path = `/bookings/${encodeURIComponent(bookingId)}/events`;
    try {
      await sendTompRequest(config, path, { operation });
      return true;
    } catch (error) {
      if (error instanceof BikeRefusalError) return false;
      throw error;
    }
  }

  return {
    async bookBike(bikeId, { stationId, lat, lon }) {
      const booking = bookingSchema.parse(
        await sendTompRequest(config, '/bookings/one-stop', {
          from: { stationId, coordinates: { lat, lng: lon } },
          useAssets: [bikeId],
          nrOfTravelers: 1,
          callbackUrl: config.PUBLIC_URL + TOMP_CALLBACK_PATH,
        })
      );
      if (REFUSED_BOOKING_STATES.includes(booking.state ?? '')) {
        throw new BikeRefusalError(
          `Booking ${booking.id} has state ${booking.state}`
        );
      }
      const leg = booking.legs?.[0];
      return {
        bookingId: booking.id,
        // A booking without `legs` has one leg with the booking's id.
        legId: leg?.id ?? booking.id,
        stationId: leg?.asset?.stationId ?? leg?.from?.stationId ?? stationId,
      };
    },

    async unlockBike(booking, time) {
      // COMMIT is refused when the operator or an earlier attempt has committed.
      await attemptBookingOperation(booking, 'COMMIT');
      return sendLegEvent(booking, { event: 'SET_IN_USE', time });
    },

    endRide: (booking, { bikeId, stationId, time }) =>
      sendLegEvent(booking, {
        event: 'FINISH',
        time,
        asset: { id: bikeId, stationId },
      }),

    async cancelRide(booking, time) {
      // Only a pending or confirmed booking can be cancelled as a whole.
      if (await attemptBookingOperation(booking, 'CANCEL')) return;
      await sendLegEvent(booking, { event: 'CANCEL', time });
    },

    getRideReport,
  };
}
