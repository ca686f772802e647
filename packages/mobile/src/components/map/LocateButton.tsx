import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';

export function LocateButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      variant="floating"
      icon={NavigationArrowIcon}
      weight="fill"
      color="accent"
      accessibilityLabel={t('plan.map.locate')}
      onPress={onPress}
    />
  );
}
