import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Checkbox } from "@/components/ui/checkbox";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/contexts/account-context";
import type { Subtask } from "@/domain/rows";
import type { IsoDate } from "@/domain/time/dates";
import { toggleSubtask } from "@/stores/completion-writes";

export function SubtaskList({
  subtasks,
  date,
  isTaskDone,
}: {
  subtasks: Subtask[];
  date: IsoDate;
  isTaskDone: boolean;
}): ReactNode {
  const { store } = useAccount();
  return subtasks.map(({ id, title, doneOn }) => {
    const isDone = isTaskDone || doneOn === date;
    return (
      <View key={id} className="flex-row items-center pr-2 pl-9">
        <Checkbox
          isSmall
          label={title}
          isChecked={isDone}
          onToggle={() => toggleSubtask(store, id, date)}
        />
        <Text
          aria-hidden
          color={isDone ? "muted" : "foreground"}
          className={clsx("flex-1", isDone && "line-through")}
        >
          {title}
        </Text>
      </View>
    );
  });
}
