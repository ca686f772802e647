import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Badge,
  Button,
  Card,
  Chevron,
  Row,
  Text,
} from '../../components';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { User } from '../../services/generated';
import { spacing } from '../../theme';

interface IdentityProps {
  name?: string;
  title: string;
  children: ReactNode;
}

export function ProfileCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card onPress={() => navigation.navigate('Profile')}>
      <Row gap="m">
        <Identity name={user.name} title={user.name}>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {user.email}
          </Text>
          {!user.isEmailConfirmed && (
            <View style={styles.badge}>
              <Badge tone="warning" label={t('account.email.unconfirmed')} />
            </View>
          )}
        </Identity>
        <Chevron />
      </Row>
    </Card>
  );
}

export function GuestCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card style={styles.guestCard}>
      <Row gap="m">
        <Identity title={t('account.guest.title')}>
          <Text variant="caption" color="textSecondary">
            {t('account.guest.message')}
          </Text>
        </Identity>
      </Row>
      <Button
        label={t('common.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Card>
  );
}

function Identity({ name, title, children }: IdentityProps) {
  const isLargeText = useIsLargeText();
  return (
    <>
      {!isLargeText && (
        <Avatar name={name} size={56} color="accent" background="accentSoft" />
      )}
      <View style={styles.texts}>
        <Text variant="title">{title}</Text>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  guestCard: { gap: spacing.l },
  texts: { flex: 1 },
  badge: { alignItems: 'flex-start', marginTop: spacing.xs },
});
