import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useServices } from "@/contexts/services-context";
import { TEXT_LIMITS } from "@/domain/text-limits";
import { useTextIssueFormatter } from "@/hooks/use-text-issue-formatter";
import { titledItemSchema, type TitledItem } from "@/stores/title-list-writes";

import { Button } from "./button";
import { Card } from "./card";
import { FieldError } from "./field-error";
import { IconButton } from "./icon-button";
import { SortableList } from "./sortable-list";
import { PlainTextInput } from "./text-field";

type Props = {
  items: TitledItem[];
  onChange: (items: TitledItem[]) => void;
  addLabel: string;
  getItemLabel: (number: number) => string;
};

/** An editable, reorderable list of titles: a routine's tasks or a task's subtasks. */
export function TitleListField({ items, onChange, addLabel, getItemLabel }: Props): ReactNode {
  const { t } = useTranslation("editors");
  const formatIssue = useTextIssueFormatter(TEXT_LIMITS.title);
  const { generateId } = useServices();
  const [addedId, setAddedId] = useState<string>();

  function addItem(): void {
    const id = generateId();
    setAddedId(id);
    onChange([...items, { id, title: "" }]);
  }

  function renderItem(item: TitledItem, index: number): ReactNode {
    const label = getItemLabel(index + 1);
    const issue = titledItemSchema.safeParse(item).error?.issues[0]?.message;
    const addsOnSubmit = index === items.length - 1 && item.title.trim() !== "";
    return (
      <View>
        <View className="flex-row items-center">
          <PlainTextInput
            label={label}
            placeholder={label}
            defaultValue={item.title}
            autoFocus={item.id === addedId}
            returnKeyType="next"
            submitBehavior={addsOnSubmit ? "submit" : "blurAndSubmit"}
            onSubmitEditing={addsOnSubmit ? addItem : undefined}
            onChangeText={(title) =>
              onChange(items.map((other) => (other.id === item.id ? { ...item, title } : other)))
            }
            className="min-h-12 flex-1"
          />
          <IconButton
            variant="plain"
            icon="close"
            label={t("removeItem", { label: item.title || label })}
            onPress={() => onChange(items.filter(({ id }) => id !== item.id))}
          />
        </View>
        {issue !== undefined && (
          <View className="pb-2">
            <FieldError message={formatIssue(issue)} />
          </View>
        )}
      </View>
    );
  }

  return (
    <Card className="px-2 py-1">
      {items.length > 0 && (
        <SortableList
          items={items}
          getLabel={(item) => item.title}
          renderItem={renderItem}
          onReorder={onChange}
        />
      )}
      <Button
        variant="text"
        size="small"
        icon="add"
        label={addLabel}
        onPress={addItem}
        className="min-h-12 justify-start gap-3 px-3"
      />
    </Card>
  );
}
