import { useTranslation } from 'react-i18next';
import type { CardIdentity } from '../../helpers/cards';
import { TextButton } from '../controls/TextButton';
import { Row } from '../layout/Row';
import { CardLabel } from './CardLabel';

interface CardRowProps {
  card: CardIdentity;
  isDisabled?: boolean;
  onChange: () => void;
}

export function CardRow({ card, isDisabled, onChange }: CardRowProps) {
  const { t } = useTranslation();
  return (
    <Row isSpread>
      <CardLabel card={card} />
      <TextButton
        variant="label"
        label={t('common.change')}
        accessibilityLabel={t('wallet.payment.changeCard')}
        isDisabled={isDisabled}
        onPress={onChange}
      />
    </Row>
  );
}
