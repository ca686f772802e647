import { useNavigation } from '@react-navigation/native';
import { CheckSquareIcon } from 'phosphor-react-native/src/icons/CheckSquare';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { SquareIcon } from 'phosphor-react-native/src/icons/Square';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, ListCard, ListRow, Text, Touchable } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';

interface TermsCheckboxProps {
  isChecked: boolean;
  error?: string;
  onChange: (isChecked: boolean) => void;
}

export function TermsCheckbox({
  isChecked,
  error,
  onChange,
}: TermsCheckboxProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(error);

  const box = isChecked ? (
    <Icon icon={CheckSquareIcon} size={26} color="accent" weight="fill" />
  ) : (
    <Icon
      icon={SquareIcon}
      size={26}
      color={error ? 'danger' : 'textSecondary'}
    />
  );

  return (
    <View style={styles.field}>
      <ListCard>
        <Touchable
          role="checkbox"
          aria-checked={isChecked}
          onPress={() => onChange(!isChecked)}
        >
          <ListRow leading={box} title={t('auth.signUp.acceptTerms')} />
        </Touchable>
        <ListRow
          leading={
            <Icon icon={FileTextIcon} size={26} color="accent" weight="light" />
          }
          color="accent"
          title={t('auth.signUp.readTerms')}
          onPress={() => navigation.navigate('Legal')}
        />
      </ListCard>
      {error !== undefined && (
        <Text variant="caption" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.s } });
