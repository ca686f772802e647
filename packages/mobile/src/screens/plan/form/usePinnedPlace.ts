import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../hooks/useServices';
import type { Coordinates, Place } from '../../../services/generated';
import { reverseGeocode } from '../../../services/geocoding';

/** Names `point`. The place is usable at once, and stays so if the lookup fails. */
export function usePinnedPlace(point: Coordinates): Place {
  const { t } = useTranslation();
  const { api } = useServices();
  const { data: nearestPlace } = useQuery({
    queryKey: ['reverse-geocoding', point],
    queryFn: () => reverseGeocode(api, point),
    staleTime: Infinity,
  });

  return {
    name: t('plan.pin.name'),
    category: 'other',
    description: `${point.lat.toFixed(5)}, ${point.lon.toFixed(5)}`,
    ...nearestPlace,
    ...point,
  };
}
