import type { ReactNode } from "react";

import type { DevControls } from "../dev-services";

export function PushControls(_props: { controls: DevControls }): ReactNode {
  return null;
}
