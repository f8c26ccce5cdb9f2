import type { ReactNode } from "react";

import { ListCard, ListRow } from "@/components/ui/list";
import { TitledSection } from "@/components/ui/section";
import { useServices } from "@/contexts/services-context";
import { useOptionalAccount } from "@/contexts/session-context";
import { MINUTE_MS } from "@/domain/time/dates";

import type { DevControls } from "../dev-services";
import { useDevRequest } from "./use-dev-request";

const INTERVALS = [
  { title: "Forward an hour", hourCount: 1 },
  { title: "Forward a day", hourCount: 24 },
  { title: "Forward a week", hourCount: 7 * 24 },
];

export function ClockControls({ controls }: { controls: DevControls }): ReactNode {
  const services = useServices();
  const clock = useOptionalAccount()?.store.clock ?? services.clock;
  const sendDevRequest = useDevRequest(controls);

  function setClock(now: Date | null): void {
    const confirmation = `The server’s time is ${(now ?? new Date()).toLocaleString()}.`;
    void sendDevRequest({ method: "PUT", path: "/dev/clock", body: { now }, confirmation });
  }

  return (
    <TitledSection title="Server clock">
      <ListCard>
        {INTERVALS.map(({ title, hourCount }) => (
          <ListRow
            key={title}
            icon="play-forward"
            title={title}
            onPress={() => setClock(new Date(clock.getNow() + hourCount * 60 * MINUTE_MS))}
          />
        ))}
        <ListRow icon="refresh" title="Back to real time" onPress={() => setClock(null)} />
        <ListRow
          icon="cog"
          title="Run periodic jobs"
          onPress={() =>
            sendDevRequest({ method: "POST", path: "/dev/jobs/run", confirmation: "The jobs ran." })
          }
        />
      </ListCard>
    </TitledSection>
  );
}
