import { createStylesHook, radius, sizes, type ColorName } from '../../theme';
import { Icon, type IconGlyph, type IconWeight } from '../content/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconGlyph;
  accessibilityLabel: string;
  onPress: () => void;
  /** `floating` is for buttons over the map. */
  variant?: 'muted' | 'plain' | 'floating';
  color?: ColorName;
  weight?: IconWeight;
  isDisabled?: boolean;
}

export function IconButton({
  accessibilityLabel,
  onPress,
  variant = 'muted',
  isDisabled = false,
  ...iconProps
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.plain, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon {...iconProps} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  plain: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  muted: { backgroundColor: colors.surfaceMuted },
  floating: {
    backgroundColor: colors.surfaceElevated,
    boxShadow: shadows.floating,
  },
  disabled: { opacity: 0.35 },
}));
