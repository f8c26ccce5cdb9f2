import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { getRoutineIcon } from "@/components/ui/routine-icon";
import { TitledSection } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { ROUTINE_KINDS } from "@/domain/habits/habits";
import type { RoutineKind } from "@/domain/rows";

type Props = { title: string; value: RoutineKind; onChange: (kind: RoutineKind) => void };

export function RoutineKindField({ title, value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TitledSection title={title}>
      <View role="radiogroup" aria-label={title} className="flex-row gap-2">
        {ROUTINE_KINDS.map((kind) => {
          const isSelected = kind === value;
          return (
            <Touchable
              key={kind}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(kind)}
              className={clsx(
                "flex-1 items-center gap-1 rounded-input border py-2.5",
                isSelected ? "border-foreground bg-foreground" : "border-border bg-surface",
              )}
            >
              <Icon name={getRoutineIcon(kind).icon} color={isSelected ? "background" : kind} />
              <Text
                variant="caption"
                weight="bold"
                color={isSelected ? "background" : "foreground"}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(`routineKinds.${kind}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </TitledSection>
  );
}
