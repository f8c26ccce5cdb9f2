export const PRO_FEATURES = [
  { id: "coach", icon: "sparkles", color: "accent" },
  { id: "focus", icon: "timer", color: "daily" },
  { id: "experiments", icon: "flask", color: "weekly" },
  { id: "reviews", icon: "stats-chart", color: "night" },
  { id: "challenges", icon: "trophy", color: "morning" },
  { id: "schedules", icon: "people", color: "success" },
] as const;

export type ProFeature = "general" | (typeof PRO_FEATURES)[number]["id"];
