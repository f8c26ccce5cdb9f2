import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";

import type { ColorName } from "@/theme/palette";

import { Card } from "./card";
import { Icon, IconTile, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** A card with a line between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card className="py-1">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View className="h-px bg-border" />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

export type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Drawn in place of the icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Makes the row a button, with a chevron unless `hasChevron` is false. */
  onPress?: () => void;
  hasChevron?: boolean;
};

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  trailing,
  onPress,
  hasChevron = true,
}: ListRowProps): ReactNode {
  const content = (
    <View className="min-h-[60px] flex-row items-center gap-3 py-2.5">
      {icon ? <IconTile name={icon} color={iconColor} /> : leading}
      <View className="flex-1">
        <Text variant="row" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {onPress && hasChevron && <Icon name="chevron-forward" color="muted" size={18} />}
    </View>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}
