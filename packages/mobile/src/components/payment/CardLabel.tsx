import { formatCardName, type CardIdentity } from '../../helpers/cards';
import { Text } from '../content/Text';
import { Row } from '../layout/Row';
import { CardBrandTile } from './CardBrandTile';

export function CardLabel({ card }: { card: CardIdentity }) {
  return (
    <Row accessible aria-label={formatCardName(card)} gap="m">
      <CardBrandTile brand={card.brand} />
      <Text weight="medium" isTabular maxFontSizeMultiplier={1.4}>
        •••• {card.last4}
      </Text>
    </Row>
  );
}
