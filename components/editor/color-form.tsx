import isEqual from "lodash-es/isEqual";
import { type ReactNode, useState } from "react";
import { Keyboard, View } from "react-native";
import { EditorHeader } from "@/components/editor/editor-header";
import { NameField } from "@/components/editor/name-field";
import { PolishSuggestions } from "@/components/editor/polish-suggestions";
import { useFieldAnchors } from "@/components/editor/use-field-anchors";
import { ShadePicker } from "@/components/fields/shade-picker";
import { openSampler } from "@/components/sampler/open-sampler";
import { Button } from "@/components/ui/button";
import { playHaptic } from "@/components/ui/haptics";
import { closeScreen } from "@/components/ui/navigation";
import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Section } from "@/components/ui/section";
import { TextField } from "@/components/ui/text-field";
import { listPolishes } from "@/db/polishes";
import { parseHexColor, type Polish } from "@/domain/color";
import { getFieldErrors } from "@/domain/field-schemas";
import type { RecordFields } from "@/domain/record";
import { polishFormSchema } from "@/domain/record-schema";
import { suggestPolishes, suggestUnusedPolishes } from "@/domain/suggestions";
import { useDatabaseQuery } from "@/hooks/use-database-query";
import { useDiscardGuard } from "@/hooks/use-discard-guard";

const BLANK_VALUES: Polish = { brand: "", code: "", hex: "" };
const FORM_FIELDS = ["brand", "code", "hex"] as const;

interface ColorFormProps extends Pick<RecordFields, "photos" | "colors"> {
  /** Undefined for a new color. */
  initialPolish: Polish | undefined;
  /** The form then closes itself. */
  onSubmit: (polish: Polish) => void;
}

export function ColorForm({ initialPolish, photos, colors, onSubmit }: ColorFormProps): ReactNode {
  const polishes = useDatabaseQuery(listPolishes).data ?? [];
  const { scrollViewRef, contentRef, getAnchorRef, scrollToField } = useFieldAnchors<keyof Polish>();
  const initialValues = initialPolish ?? BLANK_VALUES;
  const [values, setValues] = useState(initialValues);
  const [hasTriedSubmitting, setHasTriedSubmitting] = useState(false);
  const disableGuard = useDiscardGuard({ hasChanges: !isEqual(values, initialValues) });

  const isNew = initialPolish === undefined;
  const hex = parseHexColor(values.hex);
  const result = polishFormSchema.safeParse(values);
  const errors = getFieldErrors<keyof Polish>(result.error);
  const recentPolishes = isNew ? suggestUnusedPolishes(polishes, colors) : [];

  function changeValues(changes: Partial<Polish>): void {
    setValues((currentValues) => ({ ...currentValues, ...changes }));
  }

  function submitPolish(polish: Polish): void {
    playHaptic("impact");
    disableGuard();
    onSubmit(polish);
    closeScreen();
  }

  function submitForm(): void {
    if (result.success) {
      submitPolish(result.data);
    } else {
      playHaptic("error");
      setHasTriedSubmitting(true);
      scrollToField(FORM_FIELDS.find((field) => field in errors) ?? "hex");
    }
  }

  function completePolish(polish: Polish): void {
    Keyboard.dismiss();
    setValues(polish);
  }

  function sampleShade(): void {
    const onConfirm = (sampledHex: string): void => changeValues({ hex: sampledHex });
    openSampler({ photos, confirmLabel: "Use this shade", currentHex: hex ?? undefined, onConfirm });
  }

  return (
    <ScrollScreen
      scrollViewRef={scrollViewRef}
      header={<EditorHeader title={isNew ? "New color" : "Edit color"} />}
      footer={<Button label={isNew ? "Add color" : "Save color"} onPress={submitForm} />}
    >
      <View ref={contentRef} collapsable={false} className="gap-3">
        {recentPolishes.length > 0 && (
          <Section title="Add a recent polish">
            <View className="-mt-2">
              <PolishSuggestions verb="Add" polishes={recentPolishes} onPress={submitPolish} />
            </View>
          </Section>
        )}
        <View ref={getAnchorRef("brand")} collapsable={false}>
          <NameField
            label="Brand"
            placeholder="Optional"
            value={values.brand}
            knownNames={polishes.map((polish) => polish.brand)}
            error={errors.brand}
            onChange={(brand) => changeValues({ brand })}
          />
        </View>
        <View ref={getAnchorRef("code")} collapsable={false}>
          <TextField
            label="Code"
            placeholder="Optional"
            autoCorrect={false}
            returnKeyType="done"
            value={values.code}
            error={errors.code}
            onChangeText={(code) => changeValues({ code })}
          />
          <PolishSuggestions
            verb="Use"
            polishes={suggestPolishes(polishes, { ...values, hex: hex ?? "" })}
            onPress={completePolish}
          />
        </View>
        <View ref={getAnchorRef("hex")} collapsable={false}>
          <Section title="Shade">
            <ShadePicker
              hexText={values.hex}
              error={hasTriedSubmitting ? errors.hex : undefined}
              onChange={(hexText) => changeValues({ hex: hexText })}
              onSample={photos.length > 0 ? sampleShade : undefined}
            />
          </Section>
        </View>
      </View>
    </ScrollScreen>
  );
}
