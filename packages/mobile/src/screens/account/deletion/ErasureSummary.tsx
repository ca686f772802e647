import { CarProfileIcon } from 'phosphor-react-native/src/icons/CarProfile';
import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Section, Text, type IconGlyph } from '../../../components';

export function ErasureSummary() {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('deletion.cleared.title')}>
        <SummaryItem icon={MapPinIcon} text={t('deletion.cleared.phoneData')} />
      </Section>
      <Section title={t('deletion.erased.title')}>
        <SummaryItem icon={UserIcon} text={t('deletion.erased.profile')} />
        <SummaryItem
          icon={CarProfileIcon}
          text={t('deletion.erased.vehicles')}
        />
        <SummaryItem icon={CreditCardIcon} text={t('deletion.erased.cards')} />
        <SummaryItem icon={StarIcon} text={t('deletion.erased.history')} />
      </Section>
      <Section title={t('deletion.kept.title')}>
        <SummaryItem icon={ReceiptIcon} text={t('deletion.kept.orders')} />
      </Section>
    </>
  );
}

function SummaryItem({ icon, text }: { icon: IconGlyph; text: string }) {
  return (
    <Row gap="m">
      <Icon icon={icon} color="textSecondary" />
      <Text style={styles.text}>{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
