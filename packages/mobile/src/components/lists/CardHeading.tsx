import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { sizes, spacing } from '../../theme';
import { Text } from '../content/Text';
import { Row } from '../layout/Row';

interface CardHeadingProps {
  /** Decorative: a narrow screen leaves it out. */
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** At the end of the title's line. */
  value?: ReactNode;
  /** At the right; below the subtitle when text is large. */
  trailing?: ReactNode;
}

export function CardHeading({
  leading,
  title,
  subtitle,
  value,
  trailing,
}: CardHeadingProps) {
  const isNarrow = useIsNarrowScreen();
  const isLargeText = useIsLargeText();

  return (
    <Row gap="m" style={styles.heading}>
      {!isNarrow && leading}
      <View style={styles.texts}>
        <Row isSpread style={styles.titleRow}>
          <Text weight="semibold" style={styles.title}>
            {title}
          </Text>
          {value}
        </Row>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
        {isLargeText && trailing !== undefined && (
          <Row style={styles.below}>{trailing}</Row>
        )}
      </View>
      {!isLargeText && trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget },
  texts: { flex: 1 },
  titleRow: { alignItems: 'flex-start' },
  title: { flexGrow: 1, flexBasis: '55%' },
  below: { marginTop: spacing.xs },
});
