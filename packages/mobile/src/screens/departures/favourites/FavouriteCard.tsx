import { useNavigation } from '@react-navigation/native';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider, Icon, Row, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeError } from '../../../i18n/describeError';
import type { Favourite } from '../../../services/favouriteStops';
import type { Coordinates } from '../../../services/generated';
import { spacing } from '../../../theme';
import { DepartureList, DepartureListSkeleton } from '../board/DepartureList';
import { useDepartureBoard, type BoardState } from '../board/useDepartureBoard';
import { StopCaption } from '../stops/StopCaption';

const DEPARTURE_COUNT = 2;

interface FavouriteCardProps {
  favourite: Favourite;
  position: Coordinates | null;
}

function Notice({ text }: { text: string }) {
  return (
    <Text variant="label" color="textSecondary" style={styles.notice}>
      {text}
    </Text>
  );
}

function NextDepartures({ query, board, departures }: BoardState) {
  const { t } = useTranslation();

  if (board && departures.length > 0) {
    return (
      <DepartureList
        departures={departures.slice(0, DEPARTURE_COUNT)}
        boardTime={board.time}
      />
    );
  }
  if (query.error) return <Notice text={describeError(t, query.error).title} />;
  if (board?.isTimetableExpired)
    return <Notice text={t('departures.board.expiredTitle')} />;
  if (board?.items.length === 0)
    return <Notice text={t('departures.board.noServiceMessage')} />;
  return <DepartureListSkeleton rowCount={DEPARTURE_COUNT} />;
}

export function FavouriteCard({ favourite, position }: FavouriteCardProps) {
  const { stopId, name } = favourite;
  const navigation = useNavigation();
  const { getLocalizedText } = useFormatters();
  const boardState = useDepartureBoard(stopId);
  const stop = boardState.board?.stop;
  const alert = boardState.board?.alerts[0];

  return (
    <Card
      onPress={() => navigation.navigate('StopDetail', { stopId, name })}
      style={styles.card}
    >
      <Row gap="m" style={styles.header}>
        <View style={styles.titles}>
          <Text weight="semibold">{stop?.name ?? name}</Text>
          {stop && <StopCaption stop={stop} position={position} />}
        </View>
        <Icon icon={StarIcon} color="favourite" weight="fill" />
      </Row>
      {alert && (
        <Row gap="xs" style={styles.alert}>
          <Icon icon={WarningIcon} size={16} color="warning" weight="fill" />
          <Text
            variant="caption"
            weight="medium"
            color="warning"
            numberOfLines={2}
            style={styles.titles}
          >
            {getLocalizedText(alert.title)}
          </Text>
        </Row>
      )}
      <Divider />
      <NextDepartures {...boardState} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: spacing.xxs },
  header: { minHeight: 64, paddingVertical: spacing.m },
  titles: { flex: 1 },
  alert: { paddingBottom: spacing.m },
  notice: { paddingVertical: spacing.l },
});
