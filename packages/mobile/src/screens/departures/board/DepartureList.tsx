import { StyleSheet, View } from 'react-native';
import { List, Row, Skeleton, SkeletonGroup } from '../../../components';
import { LINE_BADGE_SIZE } from '../../../components/transit/LineBadge';
import type { Departure } from '../../../services/generated';
import { DEPARTURE_ROW_HEIGHT, DepartureRow } from './DepartureRow';

interface DepartureListProps {
  departures: Departure[];
  /** The server's time when it listed the departures. */
  boardTime: string;
}

export function DepartureList({ departures, boardTime }: DepartureListProps) {
  return (
    <List>
      {departures.map(departure => (
        <DepartureRow
          key={departure.id}
          departure={departure}
          boardTime={boardTime}
        />
      ))}
    </List>
  );
}

export function DepartureListSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <SkeletonGroup>
      <List>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="m" style={styles.row}>
            <Skeleton {...LINE_BADGE_SIZE} />
            <View style={styles.direction}>
              <Skeleton width={index % 2 === 0 ? '55%' : '40%'} height={14} />
            </View>
            <Skeleton width={52} height={16} />
          </Row>
        ))}
      </List>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { height: DEPARTURE_ROW_HEIGHT },
  direction: { flex: 1 },
});
