// A journey at a glance: one symbol per leg.
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { Fragment } from 'react';
import { Icon, Row, Text } from '../../../components';
import { LineBadge } from '../../../components/transit/LineBadge';
import type { JourneyLeg } from '../../../services/generated';
import { createStylesHook, radius, spacing } from '../../../theme';
import { getLegMinutes } from '../journeyFacts';
import { MODE_ICONS } from '../travelModes';

export function LegStrip({ legs }: { legs: JourneyLeg[] }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.strip}>
      {legs.map((leg, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Icon icon={CaretRightIcon} size={12} color="textSecondary" />
          )}
          <LegSymbol leg={leg} />
        </Fragment>
      ))}
    </Row>
  );
}

function LegSymbol({ leg }: { leg: JourneyLeg }) {
  const styles = useStyles();
  if (leg.mode === 'bus') return <LineBadge line={leg.line} isSmall hasIcon />;

  const isBike = leg.mode === 'bike';
  const color = isBike ? 'success' : 'textSecondary';
  return (
    <Row gap={isBike ? 'xs' : 'xxs'} style={isBike && styles.bikeBadge}>
      <Icon
        icon={MODE_ICONS[leg.mode]}
        size={18}
        color={color}
        weight={isBike ? 'bold' : 'regular'}
      />
      <Text
        variant="label"
        weight={isBike ? 'bold' : 'regular'}
        color={color}
        isTabular
      >
        {getLegMinutes(leg)}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: { flexShrink: 1, flexWrap: 'wrap', minHeight: 28, rowGap: spacing.xs },
  bikeBadge: {
    paddingHorizontal: spacing.s,
    paddingVertical: 3,
    borderRadius: radius.badge,
    backgroundColor: colors.successSoft,
  },
}));
