import type { ApiTransport } from "@/api/client";

import type { AmbientPlayer } from "./ambient-player";
import type { Billing } from "./billing";
import type { DateTimeInputComponent } from "./date-time-input";
import type { Clock, Device } from "./device";
import type { OpenEventStream } from "./event-stream";
import type { Files } from "./files";
import type { Identity } from "./identity";
import type { KeyValueStorage } from "./key-value-storage";
import type { Photos } from "./photos";
import type { Push } from "./push";
import type { SecretStorage } from "./secret-storage";
import type { Sharing } from "./sharing";

/** What the session, the store and sync need. None of it involves a screen. */
export type CoreServices = {
  transport: ApiTransport;
  clock: Clock;
  generateId: () => string;
  openStorage: (id: string) => KeyValueStorage;
  secretStorage: SecretStorage;
};

/** Everything outside the app. Each entry builds its own and passes it to the root component. */
export type Services = CoreServices & {
  device: Device;
  identity: Identity;
  push: Push;
  billing: Billing;
  openEventStream: OpenEventStream;
  ambientPlayer: AmbientPlayer;
  files: Files;
  photos: Photos;
  sharing: Sharing;
  DateTimeInput: DateTimeInputComponent;
};
