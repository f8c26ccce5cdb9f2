import { randomUUID } from "expo-crypto";

import { createAmbientPlayer } from "./ambient-player";
import { createUnavailableBilling } from "./billing";
import { NativeDateTimeInput } from "./date-time-input";
import { createNativeDevice } from "./device";
import { openEventStream } from "./event-stream";
import { createNativeFiles } from "./files";
import type { Identity } from "./identity";
import { openMmkvStorage } from "./key-value-storage";
import { createNativePhotos } from "./photos";
import { createNativePush } from "./push";
import { createSecretStorage } from "./secret-storage";
import type { Services } from "./services";
import { createNativeSharing } from "./sharing";

export function createNativeServices(apiUrl: string, identity: Identity): Services {
  return {
    transport: { baseUrl: apiUrl, fetch: (request, options) => fetch(request, options) },
    clock: { getNow: () => Date.now() },
    generateId: randomUUID,
    openStorage: openMmkvStorage,
    secretStorage: createSecretStorage(),
    device: createNativeDevice(),
    identity,
    push: createNativePush(),
    billing: createUnavailableBilling(),
    openEventStream,
    ambientPlayer: createAmbientPlayer(),
    files: createNativeFiles(),
    photos: createNativePhotos(),
    sharing: createNativeSharing(),
    DateTimeInput: NativeDateTimeInput,
  };
}
