import { useState, type ReactNode } from "react";

import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { ListCard, ListRow } from "@/components/ui/list";
import { TextField } from "@/components/ui/text-field";

import { DevPage } from "./dev-page";

const SAMPLE_ACCOUNTS = [
  { name: "Noor", description: "New, starts at onboarding" },
  { name: "Maya", description: "Free, with two months of history" },
  { name: "Imani", description: "Pro, with four months of history" },
];

export function AccountChooser({
  onChoose,
}: {
  onChoose: (idToken: string | null) => void;
}): ReactNode {
  const [otherName, setOtherName] = useState("");
  const chooseAccount = (name: string): void => onChoose(`dev:${name.trim().toLowerCase()}`);
  return (
    <DevPage title="Test accounts" onClose={() => onChoose(null)}>
      <ListCard>
        {SAMPLE_ACCOUNTS.map(({ name, description }) => (
          <ListRow
            key={name}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={description}
            onPress={() => chooseAccount(name)}
          />
        ))}
      </ListCard>
      <TextField
        label="Another account"
        placeholder="Any name"
        autoCapitalize="none"
        value={otherName}
        onChangeText={setOtherName}
        trailing={
          <Button
            size="small"
            label="Sign in"
            isDisabled={otherName.trim() === ""}
            onPress={() => chooseAccount(otherName)}
          />
        }
      />
    </DevPage>
  );
}
