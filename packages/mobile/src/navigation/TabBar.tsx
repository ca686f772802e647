import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { BicycleIcon } from 'phosphor-react-native/src/icons/Bicycle';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { LetterCirclePIcon } from 'phosphor-react-native/src/icons/LetterCircleP';
import { PathIcon } from 'phosphor-react-native/src/icons/Path';
import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable, type IconGlyph } from '../components';
import { createStylesHook, spacing } from '../theme';
import type { TabParams } from './params';

type TabName = keyof TabParams;

const TAB_ICONS: Record<TabName, IconGlyph> = {
  Plan: PathIcon,
  Departures: BusIcon,
  Tickets: TicketIcon,
  Bikes: BicycleIcon,
  Parking: LetterCirclePIcon,
};

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(insets.bottom, spacing.xs);

  function selectTab(key: string, name: string) {
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name, undefined, { merge: true });
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name as TabName}
          isSelected={index === state.index}
          onPress={() => selectTab(key, name)}
        />
      ))}
    </View>
  );
}

function TabButton({ name, isSelected, onPress }: TabButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        icon={TAB_ICONS[name]}
        size={26}
        color={color}
        weight={isSelected ? 'fill' : 'regular'}
      />
      <Text
        variant="tab"
        color={color}
        weight={isSelected ? 'semibold' : 'medium'}
      >
        {t(`common.tabs.${name}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.s,
  },
}));
