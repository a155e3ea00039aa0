import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface Props {
  role?: 'checkbox' | 'radio';
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isChecked: boolean;
  onPress: () => void;
}

/** A row that is ticked by pressing anywhere on it. */
export function CheckRow({ role = 'checkbox', isChecked, onPress, ...rowProps }: Props): ReactNode {
  const mark = <Icon name={isChecked ? 'checkmark-circle' : 'ellipse-outline'} size={26} color="accent" />;
  return (
    <Touchable role={role} aria-label={rowProps.title} aria-checked={isChecked} onPress={() => onPress()}>
      <ListRow {...rowProps} trailing={mark} />
    </Touchable>
  );
}
