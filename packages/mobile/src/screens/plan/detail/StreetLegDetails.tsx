// A walk or a bike ride, with its street-by-street steps.
import { ArrowBendUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowBendUpLeft';
import { ArrowBendUpRightIcon } from 'phosphor-react-native/src/icons/ArrowBendUpRight';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Text } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useOpenTab } from '../../../hooks/useOpenTab';
import type { BikeLeg, Maneuver, WalkLeg } from '../../../services/generated';
import { spacing } from '../../../theme';
import { getLegMinutes } from '../journeyFacts';
import { MODE_ICONS } from '../travelModes';
import { Disclosure } from './Disclosure';

function getManeuverIcon(maneuver: Maneuver) {
  if (maneuver.endsWith('left')) return ArrowBendUpLeftIcon;
  return maneuver.endsWith('right') ? ArrowBendUpRightIcon : ArrowUpIcon;
}

export function StreetLegDetails({ leg }: { leg: WalkLeg | BikeLeg }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();

  const rows = leg.steps.map(step => ({
    icon: getManeuverIcon(step.maneuver),
    text: t(`plan.steps.${step.maneuver}`, {
      heading: t(`plan.headings.${step.heading}`),
      way: step.streetName ?? t(`plan.ways.${step.wayKind}`),
    }),
    value: formatDistance(step.distanceMetres),
  }));

  return (
    <>
      <Disclosure
        icon={MODE_ICONS[leg.mode]}
        summary={t(`plan.detail.${leg.mode}`, {
          duration: formatDuration(getLegMinutes(leg)),
          distance: formatDistance(leg.distanceMetres),
        })}
        rows={rows}
      />
      {leg.isEstimated && (
        <Text variant="caption" color="warning" style={styles.footer}>
          {t('plan.detail.estimated')}
        </Text>
      )}
    </>
  );
}

export function BikeAction({
  leg,
  costMinor,
}: {
  leg: BikeLeg;
  costMinor: number | null;
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const openTab = useOpenTab();

  const facts = [
    t('plan.detail.bikes', { count: leg.bikesAvailable }),
    t('plan.detail.docks', { count: leg.docksAvailable }),
    costMinor !== null &&
      t('plan.detail.bikeCost', { price: formatMoney(costMinor) }),
  ];

  return (
    <View style={styles.footer}>
      <Text variant="caption" color="textSecondary">
        {facts.filter(Boolean).join('\n')}
      </Text>
      <Button
        isCompact
        variant="soft"
        icon={MODE_ICONS.bike}
        label={t('plan.detail.findBike')}
        onPress={() => openTab('Bikes', { stationId: leg.fromStationId })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginBottom: spacing.l },
  button: { marginTop: spacing.m },
});
