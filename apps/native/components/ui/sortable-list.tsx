import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Sortable from "react-native-sortables";

import { Icon } from "./icon";

type Props<Item> = {
  items: Item[];
  getLabel: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  onReorder: (items: Item[]) => void;
};

/** Rows with a drag handle, which offers Move up and Move down to screen readers. */
export function SortableList<Item extends { id: string }>({
  items,
  getLabel,
  renderItem,
  onReorder,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const actions = [
    { name: "moveUp", label: t("actions.moveUp") },
    { name: "moveDown", label: t("actions.moveDown") },
  ];

  function moveItem(item: Item, targetIndex: number): void {
    const reordered = items.filter(({ id }) => id !== item.id);
    reordered.splice(Math.max(0, targetIndex), 0, item);
    onReorder(reordered);
  }

  return (
    <Sortable.Grid
      columns={1}
      customHandle
      data={items}
      overDrag="vertical"
      dragActivationDelay={80}
      activeItemScale={1.02}
      itemEntering={null}
      itemExiting={null}
      onDragEnd={({ data }) => onReorder(data)}
      renderItem={({ item, index }) => (
        <View className="flex-row items-center border-b border-border bg-surface">
          <Sortable.Handle>
            <View
              accessible
              aria-label={t("actions.reorder", { label: getLabel(item) })}
              accessibilityActions={actions}
              onAccessibilityAction={({ nativeEvent }) =>
                moveItem(item, index + (nativeEvent.actionName === "moveUp" ? -1 : 1))
              }
              className="size-11 items-center justify-center"
            >
              <Icon name="reorder-two-outline" color="muted" size={22} />
            </View>
          </Sortable.Handle>
          <View className="flex-1">{renderItem(item, index)}</View>
        </View>
      )}
    />
  );
}
