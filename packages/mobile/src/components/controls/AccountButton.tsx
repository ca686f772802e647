import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/useUser';
import { createStylesHook, radius } from '../../theme';
import { Avatar } from '../content/Avatar';
import { Touchable } from './Touchable';

export function AccountButton({
  isFloating = false,
}: {
  isFloating?: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={t('common.account')}
      onPress={() => navigation.navigate('Account')}
      style={isFloating && styles.floating}
    >
      <Avatar
        name={user?.name}
        background={isFloating ? 'surfaceElevated' : 'surfaceMuted'}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ shadows }) => ({
  floating: { borderRadius: radius.pill, boxShadow: shadows.floating },
}));
