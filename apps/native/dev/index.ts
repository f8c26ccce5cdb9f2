import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createElement } from "react";

import { AppRoot } from "@/components/shell/app-root";

import { createDevServices } from "./dev-services";
import { DevTools } from "./panel/dev-tools";

const { services, controls } = createDevServices();

registerRootComponent(() =>
  createElement(AppRoot, { services }, createElement(DevTools, { controls })),
);
