import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing, type ColorName } from '../../theme';
import { Chevron } from '../content/Chevron';
import { Icon, type IconGlyph } from '../content/Icon';
import { Text } from '../content/Text';
import { SelectionMark } from '../controls/SelectionMark';
import { Touchable } from '../controls/Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Secondary text at the right; below the title when text is large. */
  value?: string;
  icon?: IconGlyph;
  /** Replaces `icon`, for example with an IconTile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  color?: ColorName;
  onPress?: () => void;
  /** Makes the row a radio option. */
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  color,
  onPress,
  isSelected,
  isDisabled = false,
  accessibilityLabel,
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const titleColor = isDisabled ? 'textSecondary' : color;

  const content = (
    <>
      {icon ? <Icon icon={icon} color={titleColor} /> : leading}
      <View style={styles.texts}>
        <Text weight="medium" color={titleColor}>
          {title}
        </Text>
        <Caption text={subtitle} />
        {isLargeText && <Caption text={value} />}
      </View>
      {!isLargeText && <Caption text={value} />}
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      {trailing === undefined && <Indicator isSelected={isSelected} />}
    </Touchable>
  );
}

function Caption({ text }: { text?: string }) {
  if (!text) return null;
  return (
    <Text variant="caption" color="textSecondary">
      {text}
    </Text>
  );
}

function Indicator({ isSelected }: { isSelected?: boolean }) {
  if (isSelected === undefined) return <Chevron />;
  return <SelectionMark isSelected={isSelected} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingVertical: spacing.m,
  },
  texts: { flex: 1 },
});
