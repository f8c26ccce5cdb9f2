import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "./icon-button";
import { Text } from "./text";

type Props = {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
};

export function Stepper({ label, value, min, max, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="remove"
        label={t("actions.decrease", { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="section" aria-live="polite" className="min-w-10 px-1 text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t("actions.increase", { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
