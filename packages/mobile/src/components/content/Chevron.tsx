import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { Icon } from './Icon';

export function Chevron() {
  return (
    <Icon icon={CaretRightIcon} size={16} color="textSecondary" weight="bold" />
  );
}
