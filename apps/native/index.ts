import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";

import { AppRoot } from "@/components/shell/app-root";
import { readAppSettings } from "@/services/app-settings";
import { createOidcIdentity } from "@/services/identity";
import { createNativeServices } from "@/services/native-services";

void preventAutoHideAsync();

const { apiUrl, oidc } = readAppSettings();
const services = createNativeServices(apiUrl, createOidcIdentity(oidc));

registerRootComponent(() => createElement(AppRoot, { services }));
