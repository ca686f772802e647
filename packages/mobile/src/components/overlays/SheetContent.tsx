import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../theme';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { FooterFade } from '../layout/FooterFade';
import { Row } from '../layout/Row';

export interface SheetContentProps {
  isOpen: boolean;
  title: string;
  /** Called when the rider dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  /** Adds a back button, for a sheet with several steps. */
  onBack?: () => void;
  isDismissible?: boolean;
  /** Fills the screen and does not scroll, for a web view or a long list. */
  isFullHeight?: boolean;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

function SheetLayout({
  title,
  onClose,
  onBack,
  isDismissible,
  isFullHeight,
  footer,
  children,
}: SheetContentProps) {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors.background;
  const bottomInset = Math.max(useSafeAreaInsets().bottom, spacing.l);
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = footer ? 0 : bottomInset;
  const contentStyle = [styles.content, { paddingBottom }];

  const content = (
    <>
      <Row gap="m">
        {onBack && (
          <IconButton
            icon={CaretLeftIcon}
            accessibilityLabel={t('common.back')}
            isDisabled={!isDismissible}
            onPress={onBack}
          />
        )}
        <Text role="heading" variant="title" style={styles.fill}>
          {title}
        </Text>
        <IconButton
          icon={XIcon}
          accessibilityLabel={t('common.close')}
          isDisabled={!isDismissible}
          onPress={onClose}
        />
      </Row>
      {children}
      {/* The sheet takes its height from the content, so the footer's is added here. */}
      {Boolean(footer) && <View style={{ height: footerHeight }} />}
    </>
  );

  return (
    <View style={styles.fill}>
      {isFullHeight ? (
        <View style={[styles.fill, contentStyle]}>{content}</View>
      ) : (
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          {content}
        </BottomSheetScrollView>
      )}
      {Boolean(footer) && (
        <View
          style={[
            styles.footer,
            { backgroundColor, paddingBottom: bottomInset },
          ]}
          onLayout={({ nativeEvent }) =>
            setFooterHeight(nativeEvent.layout.height)
          }
        >
          <FooterFade />
          {footer}
        </View>
      )}
    </View>
  );
}

/** A closing sheet skips renders, so it keeps its content during the transition. */
export const SheetContent = memo(SheetLayout, (_, next) => !next.isOpen);

const styles = StyleSheet.create({
  content: { gap: spacing.m, paddingHorizontal: spacing.screen },
  fill: { flex: 1 },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.s,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
});
