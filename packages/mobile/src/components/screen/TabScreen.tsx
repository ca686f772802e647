import type { ReactNode } from 'react';
import { Text } from '../content/Text';
import { AccountButton } from '../controls/AccountButton';
import { Row } from '../layout/Row';
import { HeaderBar } from './HeaderBar';
import { Screen, type ScreenProps } from './Screen';

interface TabScreenProps extends Omit<ScreenProps, 'header'> {
  title: string;
  headerAction?: ReactNode;
}

/** A tab's screen: a large title and the button that opens Account. */
export function TabScreen({
  title,
  headerAction,
  ...screenProps
}: TabScreenProps) {
  const header = (
    <HeaderBar>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Row>
        {headerAction}
        <AccountButton />
      </Row>
    </HeaderBar>
  );
  return <Screen header={header} {...screenProps} />;
}
