import { JourneyDetailScreen } from '../../screens/plan/detail/JourneyDetailScreen';
import { Stack } from '../Stack';

export { PlanScreen as PlanTab } from '../../screens/plan/PlanScreen';

export const planScreens = (
  <Stack.Screen name="JourneyDetail" component={JourneyDetailScreen} />
);
