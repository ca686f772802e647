import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: TextFieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? EyeSlashIcon : EyeIcon}
          color="textSecondary"
          accessibilityLabel={t(
            isVisible ? 'common.hidePassword' : 'common.showPassword'
          )}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
