import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { Icon } from '../content/Icon';

export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  return isSelected ? (
    <Icon icon={CheckCircleIcon} size={26} color="accent" weight="fill" />
  ) : (
    <Icon icon={CircleIcon} size={26} color="textSecondary" weight="light" />
  );
}
