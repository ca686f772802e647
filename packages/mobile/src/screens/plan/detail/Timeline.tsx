import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/useFormatters';
import type { EndpointLabel } from '../../../navigation/params/plan';
import type { Journey, JourneyLeg } from '../../../services/generated';
import { countMinutes, listBusLegs } from '../journeyFacts';
import { BusLegDetails } from './BusLegDetails';
import { BikeAction, StreetLegDetails } from './StreetLegDetails';
import { TicketAction } from './TicketAction';
import { TimelineRow } from './TimelineRow';

const MIN_SHOWN_WAIT_MINUTES = 2;

interface TimelineProps {
  journey: Journey;
  origin: EndpointLabel;
  destination: EndpointLabel;
}

export function Timeline({ journey, origin, destination }: TimelineProps) {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const [firstBusLeg] = listBusLegs(journey);

  function describeWait(leg: JourneyLeg, previousLeg?: JourneyLeg) {
    if (!previousLeg) return null;
    const waitMinutes = countMinutes(previousLeg.end, leg.start);
    if (waitMinutes < MIN_SHOWN_WAIT_MINUTES) return null;
    return t('plan.detail.wait', {
      time: formatTime(previousLeg.end),
      duration: formatDuration(waitMinutes),
    });
  }

  return (
    <View>
      {journey.legs.map((leg, index) => (
        <TimelineRow
          key={index}
          leg={leg}
          time={leg.start}
          name={leg.fromName ?? origin.name}
          caption={describeWait(leg, journey.legs[index - 1])}
        >
          {leg.mode === 'bus' ? (
            <BusLegDetails leg={leg}>
              <TicketAction
                journey={journey}
                isFirstBusLeg={leg === firstBusLeg}
              />
            </BusLegDetails>
          ) : (
            <StreetLegDetails leg={leg} />
          )}
          {leg.mode === 'bike' && (
            <BikeAction leg={leg} costMinor={journey.bikeCostMinor} />
          )}
        </TimelineRow>
      ))}
      <TimelineRow
        time={journey.arrival}
        name={destination.name}
        caption={destination.description}
      />
    </View>
  );
}
