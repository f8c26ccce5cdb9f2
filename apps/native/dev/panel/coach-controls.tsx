import type { ReactNode } from "react";

import { ListCard, ListRow } from "@/components/ui/list";
import { TitledSection } from "@/components/ui/section";

import type { DevControls } from "../dev-services";
import { useDevRequest } from "./use-dev-request";

const MODES = [
  { mode: "default", icon: "sparkles", title: "Use the configured engine" },
  { mode: "canned", icon: "chatbubble", title: "Send a canned proposal" },
  { mode: "hang", icon: "hourglass", title: "Hang until the timeout" },
  { mode: "fail", icon: "alert-circle", title: "Fail at once" },
  { mode: "limit", icon: "lock-closed", title: "Refuse with the free limit" },
] as const;

export function CoachControls({ controls }: { controls: DevControls }): ReactNode {
  const sendDevRequest = useDevRequest(controls);

  function setMode(mode: string): void {
    const confirmation = `The coach mode is ${mode}.`;
    void sendDevRequest({ method: "PUT", path: "/dev/coach", body: { mode }, confirmation });
  }

  return (
    <TitledSection title="Coach mode">
      <ListCard>
        {MODES.map(({ mode, icon, title }) => (
          <ListRow key={mode} icon={icon} title={title} onPress={() => setMode(mode)} />
        ))}
      </ListCard>
    </TitledSection>
  );
}
