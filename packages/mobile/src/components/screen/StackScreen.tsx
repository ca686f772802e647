import { useNavigation } from '@react-navigation/native';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { HeaderBar } from './HeaderBar';
import { Screen, type ScreenProps } from './Screen';

interface StackScreenProps extends Omit<ScreenProps, 'header'> {
  title?: string;
  /** Shows a close button in place of the back button. */
  isModal?: boolean;
  headerAction?: ReactNode;
}

export function StackScreen({
  title,
  isModal = false,
  headerAction,
  ...screenProps
}: StackScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const header = (
    <HeaderBar>
      <IconButton
        icon={isModal ? XIcon : CaretLeftIcon}
        accessibilityLabel={t(isModal ? 'common.close' : 'common.back')}
        onPress={() => navigation.goBack()}
      />
      {title !== undefined && (
        <Text
          role="heading"
          variant="heading"
          align="center"
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.action}>{headerAction}</View>
    </HeaderBar>
  );
  return <Screen header={header} {...screenProps} />;
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
