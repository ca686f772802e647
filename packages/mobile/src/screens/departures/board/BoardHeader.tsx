import { StyleSheet, View } from 'react-native';
import { LargeTitle, Skeleton, SkeletonGroup } from '../../../components';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { DepartureBoard } from '../../../services/generated';
import { spacing } from '../../../theme';
import { StopCaption } from '../stops/StopCaption';
import { useRiderPosition } from '../stops/useRiderPosition';
import { BoardAge } from './BoardAge';

export function BoardHeader({ board }: { board: DepartureBoard }) {
  const { position } = useRiderPosition();
  const isLargeText = useIsLargeText();
  const hasTimes = useIsOnline() && board.items.length > 0;

  return (
    <View style={styles.header}>
      <LargeTitle title={board.stop.name} />
      <View style={!isLargeText && styles.captions}>
        <StopCaption stop={board.stop} position={position} />
        {hasTimes && (
          <View style={!isLargeText && styles.age}>
            <BoardAge boardTime={board.time} />
          </View>
        )}
      </View>
    </View>
  );
}

interface PendingBoardHeaderProps {
  name?: string;
  isLoading: boolean;
}

export function PendingBoardHeader({
  name,
  isLoading,
}: PendingBoardHeaderProps) {
  return (
    <View style={styles.header}>
      {name !== undefined && <LargeTitle title={name} />}
      {isLoading && (
        <SkeletonGroup>
          {name === undefined && <Skeleton width="65%" height={30} />}
          <Skeleton width="45%" height={18} />
        </SkeletonGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  captions: { flexDirection: 'row', justifyContent: 'space-between' },
  // A constant width keeps the caption from wrapping anew as the seconds count up.
  age: { minWidth: 140, alignItems: 'flex-end' },
});
