import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook, radius, sizes, spacing } from '../../theme';
import { Icon } from '../content/Icon';
import { IconButton } from '../controls/IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends InputProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      <Icon icon={MagnifyingGlassIcon} size={20} color="textSecondary" />
      <Input
        role="searchbox"
        aria-label={props.placeholder}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          variant="plain"
          icon={XCircleIcon}
          weight="fill"
          color="textSecondary"
          accessibilityLabel={t('common.clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
    paddingLeft: spacing.l,
    paddingRight: spacing.xs,
    borderRadius: radius.input,
    backgroundColor: colors.surfaceMuted,
  },
}));
