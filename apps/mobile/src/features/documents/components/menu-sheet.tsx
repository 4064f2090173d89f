import { ListRow, RowGroup, Sheet, type IconName } from "@rodbook/ui";
import type { ReactNode } from "react";

interface MenuItem {
  title: string;
  icon: IconName;
  isDestructive?: boolean;
  isHidden?: boolean;
  onSelect: () => void;
}

interface MenuSheetProps {
  title: string;
  items: readonly MenuItem[];
  /** Called on cancel, and before an item's `onSelect`. */
  onClose: () => void;
  /** Shown above the items. */
  children?: ReactNode;
}

export function MenuSheet({ title, items, onClose, children }: MenuSheetProps): ReactNode {
  const shownItems = items.filter((item) => !item.isHidden);
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <RowGroup>
        {shownItems.map((item) => (
          <ListRow
            key={item.title}
            title={item.title}
            icon={item.icon}
            color={item.isDestructive ? "destructive" : "foreground"}
            hasChevron={false}
            onPress={() => {
              onClose();
              item.onSelect();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
