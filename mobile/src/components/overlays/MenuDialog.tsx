import type { IconName } from '@/lib/iconName';
import { closeDialog, openDialog } from '@/store/dialogStore';
import { View } from 'react-native';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Dialog } from './Dialog';

export interface MenuItem {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

/** `false` entries are skipped, so callers can write `condition && item`. */
export function showMenu(title: string, items: (MenuItem | false)[]): void {
  const rows = items
    .filter((item) => item !== false)
    .map(({ label, icon, isDestructive, onPress }) => (
      <ListRow
        key={label}
        title={label}
        titleColor={isDestructive ? 'error' : 'text'}
        leading={<Icon name={icon} color={isDestructive ? 'error' : 'accent'} />}
        onPress={() => {
          closeDialog();
          onPress();
        }}
      />
    ));
  openDialog(
    <Dialog title={title}>
      <View>{rows}</View>
      <Button variant="outline" label="Cancel" onPress={closeDialog} />
    </Dialog>,
  );
}
