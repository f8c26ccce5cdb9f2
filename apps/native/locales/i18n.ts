// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import { createInstance, type i18n } from "i18next";

import calendar from "./en/calendar.json";
import capsules from "./en/capsules.json";
import coach from "./en/coach.json";
import common from "./en/common.json";
import editors from "./en/editors.json";
import experiments from "./en/experiments.json";
import focus from "./en/focus.json";
import goals from "./en/goals.json";
import importExport from "./en/import-export.json";
import notifications from "./en/notifications.json";
import onboarding from "./en/onboarding.json";
import paywall from "./en/paywall.json";
import progress from "./en/progress.json";
import reviews from "./en/reviews.json";
import settings from "./en/settings.json";
import social from "./en/social.json";
import today from "./en/today.json";

const en = {
  calendar,
  capsules,
  coach,
  common,
  editors,
  experiments,
  focus,
  goals,
  importExport,
  notifications,
  onboarding,
  paywall,
  progress,
  reviews,
  settings,
  social,
  today,
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: "en",
    resources: { en },
    defaultNS: "common",
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show up literally.
    interpolation: { escapeValue: false },
  });
  return instance;
}
