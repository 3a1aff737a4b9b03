import { type ReactNode, useState } from "react";
import { ShadePicker } from "@/components/fields/shade-picker";
import { ColorMatchList } from "@/components/polishes/color-match-list";
import { IdeaPhotos } from "@/components/polishes/idea-photos";
import { ShadeCard } from "@/components/polishes/shade-card";
import { Button } from "@/components/ui/button";
import { StackHeader } from "@/components/ui/headers";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Section } from "@/components/ui/section";
import { parseHexColor } from "@/domain/color";
import { getColorFamily } from "@/domain/color-family";

/** Opens on the matches when `initialHexText` is a valid hex color, else on the picker. */
export function FindByColorScreen({ initialHexText = "" }: { initialHexText?: string }): ReactNode {
  const [submittedHex, setSubmittedHex] = useState(parseHexColor(initialHexText));
  const [hexText, setHexText] = useState(submittedHex ?? "");
  const [error, setError] = useState<string>();
  const header = <StackHeader title="Find by color" />;

  function changeHexText(text: string): void {
    setHexText(text);
    setError(undefined);
  }

  function submitShade(text: string): void {
    const hex = parseHexColor(text);
    setHexText(hex ?? text);
    setSubmittedHex(hex);
    setError(hex === null ? "Choose a shade, or type a hex value like #C2185B." : undefined);
  }

  // The keys give the picker and the matches separate scroll positions.
  if (submittedHex === null) {
    return (
      <ScrollScreen
        key="picker"
        header={header}
        footer={<Button label="Show matches" icon="search" onPress={() => submitShade(hexText)} />}
      >
        <IdeaPhotos onSample={submitShade} />
        <Section title="Choose a shade">
          <ShadePicker hexText={hexText} onChange={changeHexText} error={error} />
        </Section>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen key="matches" header={header}>
      <ShadeCard hex={submittedHex} title={getColorFamily(submittedHex)} subtitle={submittedHex}>
        <Button
          label="Change shade"
          icon="palette"
          variant="secondary"
          size="small"
          onPress={() => setSubmittedHex(null)}
        />
      </ShadeCard>
      <ColorMatchList hex={submittedHex} />
    </ScrollScreen>
  );
}
