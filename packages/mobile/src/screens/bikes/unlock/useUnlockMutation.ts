import { generateIdempotencyKey } from '../../../components/payment/attemptRules';
import { useServices } from '../../../hooks/useServices';
import { startBikeRide } from '../../../services/bikes';
import type { BikeTariff } from '../../../services/generated';
import { useRideMutation } from '../ride/useRideMutation';

export interface UnlockTerms {
  stationId: string;
  /** The tariff on screen. The server refuses the unlock if its own differs. */
  tariff: BikeTariff;
}

export function useUnlockMutation({ stationId, tariff }: UnlockTerms) {
  const { api, clock } = useServices();
  return useRideMutation((bikeId: string) =>
    startBikeRide(api, generateIdempotencyKey(clock.getNowMs()), {
      bikeId,
      stationId,
      expectedTariff: tariff,
    })
  );
}
