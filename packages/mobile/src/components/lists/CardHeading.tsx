import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { sizes, spacing } from '../../theme';
import { Text } from '../content/Text';
import { Row } from '../layout/Row';

/** The width, in points at the default text size, that three columns need. */
const MIN_THREE_COLUMN_WIDTH = 350;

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
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();

  return (
    <Row gap="m" style={styles.heading}>
      {width / fontScale >= MIN_THREE_COLUMN_WIDTH && leading}
      <View style={styles.texts}>
        <Row isSpread>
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
  title: { flexGrow: 1, flexBasis: '55%' },
  below: { marginTop: spacing.xs },
});
