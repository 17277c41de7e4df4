import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../theme/tokens';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface MenuItem {
  icon: IconName;
  tone?: Tone;
  title: string;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  /** `false` entries are left out. */
  items: readonly (MenuItem | false)[];
  onClose: () => void;
}

/** A sheet of actions. Choosing one closes the sheet. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.rows}>
        {items.map(
          item =>
            item && (
              <ListRow
                {...item}
                key={item.title}
                onPress={() => {
                  onClose();
                  item.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.md, marginTop: -spacing.sm },
});
