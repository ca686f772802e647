import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme';
import { Card } from './Card';

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A few rows with a divider between them. A long list needs a FlatList. */
export function List({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card style={useStyles().card}>
      <List>{children}</List>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
  card: { paddingVertical: 0 },
}));
