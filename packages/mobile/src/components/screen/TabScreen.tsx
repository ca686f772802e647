import { Text } from '../content/Text';
import { AccountButton } from '../controls/AccountButton';
import { HeaderBar } from './HeaderBar';
import { Screen, type ScreenProps } from './Screen';

interface TabScreenProps extends Omit<ScreenProps, 'header'> {
  title: string;
}

/** A tab's screen: a large title and the button that opens Account. */
export function TabScreen({ title, ...screenProps }: TabScreenProps) {
  const header = (
    <HeaderBar>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <AccountButton />
    </HeaderBar>
  );
  return <Screen header={header} {...screenProps} />;
}
