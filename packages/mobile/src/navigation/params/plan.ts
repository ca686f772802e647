import type { Journey } from '../../services/generated';
import type { JourneyRequest } from '../../services/journeys';

export interface EndpointLabel {
  name: string;
  description: string | null;
}

export type PlanStackParams = {
  JourneyDetail: {
    journey: Journey;
    /** The search that found `journey`. Repeating it brings live updates. */
    request: JourneyRequest;
    origin: EndpointLabel;
    destination: EndpointLabel;
  };
};
