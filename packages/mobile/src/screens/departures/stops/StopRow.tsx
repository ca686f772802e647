import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  Chevron,
  List,
  Row,
  Skeleton,
  SkeletonGroup,
  Text,
  Touchable,
} from '../../../components';
import { LineBadge } from '../../../components/transit/LineBadge';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { Line } from '../../../services/generated';
import { spacing } from '../../../theme';
import { StopCaption } from './StopCaption';
import { useStopTexts, type StopProps } from './useStopTexts';

/** Two rows of badges on a phone of usual width. */
const MAX_BADGE_COUNT = 12;
const SKELETON_ROW_COUNT = 5;

function LineBadges({ lines }: { lines: Line[] }) {
  const shownLines =
    lines.length > MAX_BADGE_COUNT
      ? lines.slice(0, MAX_BADGE_COUNT - 1)
      : lines;
  const hiddenCount = lines.length - shownLines.length;
  return (
    <View style={styles.badges}>
      {shownLines.map(line => (
        <LineBadge key={line.name} line={line} isSmall />
      ))}
      {hiddenCount > 0 && (
        <Text
          variant="caption"
          weight="semibold"
          color="textSecondary"
          style={styles.hiddenCount}
        >
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

export function StopRow({ stop, position }: StopProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { direction, distance } = useStopTexts({ stop, position });
  const lines = t('departures.stop.lines', {
    count: stop.lines.length,
    names: stop.lines.map(line => line.name).join(', '),
  });

  function openStop() {
    Keyboard.dismiss();
    navigation.navigate('StopDetail', { stopId: stop.id, name: stop.name });
  }

  return (
    <Touchable
      aria-label={[stop.name, direction, distance, lines]
        .filter(Boolean)
        .join(', ')}
      onPress={openStop}
    >
      <Row>
        <View style={styles.details}>
          <View style={styles.title}>
            <Text weight="semibold" style={styles.name}>
              {stop.name}
            </Text>
            <StopCaption stop={stop} position={isLargeText ? position : null} />
          </View>
          <LineBadges lines={stop.lines} />
        </View>
        {!isLargeText && (
          <Text variant="caption" color="textSecondary" isTabular>
            {distance}
          </Text>
        )}
        <Chevron />
      </Row>
    </Touchable>
  );
}

export function StopRowsSkeleton() {
  return (
    <SkeletonGroup>
      <List>
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <Row key={index}>
            <View style={styles.details}>
              <Skeleton width={index % 2 === 0 ? '70%' : '55%'} height={22} />
              <Skeleton width="40%" height={26} />
            </View>
            <Skeleton width={48} height={14} />
          </Row>
        ))}
      </List>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  details: { flex: 1, gap: 6, paddingVertical: spacing.m },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  name: { flexShrink: 1 },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  hiddenCount: { paddingHorizontal: spacing.xs },
});
