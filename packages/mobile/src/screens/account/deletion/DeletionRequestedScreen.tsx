import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState, Screen } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import type { StackScreenProps } from '../../../navigation/params';

export function DeletionRequestedScreen({
  navigation,
  route,
}: StackScreenProps<'DeletionRequested'>) {
  const { t } = useTranslation();
  const date = useFormatters().formatLongDate(route.params.erasureAt);

  return (
    <Screen
      footer={
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      }
    >
      <EmptyState
        icon={CheckCircleIcon}
        tone="success"
        title={t('deletion.requested.title')}
        message={t('deletion.requested.message', { date })}
      />
      <Banner message={t('deletion.requested.withdrawal')} />
    </Screen>
  );
}
