import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/ui/list";
import { MenuItem } from "@/components/ui/menu-sheet";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useFormatters } from "@/contexts/services-context";
import { DATE_ORDERS, type AmbiguousDate, type DateOrder } from "@/import-export/import-data";

type Props = { date: AmbiguousDate; onSelect: (dateOrder: DateOrder) => void };

export function DateOrderSheet({ date, onSelect }: Props): ReactNode {
  const { t } = useTranslation("importExport", { keyPrefix: "dateOrder" });
  const { formatDate } = useFormatters();
  return (
    <Sheet title={t("title", { text: date.text })}>
      <Text color="muted">{t("message")}</Text>
      <ListCard>
        {DATE_ORDERS.map((dateOrder) => (
          <MenuItem
            key={dateOrder}
            icon="calendar"
            title={formatDate(date[dateOrder], "fullDate")}
            subtitle={t(dateOrder)}
            onPress={() => onSelect(dateOrder)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
