import type { ReactNode } from "react";

import type { DevControls } from "../dev-services";

export function BillingControls(_props: { controls: DevControls }): ReactNode {
  return null;
}
