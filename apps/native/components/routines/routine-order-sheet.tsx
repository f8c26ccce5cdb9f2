import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FormSheet } from "@/components/ui/form-sheet";
import { ListRow } from "@/components/ui/list";
import { getRoutineIcon } from "@/components/ui/routine-icon";
import { TitledSection } from "@/components/ui/section";
import { SortableList } from "@/components/ui/sortable-list";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useCurrentOverlay } from "@/contexts/overlay-context";
import { groupRoutines, listActiveRoutines } from "@/domain/habits/habits";
import { reorderRoutines } from "@/stores/routine-writes";

export function RoutineOrderSheet(): ReactNode {
  const { t } = useTranslation(["editors", "common"]);
  const { store } = useAccount();
  const { closeOverlay } = useCurrentOverlay();
  const activeRoutines = useAccountState((state) => listActiveRoutines(state.routines));
  return (
    <FormSheet
      title={t("routine.order")}
      subtitle={t("routine.orderHint")}
      isEdited={false}
      footer={<Button label={t("common:actions.done")} onPress={closeOverlay} />}
    >
      {groupRoutines(activeRoutines).map(({ group, routines }) => (
        <TitledSection key={group} title={t(`common:routineKinds.${group}`)}>
          <Card className="px-2 py-0">
            <View className="-mb-px">
              <SortableList
                items={routines}
                getLabel={(routine) => routine.name}
                renderItem={(routine) => (
                  <ListRow {...getRoutineIcon(routine.kind)} title={routine.name} />
                )}
                onReorder={(reordered) =>
                  reorderRoutines(
                    store,
                    reordered.map((routine) => routine.id),
                  )
                }
              />
            </View>
          </Card>
        </TitledSection>
      ))}
    </FormSheet>
  );
}
