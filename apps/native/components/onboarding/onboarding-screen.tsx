import { useForm, useStore } from "@tanstack/react-form";
import { clsx } from "clsx";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PersonalityPicker } from "@/components/profile/personality-picker";
import { PrivacySwitches } from "@/components/profile/privacy-switches";
import { TimezonePicker } from "@/components/profile/timezone-picker";
import { Button } from "@/components/ui/button";
import { FormTextField } from "@/components/ui/form-text-field";
import { IconButton } from "@/components/ui/icon-button";
import { ScreenFrame } from "@/components/ui/screen";
import { ScrollBody } from "@/components/ui/scroll-body";
import { Text } from "@/components/ui/text";
import { useAccount, useAccountState } from "@/contexts/account-context";
import { useSession } from "@/contexts/session-context";
import { createRequiredTextSchema, TEXT_LIMITS } from "@/domain/text-limits";
import { formatTimestamp } from "@/domain/time/dates";
import { useAndroidBack } from "@/hooks/use-android-back";
import { useDeviceTimezone } from "@/hooks/use-device-timezone";
import { updateProfile } from "@/stores/profile-writes";

const STEP_NAMES = ["name", "timezone", "personality", "privacy"] as const;
const displayNameSchema = createRequiredTextSchema(TEXT_LIMITS.displayName);

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation(["onboarding", "common"]);
  const deviceTimezone = useDeviceTimezone();
  const session = useSession();
  const account = useAccount();
  const { store } = account;
  const { displayName, coachPersonality, shareSchedule, showOnGlobalLeaderboard } = useAccountState(
    (state) => state.profile,
  );
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEP_NAMES[stepIndex] ?? "name";
  const isLastStep = stepIndex === STEP_NAMES.length - 1;

  const form = useForm({
    defaultValues: {
      displayName,
      timezone: deviceTimezone,
      coachPersonality,
      shareSchedule,
      showOnGlobalLeaderboard,
    },
    onSubmit({ value }) {
      if (!isLastStep) return setStepIndex(stepIndex + 1);
      const onboardedAt = formatTimestamp(store.clock.getNow());
      updateProfile(store, { ...value, displayName: value.displayName.trim(), onboardedAt });
    },
  });
  const values = useStore(form.store, (state) => state.values);

  function handleBack(): void {
    if (stepIndex > 0) setStepIndex(stepIndex - 1);
    else void session.signOut(account);
  }
  useAndroidBack(handleBack, stepIndex > 0);

  return (
    <ScreenFrame>
      <View className="flex-row items-center gap-3 px-5 py-4">
        <IconButton icon="chevron-back" label={t("common:actions.back")} onPress={handleBack} />
        <View
          accessible
          role="progressbar"
          aria-label={t("step", { step: stepIndex + 1, stepCount: STEP_NAMES.length })}
          className="flex-1 flex-row gap-3"
        >
          {STEP_NAMES.map((name, index) => (
            <View
              key={name}
              className={clsx(
                "h-2 flex-1 rounded-full",
                index <= stepIndex ? "bg-accent" : "bg-border",
              )}
            />
          ))}
        </View>
      </View>
      <ScrollBody
        key={step}
        footer={
          <Button
            label={t(isLastStep ? "finish" : "common:actions.continue")}
            onPress={form.handleSubmit}
          />
        }
      >
        <View className="gap-2 pt-3 pb-1.5">
          <Text role="heading" variant="title" className="text-[30px] leading-[36px]">
            {t(`${step}.title`)}
          </Text>
          <Text color="muted">{t(`${step}.subtitle`)}</Text>
        </View>
        {step === "name" && (
          <form.Field name="displayName" validators={{ onChange: displayNameSchema }}>
            {(field) => (
              <FormTextField
                field={field}
                label={t("name.label")}
                maxLength={TEXT_LIMITS.displayName}
                autoComplete="given-name"
                autoCapitalize="words"
                returnKeyType="next"
                onSubmitEditing={() => form.handleSubmit()}
              />
            )}
          </form.Field>
        )}
        {step === "timezone" && (
          <TimezonePicker
            value={values.timezone}
            onChange={(timezone) => form.setFieldValue("timezone", timezone)}
          />
        )}
        {step === "personality" && (
          <PersonalityPicker
            value={values.coachPersonality}
            onChange={(personality) => form.setFieldValue("coachPersonality", personality)}
          />
        )}
        {step === "privacy" && <PrivacySwitches values={values} onChange={form.setFieldValue} />}
      </ScrollBody>
    </ScreenFrame>
  );
}
