import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { countGraphemes } from "unicode-segmenter/grapheme";
import { FieldError } from "@/components/ui/field-error";
import { Text } from "@/components/ui/text";
import { TextInput } from "@/components/ui/text-input";
import { LIMITS } from "@/domain/limits";
import { limitNoteEdit } from "@/domain/nail-operations";

const LIMIT_MESSAGE = `A nail note holds ${LIMITS.nailNoteLength} characters, so the rest was left out.`;

/** Does not use `maxLength`, which counts UTF-16 code units and can split an emoji. */
export function NailNoteField({ note, onChange }: { note: string; onChange: (note: string) => void }): ReactNode {
  const [truncatedNote, setTruncatedNote] = useState<string | null>(null);
  const graphemeCount = countGraphemes(note);
  const isAtLimit = graphemeCount >= LIMITS.nailNoteLength;

  function changeText(text: string): void {
    const limitedNote = limitNoteEdit(note, text);
    setTruncatedNote(limitedNote === text ? null : limitedNote);
    onChange(limitedNote);
  }

  return (
    <View>
      <View className="rounded-xl border-continuous bg-fill px-3 py-2.5">
        <View aria-hidden className="flex-row flex-wrap items-center justify-between">
          <Text variant="label" color="muted">
            Note
          </Text>
          <Text variant="footnote" weight={isAtLimit ? "semibold" : undefined} color={isAtLimit ? "primary" : "muted"}>
            {`${graphemeCount} / ${LIMITS.nailNoteLength}`}
          </Text>
        </View>
        <TextInput
          aria-label="Nail note"
          accessibilityHint={`Up to ${LIMITS.nailNoteLength} characters`}
          placeholder="Gems, French tip, a tiny heart…"
          value={note}
          onChangeText={changeText}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          className="min-h-18 pt-1"
        />
      </View>
      <FieldError message={note === truncatedNote ? LIMIT_MESSAGE : undefined} />
    </View>
  );
}
