import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row } from '../../../components';
import { createStylesHook, radius } from '../../../theme';

interface PageControlProps {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
}

/** Page dots, with buttons for riders who cannot swipe. */
export function PageControl({
  pageIndex,
  pageCount,
  onChange,
}: PageControlProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom;

  return (
    <Row style={[styles.control, { marginBottom }]}>
      <IconButton
        variant="plain"
        icon={CaretLeftIcon}
        accessibilityLabel={t('tickets.view.previous')}
        isDisabled={pageIndex <= 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex && styles.currentDot]}
        />
      ))}
      <IconButton
        variant="plain"
        icon={CaretRightIcon}
        accessibilityLabel={t('tickets.view.next')}
        isDisabled={pageIndex >= pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  control: { justifyContent: 'center' },
  dot: {
    width: 7,
    height: 7,
    borderRadius: radius.pill,
    opacity: 0.35,
    backgroundColor: colors.textSecondary,
  },
  currentDot: { width: 20, opacity: 1, backgroundColor: colors.accent },
}));
