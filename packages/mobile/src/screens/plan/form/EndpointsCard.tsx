// The From and To fields. Each opens the place search.
import { ArrowsDownUpIcon } from 'phosphor-react-native/src/icons/ArrowsDownUp';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { RadioButtonIcon } from 'phosphor-react-native/src/icons/RadioButton';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, IconButton, Text, Touchable } from '../../../components';
import { createStylesHook, sizes, spacing } from '../../../theme';
import type { EndpointField, TripForm } from '../useTripForm';

const FIELD_ICONS = {
  from: { icon: RadioButtonIcon, color: 'accent' },
  to: { icon: MapPinIcon, color: 'danger' },
} as const;

interface EndpointsCardProps {
  trip: TripForm;
  onEditField: (field: EndpointField) => void;
  /** Adds a back button and makes the card float over the map. */
  onBack?: () => void;
}

export function EndpointsCard({ onBack, ...fieldProps }: EndpointsCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card style={[styles.card, onBack && styles.floatingCard]}>
      {onBack && (
        <IconButton
          variant="plain"
          icon={CaretLeftIcon}
          accessibilityLabel={t('common.back')}
          onPress={onBack}
        />
      )}
      <View style={styles.fill}>
        <EndpointRow field="from" {...fieldProps} />
        <View style={styles.divider} />
        <EndpointRow field="to" {...fieldProps} />
      </View>
      <IconButton
        variant="plain"
        icon={ArrowsDownUpIcon}
        color="textSecondary"
        accessibilityLabel={t('plan.swap')}
        onPress={fieldProps.trip.swapEndpoints}
      />
    </Card>
  );
}

function EndpointRow({
  field,
  trip,
  onEditField,
}: EndpointsCardProps & { field: EndpointField }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = trip.labels[field];
  const text = label?.name ?? t(`plan.${field}.placeholder`);

  return (
    <Touchable
      aria-label={`${t(`plan.${field}.label`)}: ${text}`}
      onPress={() => onEditField(field)}
      style={styles.row}
    >
      <Icon {...FIELD_ICONS[field]} size={18} weight="fill" />
      <Text
        weight={label ? 'medium' : 'regular'}
        color={label ? 'textPrimary' : 'textSecondary'}
        numberOfLines={label ? 1 : undefined}
        style={styles.fill}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingRight: spacing.xs,
  },
  floatingCard: {
    paddingLeft: 0,
    backgroundColor: colors.surfaceElevated,
    boxShadow: shadows.floating,
  },
  // The border colour does not show on the dark theme's elevated surface.
  divider: { height: 1, backgroundColor: colors.textPrimary, opacity: 0.12 },
  fill: { flex: 1 },
  row: {
    minHeight: sizes.touchTarget + spacing.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingVertical: spacing.xs,
  },
}));
