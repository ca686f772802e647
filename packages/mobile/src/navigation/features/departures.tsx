import { StopDetailScreen } from '../../screens/departures/StopDetailScreen';
import { Stack } from '../Stack';

export { DeparturesScreen as DeparturesTab } from '../../screens/departures/DeparturesScreen';
export { FavouriteMerger as DeparturesBackground } from '../../screens/departures/favourites/FavouriteMerger';

export const departuresScreens = (
  <Stack.Screen name="StopDetail" component={StopDetailScreen} />
);
