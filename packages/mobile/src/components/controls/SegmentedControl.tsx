import { View } from 'react-native';
import { createStylesHook, radius, sizes, spacing } from '../../theme';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` switches what is shown below; `radio` chooses a setting. */
  role?: 'tab' | 'radio';
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  role = 'tab',
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isTabList = role === 'tab';

  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.input,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flex: 1, minHeight: sizes.touchTarget, padding: THUMB_INSET },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.input - THUMB_INSET,
  },
  selectedThumb: {
    backgroundColor: colors.surfaceSelected,
    boxShadow: shadows.raised,
  },
}));
