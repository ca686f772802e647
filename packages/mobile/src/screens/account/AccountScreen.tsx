import { DatabaseIcon } from 'phosphor-react-native/src/icons/Database';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Section, StackScreen } from '../../components';
import { useUser } from '../../hooks/useUser';
import type { StackScreenProps } from '../../navigation/params';
import { PreferencesSection } from './preferences/PreferencesSection';
import { GuestCard, ProfileCard } from './ProfileCard';
import { SignOutButton } from './SignOutButton';
import { WalletSection } from './WalletSection';

export function AccountScreen({ navigation }: StackScreenProps<'Account'>) {
  const { t } = useTranslation();
  const user = useUser();

  return (
    <StackScreen title={t('common.account')}>
      {user ? <ProfileCard user={user} /> : <GuestCard />}
      {user && <WalletSection />}
      <PreferencesSection />
      <Section title={t('account.sections.privacy')}>
        <ListCard>
          <ListRow
            icon={ShieldCheckIcon}
            title={t('legal.title')}
            onPress={() => navigation.navigate('Legal')}
          />
          <ListRow
            icon={DatabaseIcon}
            title={t('legal.attribution.title')}
            onPress={() => navigation.navigate('Attribution')}
          />
          {user && (
            <ListRow
              icon={TrashIcon}
              color="danger"
              title={t('deletion.title')}
              onPress={() => navigation.navigate('DeleteData')}
            />
          )}
        </ListCard>
      </Section>
      {user && <SignOutButton />}
    </StackScreen>
  );
}
